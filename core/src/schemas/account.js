// Account and team forms. The screens give these to react-hook-form; the server reads bodies with them.
import { number, object, string, ValidationError } from 'yup';
import { LIMITS } from '../limits.js';
import { pick } from '../objects.js';
import { brokenRule, invalidFields } from '../refusal.js';
import { ROLES } from '../team/roles.js';
import { isEmail, normaliseEmail } from './email.js';
import { isId, isObject } from './fields.js';
import { isCountry } from './phone.js';
import { cleanLine } from './text.js';

/** No 0/O, 1/I/L, 2/Z, 5/S, 8/B or U/V, which people mistake for each other. */
export const CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
export const CODE_LENGTH = 8;

const tidied = (label, max, tidy) =>
  string()
    .typeError(`${label} must be text.`)
    .transform((value, typed) => {
      if (typeof typed !== 'string') return typed;
      return typed.length > max * 4 ? typed : tidy(typed);
    })
    .max(max, `${label} can have at most ${max} characters.`);

const upperCase = (typed) => cleanLine(typed).toUpperCase();

const email = tidied('The e-mail address', LIMITS.email, (typed) => normaliseEmail(typed) ?? '')
  .required('Enter your e-mail address.')
  .test('email', 'Enter an address like name@company.com.', (value) => !value || isEmail(value));

// One password can be composed in two ways on different keyboards.
const anyPassword = tidied('The password', LIMITS.passwordMax, (typed) => typed.normalize('NFC'));
const password = anyPassword.required('Enter your password.');
const newPassword = anyPassword
  .required('Choose a password.')
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters.`);

const displayName = tidied('Your name', LIMITS.name, cleanLine).required('Enter your name.');

const code = (label) =>
  tidied(label, 40, (typed) => upperCase(typed).replace(/[\s\-–_.]/g, ''))
    .required(`Enter the ${label.toLowerCase()}.`)
    .length(CODE_LENGTH, `The ${label.toLowerCase()} has ${CODE_LENGTH} characters.`);

const organisationName = tidied('The name', 80, cleanLine).min(2, 'Use at least 2 characters.');
const country = tidied('The country', 10, upperCase).test(
  'country',
  'Use a two-letter country code, such as DE.',
  (value) => value === undefined || isCountry(value),
);
const currency = tidied('The currency', 10, upperCase).matches(
  /^[A-Z]{3}$/,
  'Use a three-letter currency code, such as EUR.',
);

export const signUpSchema = object({ display_name: displayName, email, password: newPassword });
export const signInSchema = object({ email, password });
export const resetCodeSchema = object({ email, code: code('Code'), password: newPassword });
export const newPasswordSchema = object({ current_password: password, password: newPassword });
export const profileSchema = object({ display_name: displayName });
export const joinSchema = object({ invite_code: code('Invite code') });
export const organisationChangeSchema = object({ name: organisationName, country, currency });
export const organisationSchema = object({
  name: organisationName.required('Enter the name of your organisation.'),
  country: country.required('Choose a country.'),
  currency: currency.required('Choose a currency.'),
});
export const memberChangeSchema = object({
  role: tidied('The role', 20, cleanLine).oneOf(
    ROLES,
    `The role must be one of: ${ROLES.join(', ')}.`,
  ),
  manager_id: tidied('The manager', 36, (typed) => typed.toLowerCase())
    .nullable()
    .test('id', 'The manager must be a UUID.', (value) => value == null || isId(value)),
});

const count = (label) => {
  const message = `${label} must be a count.`;
  return number()
    .typeError(message)
    .required(message)
    .integer(message)
    .min(0, message)
    .max(1e9, message);
};
export const unfinishedSchema = object({ drafts: count('drafts'), unsent: count('unsent') });

/** The tidied values of `input`, or a refusal that lists each problem by field. */
export function readForm(schema, input) {
  if (!isObject(input)) throw brokenRule('invalid', 'Send a JSON object.');
  const known = Object.keys(schema.fields).filter((name) => input[name] !== undefined);
  const nested = known.find((name) => typeof input[name] === 'object' && input[name] !== null);
  if (nested) throw invalidFields({ [nested]: `${nested} must be text.` });
  try {
    const values = pick(input, known);
    return schema.validateSync(values, { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = {};
    for (const { path, message } of error.inner) fields[path] ??= message;
    throw invalidFields(fields);
  }
}
