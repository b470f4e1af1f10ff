import { fullName, isOpen } from '@lead-capture/core';
import { Button, Notice, Screen, showToast } from '../../../design-system';
import { useDevice, usePerson } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { successFeedback } from '../../../native/haptics';
import { FollowUpFields, useFollowUpForm } from '../components/FollowUpFields';
import { FOLLOW_UP_LOOKS } from '../labels';
import { useUnsavedFollowUp } from '../unsavedFollowUp';

export function LogFollowUpScreen({ route }) {
  const { personId, type = 'call', outboxItem } = route.params;
  const device = useDevice();
  const person = usePerson(personId ?? outboxItem.payload.person_id).data;
  const isGone = person === null;

  const form = useFollowUpForm({ type, ...outboxItem?.form.values });
  const { control, formState } = form;
  const { outcome, next_date } = formState.dirtyFields;
  const { id, forget } = useUnsavedFollowUp(form, person && fullName(person));
  const guard = useLeaveGuard(Boolean(outcome || next_date), {
    title: 'Discard this follow-up?',
    onLeave: forget,
  });

  const save = useAction(
    async (values) => {
      if (outboxItem) await device.outbox.revise(outboxItem.id, values);
      else await device.people.logFollowUp(person.id, values, { id });
      successFeedback();
      showToast(`${FOLLOW_UP_LOOKS[values.type].label} logged`);
      guard.leave();
    },
    { form },
  );

  return (
    <Screen
      title="Log follow-up"
      subtitle={person && fullName(person)}
      footer={
        <Button
          label="Save"
          disabled={isGone}
          busy={save.busy || person === undefined}
          onPress={form.handleSubmit(save.run)}
        />
      }
    >
      {isGone ? (
        <Notice
          tone="danger"
          title="This record is no longer here"
          message="The follow-up cannot be saved. Copy your text before you go back."
        />
      ) : null}
      {outboxItem ? (
        <Notice tone="warning" title="This was not accepted" message={outboxItem.last_error} />
      ) : null}
      <FollowUpFields
        control={control}
        asksNextDate={Boolean(person) && isOpen(person)}
        planned={person?.next_follow_up}
      />
      {guard.question}
    </Screen>
  );
}
