/** The event to preselect in Capture: one of the member's that runs today, the last used first. */
export function activeEvent(events, { memberId, today, lastUsedId }) {
  const active = events.filter(
    (event) =>
      event.member_ids.includes(memberId) && event.start_date <= today && today <= event.end_date,
  );
  return active.find((event) => event.id === lastUsedId) ?? active[0] ?? null;
}
