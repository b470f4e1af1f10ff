import { randomUUID } from 'node:crypto';
import { Rows, runItem } from '../../src/index.js';

const member = (role, manager) => ({
  id: randomUUID(),
  role,
  active: true,
  manager_id: manager?.id,
});

export const organiser = member('organiser');
export const manager = member('manager');
export const staff = member('staff', manager);

const organisation = { id: randomUUID(), country: 'GB', currency: 'EUR' };

/** Runs actions over one set of rows, a second apart. */
export function openOffice() {
  const rows = new Rows({ members: [organiser, manager, staff] });
  let time = Date.parse('2027-05-01T09:00:00Z');

  function run(table, op, payload, actor = organiser) {
    const now = new Date((time += 1000)).toISOString();
    const context = { actor, organisation, now, newId: randomUUID };
    rows.apply(runItem(rows, { table, op, payload }, context));
    return rows.keptRecord(payload.person_id ?? payload.id);
  }
  const capture = (kind) => (values, actor) =>
    run(
      'people',
      'insert',
      { id: randomUUID(), kind, first_name: 'Suvi', email: 'suvi@tarn.example', ...values },
      actor,
    );

  return {
    rows,
    run,
    lead: capture('lead'),
    contact: capture('contact'),
    get: ({ id }) => rows.people.get(id),
    edit: ({ id }, changes, actor) => run('people', 'update', { id, changes }, actor),
    merge: (a, b, actor) => run('people', 'merge', { id: a.id, other_id: b.id }, actor),
    convert: ({ id }, options) =>
      run('people', 'convert', { id, contact_id: randomUUID(), ...options }),
    followUp: ({ id }, values) =>
      run('follow_ups', 'insert', {
        id: randomUUID(),
        person_id: id,
        type: 'call',
        outcome: 'Spoke',
        ...values,
      }),
    live: (kind) => [...rows.people.values()].filter((one) => one.kind === kind && !one.deleted_at),
    entries: (type) =>
      [...rows.timeline_entries.values()]
        .filter((entry) => entry.type === type)
        .map(({ detail }) => detail),
  };
}
