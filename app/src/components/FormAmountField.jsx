import { useWatch } from 'react-hook-form';
import { FormInputField } from '../design-system';
import { amountHint } from '../utils/amounts';

/** Holds the text as typed, separators and all. `readAmount` turns it into minor units. */
export function FormAmountField({ control, name, currency, ...props }) {
  const text = useWatch({ control, name });
  return (
    <FormInputField
      control={control}
      name={name}
      icon="cash"
      inputMode="decimal"
      hint={amountHint(text, currency)}
      {...props}
    />
  );
}
