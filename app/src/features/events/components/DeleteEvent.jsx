import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, QuestionSheet, showToast } from '../../../design-system';
import { useDevice } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { formatCount } from '../../../utils/format';
import { useLeadCount } from '../hooks';

export function DeleteEvent({ event }) {
  const device = useDevice();
  const navigation = useNavigation();
  const leads = useLeadCount(event.id);
  const [isAsking, setAsking] = useState(false);
  const remove = useAction(async () => {
    await device.events.remove(event.id);
    showToast('Event deleted');
    navigation.goBack();
  });
  const effect = leads
    ? `${formatCount(leads, 'lead')} will lose this event’s tag. No lead is deleted.`
    : 'No leads carry this event’s tag.';

  return (
    <>
      <Button
        variant="dangerQuiet"
        icon="delete-outline"
        label="Delete event"
        onPress={() => setAsking(true)}
      />
      <QuestionSheet
        danger
        visible={isAsking}
        title={`Delete ${event.name}?`}
        message={`${effect} This cannot be undone.`}
        confirmLabel="Delete"
        busy={remove.busy}
        onConfirm={remove.run}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
