import { changesIdentity, fullName } from '@lead-capture/core';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { showToast } from '../../design-system';
import { useDevice } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';
import { successFeedback } from '../../native/haptics';
import { saveCapture } from './saveCapture';

function needsCheck({ before, outboxItem }, values) {
  // A corrected item keeps its place in the queue, and the server checks it there.
  if (outboxItem) return false;
  return !before || changesIdentity(before, { ...before, ...values });
}

async function write(device, draft, values, { distinctFrom, mergeInto }) {
  const { id, before, outboxItem } = draft;
  if (outboxItem) {
    const corrected = { ...outboxItem.form.values, ...values };
    await device.outbox.revise(outboxItem.id, corrected);
    return corrected;
  }
  if (before) {
    const options = { distinctFrom, mergeWith: mergeInto?.id, draftId: id };
    return device.people.update(before, values, options);
  }
  return saveCapture(device, draft, values, { distinctFrom, mergeInto });
}

/**
 * Validates, checks for duplicates, and writes. `save(onSaved)` starts it, and `sheet` holds the
 * Duplicate sheet's props.
 */
export function useSaveRecord(draft, form, keptDraft) {
  const device = useDevice();
  const [held, setHeld] = useState(null);

  async function commit({ values, onSaved }, choice) {
    const record = await keptDraft.finish(() => write(device, draft, values, choice));
    Keyboard.dismiss();
    successFeedback();
    showToast(choice.isMerge ? `Merged into ${fullName(record)}` : `${fullName(record)} saved`);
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
    async (choice) => {
      if (keptDraft.isFinished()) return;
      setHeld(null);
      await commit(held, choice);
    },
    { form },
  );

  const candidates = held?.candidates ?? [];
  return {
    save: save.run,
    busy: save.busy || choose.busy,
    sheet: {
      candidates,
      onMerge: ({ record, linksOnly }) => choose.run({ mergeInto: record, isMerge: !linksOnly }),
      onSaveAnyway: () => choose.run({ distinctFrom: candidates.map(({ record }) => record.id) }),
      onCancel: () => setHeld(null),
    },
  };
}
