import { LIMITS } from '../limits.js';
import { fieldsWith, readersOf } from '../tables/index.js';
import * as field from './fields.js';
import { normalisePhone } from './phone.js';

export const KINDS = ['lead', 'contact'];

/** What a card says about a person. A contact made from a lead starts with these. */
export const IDENTITY_FIELDS = fieldsWith('people', 'onCard');

const LEAD_FIELDS = fieldsWith('people', 'leadOnly');
const PIPELINE_FIELDS = ['status', 'assignee_id', 'interest', 'deal_value_cents'];

export const personFields = readersOf('people');

export const distinctFrom = field.setOf('Seen records', LIMITS.distinctFrom, field.id('A record'));

/**
 * Reads the fields in `names` (all by default) as changes to `current`, and adds the normalised
 * e-mail and phone. A new record's `current` is just its `{kind}`.
 */
export function readPerson(input, { current, country, names }) {
  let phoneNorm = null;

  function checkWhole(values, unreadable) {
    const resulting = (name) => (name in values ? values[name] : current[name]);
    const problems = {};
    if (!resulting('email') && !resulting('phone')) {
      problems.email = 'Enter an e-mail address or a phone number.';
    }
    if (values.phone && !unreadable.phone) {
      phoneNorm = normalisePhone(values.phone, country);
      if (!phoneNorm) problems.phone = 'Enter one phone number of 7 to 15 digits.';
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
