import { useMemo } from 'react';
import { FormSelectField } from '../design-system';
import { currencyOptions } from '../utils/places';

export function FormCurrencyField(props) {
  const options = useMemo(() => currencyOptions(), []);
  return (
    <FormSelectField
      name="currency"
      label="Currency"
      icon="cash-multiple"
      options={options}
      {...props}
    />
  );
}
