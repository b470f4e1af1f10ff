import { useState } from 'react';
import { ConfirmSheet, IconButton, showToast } from '../../../design-system';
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
      <IconButton
        icon="trash-can-outline"
        label="Delete follow-up"
        color="danger"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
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
