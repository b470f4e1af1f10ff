import { dealCurrency } from '@lead-capture/core';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { FormAmountField } from '../../components/FormAmountField';
import { useEventOf, useTeam } from '../../hooks/device';
import { amountText, readAmount } from '../../utils/amounts';

const NAME = 'deal_value_cents';

/** The value that winning `lead` asks for: its `form`, its `field`, and `read()` for what to save. */
export function useDealValue(lead, { visible }) {
  const event = useEventOf()(lead.event_id);
  const currency = dealCurrency(lead, event, useTeam().organisation);
  const stored = amountText(lead.deal_value_cents, currency);
  const form = useForm({ defaultValues: { [NAME]: stored } });

  useEffect(() => {
    if (visible) form.reset({ [NAME]: stored });
  }, [form, visible, stored]);

  return {
    form,
    read: () => ({
      deal_value_cents: readAmount(form.getValues(NAME), currency, NAME),
      deal_currency: currency,
    }),
    field: (props) => (
      <FormAmountField
        control={form.control}
        name={NAME}
        label="Deal value"
        currency={currency}
        onChangeText={() => form.clearErrors(NAME)}
        {...props}
      />
    ),
  };
}
