import { attempt, invalidFields, readEvent } from '@lead-capture/core';
import { useController, useForm, useWatch } from 'react-hook-form';
import { FormAmountField } from '../../../components/FormAmountField';
import { FormCurrencyField } from '../../../components/FormCurrencyField';
import { TagInput } from '../../../components/TagInput';
import {
  Button,
  Card,
  FormDayField,
  FormInputField,
  Screen,
  Section,
  showToast,
  Text,
} from '../../../design-system';
import { useAction } from '../../../hooks/useAction';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { amountText, readAmount } from '../../../utils/amounts';
import { resolverFor } from '../../../utils/resolver';
import { CurrencyWarning } from './CurrencyWarning';
import { MembersField } from './MembersField';

function readTyped(typed) {
  const cost = attempt(() => readAmount(typed.cost_cents, typed.currency, 'cost_cents'));
  const event = attempt(() => readEvent({ ...typed, cost_cents: cost.value }));
  if (!cost.refusal && !event.refusal) return event.value;
  throw invalidFields({ ...event.refusal?.fields, ...cost.refusal?.fields });
}

const asTyped = ({
  name,
  venue,
  start_date,
  end_date,
  cost_cents,
  currency,
  member_ids,
  tags,
}) => ({
  name: name ?? '',
  venue: venue ?? '',
  start_date,
  end_date,
  cost_cents: amountText(cost_cents, currency),
  currency,
  member_ids,
  tags: tags ?? [],
});

/** `saved` is the event that is being edited, if there is one. */
export function EventForm({ title, initial, saved, onSave }) {
  const form = useForm({ resolver: resolverFor(readTyped), defaultValues: asTyped(initial) });
  const { control } = form;
  const [currency, start] = useWatch({ control, name: ['currency', 'start_date'] });
  const tags = useController({ control, name: 'tags' });
  const guard = useLeaveGuard(form.formState.isDirty, { title: 'Discard your changes?' });
  const save = useAction(
    async (values) => {
      await onSave(values);
      showToast('Event saved');
      guard.leave();
    },
    { form },
  );

  function keepEndAfter(day) {
    if (day > form.getValues('end_date')) form.setValue('end_date', day, { shouldValidate: true });
  }

  const footer = <Button label="Save" busy={save.busy} onPress={form.handleSubmit(save.run)} />;
  return (
    <Screen title={title} footer={footer}>
      <Section title="Event">
        <Card>
          <FormInputField
            control={control}
            name="name"
            label="Name"
            icon="calendar-star"
            autoCapitalize="words"
          />
          <FormInputField
            control={control}
            name="venue"
            label="Venue"
            icon="map-marker-outline"
            autoCapitalize="words"
          />
          <FormDayField
            control={control}
            name="start_date"
            label="Start date"
            onChange={keepEndAfter}
          />
          <FormDayField control={control} name="end_date" label="End date" minimum={start} />
        </Card>
      </Section>
      <Section title="Budget">
        <Card>
          <FormAmountField control={control} name="cost_cents" label="Cost" currency={currency} />
          <FormCurrencyField control={control} />
          {saved ? <CurrencyWarning event={saved} currency={currency} /> : null}
        </Card>
      </Section>
      <Section title="At the stand">
        <Card>
          <Text variant="caption" color="muted">
            The event’s tags are one tap on each lead’s form, such as a product or “Wants demo”.
          </Text>
          <TagInput
            label="Tags"
            value={tags.field.value}
            error={tags.fieldState.error?.message}
            onChange={tags.field.onChange}
          />
        </Card>
      </Section>
      <Section title="Team">
        <Card>
          <MembersField control={control} />
        </Card>
      </Section>
      {guard.question}
    </Screen>
  );
}
