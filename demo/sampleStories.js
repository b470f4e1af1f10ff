// The last hour at the stand, which shows what happens when a visitor is already known.
import { insert, item } from './items.js';

const DUPLICATES = 2;
const DELETED = 2;
const MINUTE = 60_000;

/** Each list holds `{lead, worker, contactId}`. Gives pushes, each `{by, items}`, in order. */
export function sampleStories(team, { pastLeads, currentLeads }, now) {
  const [organiser] = team;
  const { event_id } = currentLeads[0].lead;
  const untouched = currentLeads.filter(({ lead }) => lead.status === 'new');
  untouched.sort((a, b) => a.lead.created_at - b.lead.created_at);

  function metAgain({ first_name, last_name, company, email }, minutesAgo, values) {
    const created_at = new Date(now - minutesAgo * MINUTE);
    const person = { kind: 'lead', first_name, last_name, company, email };
    return insert('people', { ...person, event_id, interest: 'hot', created_at, ...values });
  }

  // A colleague cannot see the first record, so only the server notices, and flags the second.
  const flagged = untouched.splice(0, DUPLICATES).map(({ lead, worker }, index) => ({
    by: team.findLast((member) => member !== worker),
    items: [metAgain(lead, 3 + index * 9, { notes: 'Came back for a quote.' })],
  }));

  // The first visit is dated yesterday, so the merge keeps it.
  const twice = untouched.shift();
  const merged = metAgain(twice.lead, 2, {
    phone: '+44 113 496 0142',
    notes: 'Came back with their engineer.',
    merge_into_id: twice.lead.id,
    take: ['interest'],
  });

  const customer = pastLeads.find(({ contactId }) => contactId);
  const returning = metAgain(customer.lead, 1, {
    notes: 'Happy with the first order. Now planning a second site.',
    contact_id: customer.contactId,
    distinct_from: [customer.lead.id, customer.contactId],
  });

  const deleted = untouched
    .splice(0, DELETED)
    .map(({ lead: { id } }) => item('people', 'delete', { id }));

  return [
    ...flagged,
    { by: twice.worker, items: [merged] },
    { by: customer.worker, items: [returning] },
    { by: organiser, items: deleted },
  ];
}
