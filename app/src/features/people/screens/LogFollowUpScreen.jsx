import { FOLLOW_UP_TYPES, fullName, invalidFields, isOpen, readFollowUp } from '@lead-capture/core';
import { useController, useForm } from 'react-hook-form';
import { NextDateField } from '../../../components/NextDateField';
import {
  Button,
  Card,
  FormChoiceField,
  FormDateField,
  FormTextField,
  Notice,
  Screen,
  Section,
  showToast,
} from '../../../design-system';
import { useDevice, usePerson } from '../../../hooks/device';
import { useAction } from '../../../hooks/useAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useToday } from '../../../hooks/useToday';
import { successFeedback } from '../../../native/haptics';
import { formatDay } from '../../../utils/format';
import { resolverFor } from '../../../utils/resolver';
import { FOLLOW_UP_LOOKS } from '../labels';
import { useUnsavedFollowUp } from '../unsavedFollowUp';

const TYPE_OPTIONS = FOLLOW_UP_TYPES.map((value) => ({ value, ...FOLLOW_UP_LOOKS[value] }));

// Only the phone knows which day it is for its user, so this check cannot be the server's.
function readDoneBy(today, typed) {
  const values = readFollowUp({ ...typed, done_on: typed.done_on ?? today });
  if (values.done_on > today) throw invalidFields({ done_on: 'Choose today or an earlier day.' });
  return values;
}

/** `planned` is the lead's present next date, which stands while it is still to come. */
function NextDate({ control, planned }) {
  const { field, fieldState } = useController({ control, name: 'next_date' });
  return (
    <NextDateField
      placeholder={planned > useToday() ? `Stays ${formatDay(planned)}` : 'None'}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function LogFollowUpScreen({ route }) {
  const { personId, type = 'call', outboxItem } = route.params;
  const device = useDevice();
  const today = useToday();
  const person = usePerson(personId ?? outboxItem.payload.person_id).data;
  const isGone = person === null;

  const form = useForm({
    defaultValues: {
      type,
      outcome: '',
      done_on: today,
      next_date: null,
      ...outboxItem?.form.values,
    },
    resolver: resolverFor((typed) => readDoneBy(today, typed)),
  });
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
      <Section title="What happened">
        <Card>
          <FormChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
          <FormTextField
            multiline
            control={control}
            name="outcome"
            label="Outcome"
            placeholder="What was said or agreed"
            autoCapitalize="sentences"
          />
          <FormDateField
            control={control}
            name="done_on"
            label="Date done"
            placeholder="Today"
            maximum={today}
          />
        </Card>
      </Section>
      {person && isOpen(person) ? (
        <Section title="What comes next">
          <Card>
            <NextDate control={control} planned={person.next_follow_up} />
          </Card>
        </Section>
      ) : null}
      {guard.question}
    </Screen>
  );
}
