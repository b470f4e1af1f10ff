import { useMemo } from 'react';
import { FormOptionField } from '../design-system';
import { currencyOptions } from '../utils/places';

export function FormCurrencyField(props) {
  const options = useMemo(() => currencyOptions(), []);
  return (
    <FormOptionField
      name="currency"
      label="Currency"
      icon="cash-multiple"
      options={options}
      {...props}
    />
  );
}
