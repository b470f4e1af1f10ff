// A form's Save lies where the shutter, or the last card's Save, was a moment ago.
import { NO_REVIEW } from '@lead-capture/device';
import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { formValuesOf } from '../../src/features/capture/formValues';
import { useSaveWhenRead } from '../../src/features/capture/useSaveWhenRead';

const PHONE = '020 7946 012';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['an unread card', true, {}, true],
  ['a doubtful card', false, { phone: { value: PHONE } }, true],
  ['a clean card', false, {}, false],
])('as the form of %s opens', (_, isReading, doubts, isTooEarly) => {
  const values = formValuesOf({ phone: PHONE }, { currency: 'EUR' });
  const defaultValues = { ...values, review: { ...NO_REVIEW, doubts } };
  const { result } = renderHook(() =>
    useSaveWhenRead(() => {}, useForm({ defaultValues }), isReading),
  );
  expect(result.current.isTooEarly).toBe(isTooEarly);
  act(() => jest.advanceTimersByTime(500));
  expect(result.current.isTooEarly).toBe(false);
});
