// A lead that someone else gave to a member is newly assigned until that member first acts on it.
function isNewlyAssigned(before, after, followUps, actor) {
  if (!after.assignee_id) return false;
  const isMine = after.assignee_id === actor.id;
  if (after.assignee_id !== before?.assignee_id) return !isMine;
  const wasWorked =
    before.status !== after.status ||
    before.next_follow_up !== after.next_follow_up ||
    followUps.some(({ person_id }) => person_id === after.id);
  return before.newly_assigned && !(isMine && wasWorked);
}

/** An action's `changes`, with `newly_assigned` as they leave it. */
export function withHandovers(rows, changes, { actor }) {
  const { people = [], follow_ups = [] } = changes;
  const marked = people.map((after) => {
    const newly_assigned = isNewlyAssigned(rows.people.get(after.id), after, follow_ups, actor);
    return newly_assigned === after.newly_assigned ? after : { ...after, newly_assigned };
  });
  return { ...changes, people: marked };
}
