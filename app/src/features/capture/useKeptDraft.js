import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { showToast } from '../../design-system';
import { useDevice } from '../../hooks/device';
import { isWorthKeeping, toStored } from './drafts';

const GOING_BACK = ['GO_BACK', 'POP'];

export const announceDraft = () => showToast('Kept as a draft on this phone', { type: 'info' });

const announceFailure = () =>
  showToast('The draft could not be kept. Save before you leave this form.', { type: 'error' });

/**
 * Stores every change of `form` at once, since a killed app gives no warning. `finish(work)` runs
 * what ends the draft, after which nothing more is stored.
 */
export function useKeptDraft(draft, form) {
  const device = useDevice();
  const navigation = useNavigation();
  const state = useRef({ isStored: draft.isStored, isFinished: false }).current;

  useEffect(() => {
    // A refused item waits in the outbox until it is corrected, and so needs no draft.
    if (draft.outboxItem) return undefined;
    let isDue = false;
    function store() {
      isDue = false;
      if (state.isFinished) return;
      const values = form.getValues();
      state.isStored = isWorthKeeping(draft, values);
      const change = state.isStored
        ? device.drafts.save(toStored(draft, values))
        : device.drafts.remove(draft.id);
      change.catch(announceFailure);
    }
    // One tap can change several values, and they are stored together or not at all.
    function storeSoon() {
      if (!isDue) queueMicrotask(store);
      isDue = true;
    }
    return form.subscribe({ formState: { values: true }, callback: storeSoon });
  }, [device, draft, form, state]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data: { action } }) => {
        const isKept = state.isStored && !state.isFinished;
        if (isKept && GOING_BACK.includes(action.type)) announceDraft();
      }),
    [navigation, state],
  );

  async function finish(work) {
    state.isFinished = true;
    try {
      return await work();
    } catch (error) {
      state.isFinished = false;
      throw error;
    }
  }

  return { finish, isFinished: () => state.isFinished };
}
