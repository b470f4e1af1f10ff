import { LIMITS } from '../limits.js';
import * as field from './fields.js';

const nameText = field.text('The name', LIMITS.name);
const cost = field.amount('The cost');

export const eventFields = {
  name(value) {
    const name = nameText(value);
    return name?.length >= 2 ? name : field.reject('Enter a name of at least 2 characters.');
  },
  venue: field.text('The venue', LIMITS.venue),
  start_date: field.required(field.day('The start date'), 'Choose a start date.'),
  end_date: field.required(field.day('The end date'), 'Choose an end date.'),
  cost_cents: (value) => cost(value) ?? 0,
  currency: field.required(field.currency, 'Choose a currency.'),
  member_ids: field.setOf('Members', LIMITS.eventMembers, field.id('A member')),
};

/** Reads the fields in `names` (all by default) as changes to `current`. */
export function readEvent(input, { current, names } = {}) {
  function checkWhole(values, unreadable) {
    const event = { ...current, ...values };
    if (unreadable.start_date || unreadable.end_date || event.end_date >= event.start_date) {
      return {};
    }
    return { end_date: 'The event cannot end before it starts.' };
  }
  return field.readFields(eventFields, input, { names, checkWhole });
}
