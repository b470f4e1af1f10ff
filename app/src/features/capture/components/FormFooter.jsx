import { attempt } from '@lead-capture/core';
import { useFormState, useWatch } from 'react-hook-form';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { DuplicateSheet } from '../../duplicates';
import { announceDraft } from '../useKeptDraft';
import { useSaveRecord } from '../useSaveRecord';
import { useSaveWhenRead } from '../useSaveWhenRead';
import { SaveBar, StackBar } from './SaveBar';

/** The ways to save, and what they ask. Their state is kept here, so that a save redraws no field. */
export function FormFooter({ draft, form, read, keptDraft, ways, queue, ...state }) {
  const { isFresh, isTouched, isReading } = state;
  const { outboxItem, isScan } = draft;
  const { control } = form;
  const { errors } = useFormState({ control });
  const isIncomplete = useWatch({
    control,
    compute: (values) => Boolean(isScan && attempt(() => read(values)).refusal),
  });
  const guard = useLeaveGuard(Boolean(outboxItem) && isTouched, { title: 'Discard your changes?' });
  const saving = useSaveRecord(draft, form, keptDraft);
  const { save, isHeld, isTooEarly } = useSaveWhenRead(saving.save, form, isReading);

  function finishLater() {
    announceDraft();
    ways.moveOn();
  }

  const isStuck = errors.first_name || errors.email || errors.phone || isIncomplete;
  const busy = saving.busy || isHeld || isTooEarly;
  return (
    <>
      {queue ? (
        <StackBar
          busy={busy}
          hasNext={queue.length > 0}
          onSave={() => save(ways.moveOn)}
          onSkip={ways.moveOn}
        />
      ) : (
        <SaveBar
          isScan={isScan}
          busy={busy}
          onSave={() => save(outboxItem ? guard.leave : ways.toRecord)}
          onScanNext={isFresh ? () => save(ways.toCamera) : undefined}
          onFinishLater={isHeld || (isTouched && isStuck && !isReading) ? finishLater : undefined}
        />
      )}
      <DuplicateSheet {...saving.sheet} />
      {guard.question}
    </>
  );
}
