import { LIMITS } from '../limits.js';
import { isEmail, wouldBounce } from '../schemas/email.js';
import { normalisePhone } from '../schemas/phone.js';
import { digitsOf } from '../schemas/text.js';
import { isOneEditApart, squash } from './text.js';

// Enough to tell two numbers apart, whether or not they carry a country code.
const tailOf = (phone) => digitsOf(phone.replace(/ ext\..*/, '')).slice(-8);

/** The `values` that are not among those `taken`, each once. */
function others(taken, values, keyOf) {
  const seen = new Set(taken.filter(Boolean).map(keyOf));
  return values.filter((value) => value && !seen.has(keyOf(value)) && seen.add(keyOf(value)));
}

/** The further numbers and addresses of some readings, as far as a record can hold them. */
export function furtherValues({ phone, email = '' }, sources, country) {
  const phones = sources.flatMap((source) => [source.fields.phone, ...source.phones]);
  const emails = sources.flatMap((source) => [source.fields.email, ...source.emails]);
  // The print's misreading of a code's address is no second address.
  const isAnother = (address) =>
    !isOneEditApart(squash(address), squash(email)) || sources.length === 1;
  return {
    other_phones: others([phone], phones, tailOf)
      .filter((number) => normalisePhone(number, country))
      .slice(0, LIMITS.otherPhones),
    other_emails: others([email], emails, squash)
      .filter((address) => isEmail(address) && !wouldBounce(address) && isAnother(address))
      .slice(0, LIMITS.otherEmails),
  };
}

/** Everything that some readings found and no field took. */
export function unusedValues(fields, sources) {
  const values = sources.flatMap((source) =>
    [Object.values(source.fields), source.phones, source.emails, source.spare].flat(),
  );
  return others(Object.values(fields), values, squash);
}
