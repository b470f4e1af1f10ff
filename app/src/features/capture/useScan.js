import { withReadings } from '@lead-capture/device';
import { useLayoutEffect, useRef } from 'react';
import * as cacheKey from '../../hooks/cacheKeys';
import { useDeviceQuery } from '../../hooks/device';
import { useReaderStatus } from '../../native/scan';
import { changedNames } from './formValues';

const NO_PICTURES = [];

/** The form's `{values, review}`, which the functions of a review work on. */
export const asDraft = ({ review, ...values }) => ({ values, review });

/** Puts the result of one of those functions in the form. */
export function changeForm(form, change) {
  const before = asDraft(form.getValues());
  const { values, review } = change(before);
  const names = changedNames(values, before.values);
  names.forEach((name) => form.setValue(name, values[name]));
  if (changedNames(review, before.review).length > 0) form.setValue('review', review);
  if (names.length > 0 && form.formState.isSubmitted) form.trigger();
}

/**
 * Fills the form as the readings of its `pictures` arrive. `typingIn` is a ref to the name of the
 * focused field. `isReading` is false while the reader itself is awaited.
 */
export function useScan(draft, form) {
  const typingIn = useRef(null);
  const isReaderReady = useReaderStatus(({ isReady }) => isReady);
  const { data } = useDeviceQuery(
    cacheKey.draftPictures(draft.id),
    async (device) => (await device.drafts.get(draft.id))?.pictures ?? null,
    { enabled: Boolean(draft.isScan), gcTime: 0 },
  );
  const pictures = data ?? draft.pictures ?? NO_PICTURES;

  useLayoutEffect(() => {
    changeForm(form, (held) => withReadings(held, pictures, typingIn.current));
  }, [form, pictures]);

  const hasUnread = pictures.some(({ reading }) => !reading);
  return { pictures, typingIn, hasUnread, isReading: hasUnread && isReaderReady };
}
