import { assignableMembers, fullName, isOpen, isPastDue } from '@lead-capture/core';
import { formatDay } from '../../utils/format';
import { memberOptions } from '../../utils/labels';

export const FOLLOW_UP_LOOKS = {
  call: { label: 'Call', icon: 'phone-outline', tone: 'success' },
  email: { label: 'E-mail', icon: 'email-outline', tone: 'info' },
  meeting: { label: 'Meeting', icon: 'account-group-outline', tone: 'brand' },
  message: { label: 'Message', icon: 'message-text-outline', tone: 'info' },
  note: { label: 'Note', icon: 'note-text-outline', tone: 'warning' },
};

export { joined } from '../../utils/format';

/** `{text, color}` for an open lead's next follow-up, or null when it has none. */
export function nextStep(lead, today) {
  if (!isOpen(lead) || !lead.next_follow_up) return null;
  const day = formatDay(lead.next_follow_up);
  if (isPastDue(lead, today)) return { text: `Overdue · ${day}`, color: 'danger' };
  if (lead.next_follow_up === today) return { text: 'Due today', color: 'warning' };
  return { text: day };
}

export const assigneeOptions = ({ me, members }) => [
  ...memberOptions(assignableMembers(me, members)),
  { value: null, label: 'Unassigned' },
];

/** The toast for a contact that was made from a lead, which may be a colleague's. */
export function newContactNews(contact, { me, nameOf }) {
  const owner = contact.owner_id === me.id ? undefined : nameOf(contact.owner_id);
  return `${fullName(contact)} is now a contact${owner ? ` of ${owner}` : ''}`;
}
