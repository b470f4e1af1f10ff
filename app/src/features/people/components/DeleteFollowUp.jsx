import { useState } from 'react';
import { GlyphButton, QuestionSheet, showToast } from '../../../design-system';
import { useDevice } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';

export function DeleteFollowUp({ followUp, onDeleted }) {
  const device = useDevice();
  const [isAsking, setAsking] = useState(false);
  const remove = useAction(async () => {
    await device.people.deleteFollowUp(followUp);
    setAsking(false);
    showToast('Follow-up deleted');
    onDeleted();
  });

  return (
    <>
      <GlyphButton
        icon="trash-can-outline"
        label="Delete follow-up"
        color="danger"
        onPress={() => setAsking(true)}
      />
      <QuestionSheet
        danger
        visible={isAsking}
        title="Delete this follow-up?"
        message="It leaves the timeline for everyone, with any next date that it set. This cannot be undone."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        busy={remove.busy}
        onConfirm={remove.run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
