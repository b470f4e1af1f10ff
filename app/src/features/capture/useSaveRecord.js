import { changesIdentity, fullName } from '@lead-capture/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../../design-system';
import { useDevice } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';
import { successFeedback } from '../../native/haptics';
import { announceMerge } from '../duplicates';
import { saveCapture } from './saveCapture';

function needsCheck({ before, outboxItem }, values) {
  // A corrected item keeps its place in the queue, and the server checks it there.
  if (outboxItem) return false;
  return !before || changesIdentity(before, { ...before, ...values });
}

async function write(device, draft, values, answer) {
  const { id, before, outboxItem } = draft;
  if (outboxItem) {
    const corrected = { ...outboxItem.form.values, ...values };
    await device.outbox.revise(outboxItem.id, corrected, outboxItem.form);
    return corrected;
  }
  if (before) {
    const options = { ...answer, mergeWith: answer.mergeInto?.id, draftId: id };
    return device.people.update(before, values, options);
  }
  return saveCapture(device, draft, values, answer);
}

/**
 * Validates, checks for duplicates, and writes. `save(onSaved)` starts it, and `sheet` holds the
 * Duplicate sheet's props.
 */
export function useSaveRecord(draft, form, keptDraft) {
  const device = useDevice();
  const [held, setHeld] = useState(null);

  async function commit({ values, onSaved }, answer) {
    const record = await keptDraft.finish(() => write(device, draft, values, answer));
    Keyboard.dismiss();
    successFeedback();
    const ownId = draft.before?.id ?? draft.id;
    if (answer.mergeInto) await announceMerge(device, record, [ownId, answer.mergeInto.id]);
    else showToast(`${fullName(record)} saved`);
    onSaved(record);
  }

  async function check(read, onSaved) {
    const values = { ...read, kind: draft.kind, contact_id: draft.contactId };
    const candidates = needsCheck(draft, values)
      ? await device.people.duplicates(values, draft.before)
      : [];
    if (candidates.length > 0) setHeld({ values, candidates, onSaved });
    else await commit({ values, onSaved }, {});
  }

  const save = useAction(
    (onSaved) => keptDraft.isFinished() || form.handleSubmit((read) => check(read, onSaved))(),
    { form },
  );
  const choose = useAction(
    async (answer) => {
      if (keptDraft.isFinished()) return;
      setHeld(null);
      await commit(held, answer);
    },
    { form },
  );

  return {
    save: save.run,
    busy: save.busy || choose.busy,
    sheet: {
      candidates: held?.candidates ?? [],
      onAnswer: choose.run,
      onCancel: () => setHeld(null),
    },
  };
}
