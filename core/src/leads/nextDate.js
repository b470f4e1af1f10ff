// A stored follow-up may be dated after its own arrival, by a clock that ran ahead.
const timeOrder = ({ done_at, created_at, id }) =>
  (created_at < done_at ? created_at : done_at) + id;

function step(nextDate, followUp) {
  if (followUp.next_date) return followUp.next_date;
  return nextDate && nextDate > followUp.done_on ? nextDate : null;
}

/** The lead's next date once `added` joins its `others`, whatever order they arrived in. */
export function nextDateAfter(lead, others, added) {
  const later = others.filter((other) => timeOrder(other) > timeOrder(added));
  // The stored date stands, since an edit or a merge may have moved it after that follow-up.
  if (later.some((other) => other.next_date)) return lead.next_follow_up;
  return [added, ...later].reduce(step, lead.next_follow_up);
}
