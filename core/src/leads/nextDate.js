// A stored follow-up may be dated after its own arrival, by a clock that ran ahead.
const timeOrder = ({ done_at, created_at, id }) =>
  (created_at < done_at ? created_at : done_at) + id;

const inOrder = (followUps) =>
  [...followUps].sort((a, b) => (timeOrder(a) < timeOrder(b) ? -1 : 1));

const laterThan = (followUp, others) =>
  others.filter((other) => !other.deleted_at && timeOrder(other) > timeOrder(followUp));

function step(nextDate, followUp) {
  if (followUp.deleted_at) return nextDate;
  if (followUp.next_date) return followUp.next_date;
  return nextDate && nextDate > followUp.done_on ? nextDate : null;
}

/** The lead's next date once `added` joins its `others`, whatever order they arrived in. */
export function nextDateAfter(lead, others, added) {
  const later = laterThan(added, others);
  // The stored date stands, since an edit or a merge may have moved it after that follow-up.
  if (later.some((other) => other.next_date)) return lead.next_follow_up;
  return [added, ...later].reduce(step, lead.next_follow_up);
}

/** The next date that a lead's follow-ups lead to, with the dates set by hand that they found. */
const replayed = (followUps) =>
  inOrder(followUps).reduce((nextDate, followUp) => {
    const { next_follow_up = nextDate } = followUp.found ?? {};
    return step(next_follow_up, followUp);
  }, null);

/** What `added` must remember of the lead for a correction to put back, or null. */
export function foundBy(lead, others, added) {
  const { status, next_follow_up } = lead;
  const wasSetByHand = next_follow_up !== replayed(others) && laterThan(added, others).length === 0;
  if (status !== 'new' && !wasSetByHand) return null;
  return { ...(status === 'new' && { status }), ...(wasSetByHand && { next_follow_up }) };
}

/** A date that was set by hand since the follow-ups stands, unless the latest is given a new one. */
export function nextDateAfterCorrection(lead, others, before, after) {
  const { next_follow_up } = lead;
  const isNewest = after.next_date && laterThan(after, others).length === 0;
  const isOwnDate = before.next_date && before.next_date === next_follow_up;
  const follows =
    next_follow_up === replayed([...others, before]) ||
    (after.next_date !== before.next_date && (isNewest || isOwnDate));
  return follows ? replayed([...others, after]) : next_follow_up;
}
