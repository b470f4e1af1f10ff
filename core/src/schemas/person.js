import { LIMITS } from '../limits.js';
import { fieldsWith, readersOf } from '../tables/index.js';
import { wouldBounce } from './email.js';
import * as field from './fields.js';
import { normalisePhone } from './phone.js';

export const KINDS = ['lead', 'contact'];

/** What a card says about a person. A contact made from a lead starts with these. */
export const IDENTITY_FIELDS = fieldsWith('people', 'onCard');

const LEAD_FIELDS = fieldsWith('people', 'leadOnly');
const PIPELINE_FIELDS = ['status', 'assignee_id', 'interest', 'deal_value_cents'];

export const personFields = readersOf('people');

export const distinctFrom = field.setOf('Seen records', LIMITS.distinctFrom, field.id('A record'));

const NOT_A_NUMBER = 'Enter one phone number of 7 to 15 digits.';
const WOULD_BOUNCE = 'This address would bounce: a dot or a hyphen is out of place.';

/** The entries of a field that `current` does not hold yet. What it holds is never in the way. */
function freshEntries(value, current) {
  const held = [current.email, current.phone, current.other_emails, current.other_phones].flat();
  return [value].flat().filter((entry) => entry && !held.includes(entry));
}

/**
 * Reads the fields in `names` (all by default) as changes to `current`, and adds the normalised
 * e-mail and phone. A new record's `current` is just its `{kind}`. An address that
 * `wasAccepted` when its owner was still there to ask is not refused for a misplaced dot.
 */
export function readPerson(input, { current, country, names, wasAccepted }) {
  let phoneNorm = null;

  function checkWhole(values, unreadable) {
    const resulting = (name) => (name in values ? values[name] : current[name]);
    const problems = {};
    if (!resulting('email') && !resulting('phone')) {
      problems.email = 'Enter an e-mail address or a phone number.';
    }
    if (values.phone && !unreadable.phone) {
      phoneNorm = normalisePhone(values.phone, country);
      if (!phoneNorm) problems.phone = NOT_A_NUMBER;
    }
    const has = (name, isWrong) =>
      values[name]?.length > 0 &&
      !unreadable[name] &&
      freshEntries(values[name], current).some(isWrong);
    if (has('other_phones', (phone) => !normalisePhone(phone, country))) {
      problems.other_phones = NOT_A_NUMBER;
    }
    for (const name of wasAccepted ? [] : ['email', 'other_emails']) {
      if (has(name, wouldBounce)) problems[name] = WOULD_BOUNCE;
    }
    if (current.kind === 'contact') {
      for (const name of PIPELINE_FIELDS.filter((pipelineField) => values[pipelineField] != null)) {
        problems[name] = 'A contact has no status, assignee, interest or deal value.';
      }
    } else if (resulting('status') === 'won' && resulting('deal_value_cents') == null) {
      problems.deal_value_cents = 'Enter the deal value. It can be 0.';
    }
    return problems;
  }

  const values = field.readFields(personFields, input, { names, checkWhole });
  if ('email' in values) values.email_norm = values.email?.toLowerCase() ?? null;
  if ('phone' in values) values.phone_norm = phoneNorm;
  return current.kind === 'contact' ? withoutLeadFields(values) : values;
}

export function withoutLeadFields(person) {
  const contact = { ...person };
  for (const name of LEAD_FIELDS) if (name in contact) contact[name] = null;
  return contact;
}

/** `person` with `values`, which have been read already, and its normalised e-mail and phone. */
export function withNorms(person, values, country) {
  const changed = { ...person, ...values };
  const { email, phone } = changed;
  return {
    ...changed,
    email_norm: email === person.email ? person.email_norm : (email?.toLowerCase() ?? null),
    phone_norm: phone === person.phone ? person.phone_norm : normalisePhone(phone, country),
  };
}
