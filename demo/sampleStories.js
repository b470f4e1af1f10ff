// The last half hour at the stand, which shows what happens when a visitor is already known.
import { insert, item } from './items.js';
import { visitor } from './sampleVisitors.js';

const DUPLICATES = 2;
const DELETED = 2;
const MINUTE = 60_000;
const UNUSED_VISITOR = 898;

/** Nothing else is captured in this time, so that these leads are the first in the list. */
export const STORIES_MS = 30 * MINUTE;

/** Each list holds `{lead, worker, contactId}`. Gives pushes, each `{by, items}`, in order. */
export function sampleStories(team, { pastLeads, currentLeads }, now) {
  const [organiser] = team;
  const seller = team.find(({ role }) => role === 'staff');
  const { event_id } = currentLeads[0].lead;
  const untouched = currentLeads.filter(({ lead }) => lead.status === 'new');

  function met({ first_name, last_name, company, email }, minutesAgo, values) {
    const created_at = new Date(now - minutesAgo * MINUTE);
    const person = { kind: 'lead', first_name, last_name, company, email };
    return insert('people', { ...person, event_id, interest: 'hot', created_at, ...values });
  }

  // A colleague cannot see the first record, so only the server notices, and flags the second.
  const flagged = untouched.splice(0, DUPLICATES).map(({ lead, worker }, index) => ({
    by: team.findLast((member) => member !== worker),
    items: [met(lead, 3 + index * 9, { notes: 'Came back for a quote.' })],
  }));

  const firstVisit = met(visitor(UNUSED_VISITOR), 25, { interest: 'warm' });
  const merged = met(firstVisit.payload, 2, {
    phone: '+44 113 496 0142',
    notes: 'Came back with their engineer.',
    merge_into_id: firstVisit.payload.id,
    take: ['interest'],
  });

  const customer = pastLeads.find(({ contactId }) => contactId);
  const returning = met(customer.lead, 1, {
    notes: 'Happy with the first order. Now planning a second site.',
    contact_id: customer.contactId,
    distinct_from: [customer.lead.id, customer.contactId],
  });

  const deleted = untouched
    .splice(0, DELETED)
    .map(({ lead: { id } }) => item('people', 'delete', { id }));

  return [
    ...flagged,
    { by: seller, items: [firstVisit, merged] },
    { by: customer.worker, items: [returning] },
    { by: organiser, items: deleted },
  ];
}
