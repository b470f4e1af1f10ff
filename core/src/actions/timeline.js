// The entries that actions write on a timeline.
export const timelineEntry = (person, type, detail, { actor, organisation, now, newId }) => ({
  id: newId(),
  org_id: organisation.id,
  person_id: person.id,
  author_id: actor.id,
  type,
  detail,
  created_at: now,
});

/** The timeline's account of a status change or a reassignment between two versions. */
export function pipelineEntries(before, after, context) {
  const entries = [];
  if (before.status !== after.status) {
    const { status, deal_value_cents, deal_currency } = after;
    const detail = { from: before.status, to: status, deal_value_cents, deal_currency };
    entries.push(timelineEntry(after, 'status', detail, context));
  }
  if (before.assignee_id !== after.assignee_id) {
    const detail = { from: before.assignee_id, to: after.assignee_id };
    entries.push(timelineEntry(after, 'assignment', detail, context));
  }
  return entries;
}
