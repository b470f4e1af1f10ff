import { useState } from 'react';
import { QuestionSheet } from '../../design-system';
import { useDevice } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';

/** `ask(draft)` opens `question`. On a yes, `run` is given the work of removing the draft. */
export function useDiscard(run = (remove) => remove()) {
  const device = useDevice();
  const [unwanted, setUnwanted] = useState(null);
  const discard = useAction(async () => {
    await run(() => device.drafts.remove(unwanted.id));
    setUnwanted(null);
  });
  const isEdit = Boolean(unwanted?.editOf ?? unwanted?.before);

  const question = (
    <QuestionSheet
      danger
      visible={Boolean(unwanted)}
      title={isEdit ? 'Discard your changes?' : 'Discard this draft?'}
      message={
        isEdit
          ? 'What you changed will be lost.'
          : 'It is only on this phone. What was scanned or typed will be lost.'
      }
      confirmLabel="Discard"
      cancelLabel="Keep"
      busy={discard.busy}
      onConfirm={discard.run}
      onClose={() => setUnwanted(null)}
    />
  );
  return { ask: setUnwanted, question };
}
