import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { startTestServer } from '../../support/server.js';
import { createPrograms, item, newPerson } from './program.js';

const STATUSES = ['new', 'contacted', 'qualified', 'won', 'lost'];
const ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'];

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const pipeline = (program, query) => program.get(`/reports/pipeline?${new URLSearchParams(query)}`);
const reportOnEvent = (program, { id }) => program.get(`/reports/events/${id}`);
const win = (event, deal_value_cents) => ({ event_id: event.id, status: 'won', deal_value_cents });

test("return is counted in each event's currency, and totals never mix currencies", async () => {
  const { organiser } = await createPrograms(server);
  const euros = await organiser.createEvent({ cost_cents: 200_000 });
  const kronor = await organiser.createEvent({ cost_cents: 4_000_000, currency: 'SEK' });
  await organiser.create(win(euros, 500_000));
  await organiser.create(win(kronor, 6_000_000));
  assert.equal((await reportOnEvent(organiser, euros)).roi_percent, 150);
  assert.equal((await reportOnEvent(organiser, kronor)).roi_percent, 50);
  assert.deepEqual((await pipeline(organiser)).won, [
    { currency: 'EUR', cents: 500_000 },
    { currency: 'SEK', cents: 6_000_000 },
  ]);

  await organiser.create({ ...win(euros, 700), deal_currency: 'USD' });
  const { roi_percent, won_count, won_elsewhere } = await reportOnEvent(organiser, euros);
  assert.deepEqual(
    [roi_percent, won_count, won_elsewhere],
    [150, 2, [{ currency: 'USD', cents: 700 }]],
  );
});

test('return is null at no cost, -100 with no wins, and exact beyond 32 bits', async () => {
  const { organiser } = await createPrograms(server);
  const [free, dear] = [
    await organiser.createEvent(),
    await organiser.createEvent({ cost_cents: 2 ** 40 }),
  ];
  await organiser.create(win(free, 100));
  assert.equal((await reportOnEvent(organiser, free)).roi_percent, null);
  assert.equal((await reportOnEvent(organiser, dear)).roi_percent, -100);
  await organiser.create(win(dear, 3 * 2 ** 40));
  const { roi_percent, won_cents } = await reportOnEvent(organiser, dear);
  assert.deepEqual([roi_percent, won_cents], [200, 3 * 2 ** 40]);
});

test("a range holds the whole of the reader's days, also when the clocks change", async () => {
  for (const [tz, day, start, end] of [
    ['America/Los_Angeles', '2026-03-08', '2026-03-08T08:00Z', '2026-03-09T07:00Z'],
    ['America/Los_Angeles', '2025-11-02', '2025-11-02T07:00Z', '2025-11-03T08:00Z'],
    ['Pacific/Auckland', '2026-04-05', '2026-04-04T11:00Z', '2026-04-05T12:00Z'],
    ['Pacific/Auckland', '2025-09-28', '2025-09-27T12:00Z', '2025-09-28T11:00Z'],
    ['Asia/Kolkata', '2025-12-31', '2025-12-30T18:30Z', '2025-12-31T18:30Z'],
  ]) {
    const { organiser } = await createPrograms(server);
    const at = (time, offset, status) =>
      newPerson({ status, created_at: new Date(Date.parse(time) + offset) });
    await organiser.push(
      at(start, -1, 'lost'),
      at(start, 0, 'new'),
      at(end, -1, 'new'),
      at(end, 0, 'lost'),
    );
    const { by_status } = await pipeline(organiser, { from: day, to: day, tz });
    assert.deepEqual([by_status.new, by_status.lost], [2, 0], `${tz} ${day}`);
  }
});

test('staff get no reports, and a bad range or zone gets its reason', async () => {
  const { organiser, sam } = await createPrograms(server, { sam: {} });
  assert.equal((await sam.call('GET', '/reports/pipeline')).status, 403);
  for (const [query, field] of [
    [{ today: '31/03/2027' }, 'today'],
    [{ from: '2027-03-02', to: '2027-03-01' }, 'to'],
    [{ tz: 'Mars/Olympus' }, 'tz'],
  ]) {
    assert.deepEqual(Object.keys((await pipeline(organiser, query)).error.fields), [field]);
  }
});

function tally(leads, keyOf, amountOf = () => 1) {
  const totals = {};
  for (const lead of leads) totals[keyOf(lead)] = (totals[keyOf(lead)] ?? 0) + amountOf(lead);
  return totals;
}
const withoutZeros = (counts) =>
  Object.fromEntries(Object.entries(counts).filter(([, count]) => count));
const flagged = (leads) => leads.filter((lead) => lead.possible_duplicate);
const wonValues = (leads) =>
  tally(
    leads.filter(({ status }) => status === 'won'),
    (lead) => lead.deal_currency,
    (lead) => lead.deal_value_cents,
  );

async function checkPipeline(program, leads, { from, to, today, tz }) {
  const calendar = new Intl.DateTimeFormat('sv-SE', { timeZone: tz });
  const inRange = leads.filter(({ created_at }) => {
    const day = calendar.format(new Date(created_at));
    return from <= day && day <= to;
  });
  const report = await pipeline(program, { from, to, today, tz });
  const open = inRange.filter(({ status }) => !['won', 'lost'].includes(status));
  assert.deepEqual(
    withoutZeros(report.by_status),
    tally(inRange, (lead) => lead.status),
  );
  assert.deepEqual(
    tally(
      report.by_assignee,
      (row) => row.assignee_id,
      (row) => row.count,
    ),
    tally(inRange, (lead) => lead.assignee_id),
  );
  assert.equal(report.possible_duplicates, flagged(inRange).length);
  assert.equal(report.overdue, open.filter(({ next_follow_up: day }) => day && day < today).length);
  assert.deepEqual(
    tally(
      report.won,
      (row) => row.currency,
      (row) => row.cents,
    ),
    wonValues(inRange),
  );
}

async function checkEvent(program, leads, event) {
  const atEvent = leads.filter(({ event_id }) => event_id === event.id);
  const report = await reportOnEvent(program, event);
  const rated = atEvent.filter(({ interest }) => interest);
  const cents = wonValues(atEvent)[event.currency] ?? 0;
  assert.equal(report.leads, atEvent.length);
  assert.deepEqual(
    withoutZeros(report.interest),
    tally(rated, (lead) => lead.interest),
  );
  assert.equal(report.won_count, atEvent.filter(({ status }) => status === 'won').length);
  assert.equal(report.won_cents, cents);
  assert.equal(report.possible_duplicates, flagged(atEvent).length);
  assert.deepEqual(
    Object.fromEntries(report.by_captor.map(({ captor_id, count }) => [captor_id, count])),
    tally(atEvent, (lead) => lead.owner_id),
  );
  const each = atEvent.length === 0 ? null : Math.round(event.cost_cents / atEvent.length);
  assert.equal(report.cost_per_lead_cents, each);
  assert.ok(
    Math.abs(report.roi_percent - (100 * (cents - event.cost_cents)) / event.cost_cents) < 0.01,
  );
}

test('both reports equal a plain count over the rows that the reader may see', async () => {
  const team = await createPrograms(server, {
    manager: { role: 'manager' },
    deputy: { role: 'manager', manager: 'manager' },
    sam: { manager: 'deputy' },
    tess: {},
  });
  const { organiser, manager, deputy, sam } = team;
  const members = Object.values(team);
  const scopes = [
    [organiser, members],
    [manager, [manager, deputy, sam]],
    [deputy, [deputy, sam]],
  ];
  const events = [
    await organiser.createEvent({ cost_cents: 70_000 }),
    await organiser.createEvent({ cost_cents: 300, currency: 'JPY' }),
  ];

  const day = fc.integer({ min: 5, max: 9 }).map((date) => `2026-03-0${date}`);
  const capture = fc.record({
    owner: fc.nat(members.length - 1),
    assignee_id: fc.constantFrom(null, ...members.map(({ id }) => id)),
    fate: fc.constantFrom('kept', 'kept', 'deleted', 'merged', 'converted'),
    values: fc.record({
      status: fc.constantFrom(...STATUSES),
      phone: fc.constantFrom(null, null, '020 7946 0123'),
      interest: fc.constantFrom(null, 'hot', 'warm', 'cold'),
      event_id: fc.constantFrom(null, ...events.map(({ id }) => id)),
      deal_value_cents: fc.nat(),
      deal_currency: fc.constantFrom(null, null, 'USD'),
      next_follow_up: fc.option(day),
      created_at: fc
        .nat(24 * 4 * 7)
        .map((quarters) => new Date(Date.UTC(2026, 2, 4, 0, 15 * quarters))),
    }),
  });
  const query = fc.record({ days: fc.tuple(day, day), today: day, tz: fc.constantFrom(...ZONES) });

  // The rows pile up over the runs, so a failure is reported as found and not shrunk.
  let previous = await organiser.create();
  const property = fc.asyncProperty(
    fc.array(capture, { minLength: 3, maxLength: 6 }),
    query,
    async (captures, { days, ...rest }) => {
      for (const { owner, assignee_id, fate, values } of captures) {
        const lead = await members[owner].create(values);
        const { id } = lead;
        await organiser.update(lead, { assignee_id });
        if (fate === 'deleted') await organiser.remove(lead);
        if (fate === 'merged') await organiser.merge(lead, previous);
        if (fate === 'converted') {
          await organiser.store(
            item('people', 'convert', { id, contact_id: randomUUID(), deal_value_cents: 5 }),
          );
        }
        if (fate === 'kept') previous = lead;
      }
      const [from, to] = [...days].sort();
      const leads = (await organiser.people()).filter(({ kind }) => kind === 'lead');
      for (const [reader, scope] of scopes) {
        const seen = leads.filter((lead) =>
          scope.some(({ id }) => id === lead.owner_id || id === lead.assignee_id),
        );
        await checkPipeline(reader, seen, { from, to, ...rest });
        for (const event of events) await checkEvent(reader, seen, event);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 20, endOnFailure: true });
});
