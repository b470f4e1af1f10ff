import { fullName, isOpen } from '@lead-capture/core';
import { Button, Screen, showToast } from '../../../design-system';
import { useDevice, usePerson } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { successFeedback } from '../../../native/haptics';
import { DeleteFollowUp } from '../components/DeleteFollowUp';
import { FollowUpFields, useFollowUpForm } from '../components/FollowUpFields';

export function EditFollowUpScreen({ route }) {
  const { followUp } = route.params;
  const { type, outcome, done_on, next_date } = followUp;
  const device = useDevice();
  const person = usePerson(followUp.person_id).data;
  const form = useFollowUpForm({ type, outcome, done_on, next_date });
  const { isDirty } = form.formState;
  const guard = useLeaveGuard(isDirty, { title: 'Discard your changes?' });

  const save = useAction(
    async (values) => {
      await device.people.correctFollowUp(followUp, values);
      successFeedback();
      if (isDirty) showToast('Follow-up corrected');
      guard.leave();
    },
    { form },
  );

  return (
    <Screen
      title="Edit follow-up"
      subtitle={person && fullName(person)}
      actions={<DeleteFollowUp followUp={followUp} onDeleted={guard.leave} />}
      footer={<Button label="Save" busy={save.busy} onPress={form.handleSubmit(save.run)} />}
    >
      <FollowUpFields control={form.control} asksNextDate={Boolean(person) && isOpen(person)} />
      {guard.question}
    </Screen>
  );
}
