const timeOrder = (followUp) => followUp.done_at + followUp.id;
const byTimeDone = (a, b) => (timeOrder(a) < timeOrder(b) ? -1 : 1);

function step(nextDate, followUp) {
  if (followUp.next_date) return followUp.next_date;
  return nextDate && nextDate > followUp.done_on ? nextDate : null;
}

/** The lead's next date once `added` joins its `others`, whatever order they arrived in. */
export function nextDateAfter(lead, others, added) {
  const history = [...others, added].sort(byTimeDone);
  // The latest follow-up builds on the stored date, which a merge may have brought forward.
  if (history[history.length - 1] === added) return step(lead.next_follow_up, added);
  return history.reduce(step, lead.next_follow_up);
}
