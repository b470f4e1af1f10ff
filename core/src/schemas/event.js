import { readersOf } from '../tables/index.js';
import * as field from './fields.js';

export const eventFields = readersOf('events');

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
