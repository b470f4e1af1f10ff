import { formatDay, formatMinorUnits } from './format';
import { capitalised } from './labels';

const listed = (values) => values.join(', ');
const member = (id, known) => known.member(id);
const amount = (minorUnits, known) => formatMinorUnits(minorUnits, known.currency);

const WRITERS = {
  type: capitalised,
  status: capitalised,
  interest: capitalised,
  done_on: formatDay,
  next_date: formatDay,
  next_follow_up: formatDay,
  start_date: formatDay,
  end_date: formatDay,
  cost_cents: amount,
  deal_value_cents: amount,
  event_id: (id, known) => known.event(id),
  assignee_id: member,
  member_ids: (ids, known) => ids.map((id) => member(id, known)).join(', '),
  tags: listed,
  other_emails: listed,
  other_phones: listed,
};

/** A stored value as users read it. `known` is `{member(id), event(id), currency}`. */
export const fieldText = (name, value, known) => WRITERS[name]?.(value, known) ?? value;
