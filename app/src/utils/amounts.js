import { editableAmount, invalidFields, parseAmount } from '@lead-capture/core';
import { deviceLocale } from '../native/locale';
import { formatMinorUnits } from './format';

const options = (currency) => ({ currency, locale: deviceLocale().locale });

export const amountText = (minorUnits, currency) =>
  minorUnits == null ? '' : editableAmount(minorUnits, options(currency));

/** Minor units for the text of field `name`, or null when it is empty. Refuses what is unclear. */
export function readAmount(text, currency, name) {
  if (!text?.trim()) return null;
  const amount = parseAmount(text, options(currency));
  if (amount !== null) return amount;
  const example = editableAmount(300000, options(currency));
  throw invalidFields({
    [name]: `This cannot be read as one amount in ${currency}. Write it like ${example}.`,
  });
}

/** What the field understood so far. */
export function amountHint(text, currency) {
  const amount = parseAmount(text, options(currency));
  return amount === null ? `In ${currency}` : `Read as ${formatMinorUnits(amount, currency)}`;
}
