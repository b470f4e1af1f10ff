import { FOLLOW_UP_TYPES, invalidFields, readFollowUp } from '@lead-capture/core';
import { useController, useForm } from 'react-hook-form';
import { NextDateField } from '../../../components/NextDateField';
import {
  Card,
  FormChoiceField,
  FormDayField,
  FormInputField,
  Section,
} from '../../../design-system';
import { useToday } from '../../../hooks/useToday';
import { formatDay } from '../../../utils/format';
import { resolverFor } from '../../../utils/resolver';
import { FOLLOW_UP_LOOKS } from '../labels';

const TYPE_OPTIONS = FOLLOW_UP_TYPES.map((value) => ({ value, ...FOLLOW_UP_LOOKS[value] }));

// Only the phone knows which day it is for its user, so this check cannot be the server's.
function readDoneBy(today, typed) {
  const values = readFollowUp({ ...typed, done_on: typed.done_on ?? today });
  if (values.done_on > today) throw invalidFields({ done_on: 'Choose today or an earlier day.' });
  return values;
}

export function useFollowUpForm(values) {
  const today = useToday();
  return useForm({
    defaultValues: { outcome: '', done_on: today, next_date: null, ...values },
    resolver: resolverFor((typed) => readDoneBy(today, typed)),
  });
}

/** `planned` is the lead's present next date, which stands while it is still to come. */
export function FollowUpFields({ control, asksNextDate, planned }) {
  const today = useToday();
  const { field, fieldState } = useController({ control, name: 'next_date' });
  return (
    <>
      <Section title="What happened">
        <Card>
          <FormChoiceField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
          <FormInputField
            multiline
            control={control}
            name="outcome"
            label="Outcome"
            placeholder="What was said or agreed"
            autoCapitalize="sentences"
          />
          <FormDayField
            control={control}
            name="done_on"
            label="Date done"
            placeholder="Today"
            maximum={today}
          />
        </Card>
      </Section>
      {asksNextDate ? (
        <Section title="What comes next">
          <Card>
            <NextDateField
              placeholder={planned > today ? `Stays ${formatDay(planned)}` : 'None'}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          </Card>
        </Section>
      ) : null}
    </>
  );
}
