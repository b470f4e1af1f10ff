export const ROLES = ['organiser', 'manager', 'staff'];

export const isOrganiser = (member) => member.role === 'organiser';

/** Managers and organisers assign, reopen and read reports. */
export const canManage = (member) => member.role === 'manager' || isOrganiser(member);

/** `member` and everyone who reports to them, directly or not, removed members included. */
export function teamOf(member, members) {
  const ids = new Set([member.id]);
  for (const id of ids) {
    for (const report of members) if (report.manager_id === id) ids.add(report.id);
  }
  return ids;
}

export function assignableMembers(actor, members) {
  if (!canManage(actor)) return [];
  const team = teamOf(actor, members);
  return members.filter(({ id, active }) => active && (isOrganiser(actor) || team.has(id)));
}

/** Who `member` may report to: anyone who manages, unless that would close a cycle. */
export function possibleManagers(member, members) {
  const team = teamOf(member, members);
  return members.filter((other) => other.active && canManage(other) && !team.has(other.id));
}
