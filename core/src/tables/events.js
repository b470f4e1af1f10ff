import { LIMITS } from '../limits.js';
import * as field from '../schemas/fields.js';
import { people } from './people.js';

const nameText = field.text('The name', LIMITS.name);
const cost = field.amount('The cost');

function readName(value) {
  const name = nameText(value);
  return name?.length >= 2 ? name : field.reject('Enter a name of at least 2 characters.');
}

export const events = {
  shape: 'versioned',
  fields: {
    id: {},
    org_id: {},
    name: { label: 'Name', read: readName },
    venue: { label: 'Venue', read: field.text('The venue', LIMITS.venue) },
    start_date: {
      label: 'Start date',
      read: field.required(field.day('The start date'), 'Choose a start date.'),
    },
    end_date: {
      label: 'End date',
      read: field.required(field.day('The end date'), 'Choose an end date.'),
    },
    cost_cents: { label: 'Cost', read: (value) => cost(value) ?? 0, blank: 0 },
    currency: { label: 'Currency', read: field.required(field.currency, 'Choose a currency.') },
    member_ids: {
      label: 'Members',
      read: field.setOf('Members', LIMITS.eventMembers, field.id('A member')),
      blank: [],
    },
    tags: people.fields.tags,
    created_by: {},
    field_times: { derived: true },
    updated_at: { derived: true },
    deleted_at: {},
    version: { derived: true, blank: 1 },
  },
};
