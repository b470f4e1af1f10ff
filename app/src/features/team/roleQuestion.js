import { canManage, isOrganiser, reportsMovedUp } from '@lead-capture/core';

function aboutReports(member, role, { members, nameOf }) {
  const reports = reportsMovedUp(member, members).filter(({ active }) => active);
  if (canManage({ role }) || reports.length === 0) return null;
  const names = reports.map(({ id }) => nameOf(id)).join(', ');
  const fate = member.manager_id ? `report to ${nameOf(member.manager_id)}` : 'have no manager';
  return `${names} will ${fate}. Giving the role back does not restore these reporting lines.`;
}

function aboutRole(member, role, { me, nameOf }) {
  const name = nameOf(member.id);
  if (member.id === me.id) {
    return {
      title: 'Stop being an organiser?',
      message: 'Only another organiser can give you the role back.',
      confirmLabel: 'Change my role',
    };
  }
  if (isOrganiser({ role })) {
    return {
      title: `Make ${name} an organiser?`,
      message: 'They will see every record, and can change or remove any member, you included.',
      confirmLabel: 'Make organiser',
    };
  }
  const sight = canManage({ role })
    ? 'They will see only their own records and their team’s.'
    : 'They will see only their own records and the leads assigned to them.';
  return { title: `Change ${name} to ${role}?`, message: sight, confirmLabel: 'Change role' };
}

/** What to ask before `member` gets `role`, or null when staff become a manager, who has no team yet. */
export function roleQuestion(member, role, team) {
  if (!canManage(member) && !isOrganiser({ role })) return null;
  const question = aboutRole(member, role, team);
  const message = [question.message, aboutReports(member, role, team)].filter(Boolean).join(' ');
  return { ...question, message };
}
