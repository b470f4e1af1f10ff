// Who may see what, worked out from the raw rows and the rules as written. It shares no code with
// the server's row rules or its change feed.

export function visibleTo(memberId, { people, members }) {
  const me = members.find(({ id }) => id === memberId);
  if (!me.active) return [];
  if (me.role === 'organiser') return people;

  function reportsToMe(id) {
    const managerId = members.find((member) => member.id === id)?.manager_id;
    return Boolean(managerId) && (managerId === me.id || reportsToMe(managerId));
  }
  const isReport = (id) => me.role === 'manager' && reportsToMe(id);
  return people.filter(
    ({ owner_id, assignee_id, former_assignee_id, former_owner_id }) =>
      [owner_id, assignee_id].includes(me.id) ||
      [owner_id, assignee_id, former_assignee_id, former_owner_id].some(isReport),
  );
}
