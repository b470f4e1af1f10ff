import * as Haptics from 'expo-haptics';
import { successFeedback, tapFeedback } from '../../src/native/haptics';
import { newId } from '../../src/native/ids';
import { deviceLocale } from '../../src/native/locale';
import { defaultServerAddress } from '../../src/native/serverAddress';
import { phone } from '../phone';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn().mockRejectedValue(new Error('No vibrator')),
  notificationAsync: jest.fn().mockRejectedValue(new Error('No vibrator')),
}));

test("the country and currency follow the phone's region, not its language", () => {
  phone.locales = [{ languageTag: 'en-IN', regionCode: 'IN' }];
  phone.timeZone = 'Asia/Kolkata';
  expect(deviceLocale()).toEqual({
    locale: 'en-IN',
    country: 'IN',
    currency: 'INR',
    timeZone: 'Asia/Kolkata',
  });
});

test.each([null, '419'])(
  'a region of %s and no time zone still give usable values',
  (regionCode) => {
    phone.locales = [{ languageTag: 'es', regionCode }];
    phone.timeZone = null;
    expect(deviceLocale()).toEqual({
      locale: 'es',
      country: 'US',
      currency: 'USD',
      timeZone: 'UTC',
    });
  },
);

test('ids are distinct UUIDs', () => {
  expect(newId()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
  expect(newId()).not.toBe(newId());
});

test('a build names no server unless it is given one', () => {
  expect(defaultServerAddress).toBe(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
});

test('haptics are light, and a phone without them is no error', () => {
  tapFeedback();
  successFeedback();
  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});
