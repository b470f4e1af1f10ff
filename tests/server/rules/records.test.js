import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { startTestServer } from '../../support/server.js';
import { statusMoves } from '../../support/statusMoves.js';
import { createPrograms, item, newPerson } from './program.js';

let server, organiser, manager, deputy, staff, outsider;
before(async () => {
  server = await startTestServer();
  ({ organiser, manager, deputy, staff, outsider } = await createPrograms(server, {
    manager: { role: 'manager' },
    deputy: { role: 'manager', manager: 'manager' },
    staff: { manager: 'deputy' },
    outsider: {},
  }));
});
after(() => server.close());

const statuses = (results) => results.map(({ status }) => status);

test('a lead with a first name and a phone is new, owned by its sender and unassigned', async () => {
  const claims = { owner_id: outsider.id, org_id: randomUUID(), phone_norm: '+1', version: 9 };
  const lead = await staff.create({ email: undefined, phone: '020 7946 0123', ...claims });
  assert.deepEqual(
    [lead.status, lead.owner_id, lead.assignee_id, lead.phone, lead.phone_norm, lead.version],
    ['new', staff.id, null, '020 7946 0123', '+442079460123', 1],
  );
  assert.deepEqual(await staff.find(lead), lead);
});

test('each broken rule is a 422 that spares the rest of the batch', async () => {
  const broken = [
    { first_name: ' ' },
    { email: null },
    { email: 'suvi' },
    { phone: '12345' },
    { notes: 'n'.repeat(4001) },
    { kind: 'prospect' },
    { status: 'open' },
    { status: 'won' },
    { status: 'won', deal_value_cents: -1 },
    { status: 'won', deal_value_cents: 10.5 },
    { next_follow_up: '2027-02-30' },
    { kind: 'contact', status: 'new' },
    { kind: 'contact', interest: 'hot' },
    { kind: 'contact', assignee_id: staff.id },
    { kind: 'contact', deal_value_cents: 0 },
  ];
  const results = await organiser.push(...broken.map(newPerson), newPerson());
  assert.deepEqual(statuses(results), [...broken.map(() => 422), 200]);
});

test("an edit cannot change a record's kind or owner, or leave it unreachable", async () => {
  const [lead, contact] = [await staff.create(), await staff.create({ kind: 'contact' })];
  const results = [
    await staff.update(lead, { kind: 'contact' }),
    await staff.update(lead, { owner_id: outsider.id }),
    await staff.update(lead, { status: null }),
    await staff.update(lead, { status: 'won' }),
    await staff.update(lead, { email: '' }),
    await staff.update(contact, { status: 'new' }),
  ];
  assert.deepEqual(statuses(results), Array(6).fill(422));
});

test('the database itself holds the two kinds apart', async () => {
  const [lead, contact] = [await staff.create(), await staff.create({ kind: 'contact' })];
  for (const [{ id }, change] of [
    [lead, 'status = NULL'],
    [lead, "kind = 'contact', status = NULL"],
    [contact, "status = 'new'"],
    [contact, "interest = 'hot'"],
    [contact, 'assignee_id = owner_id'],
    [contact, "deal_value_cents = 1, deal_currency = 'EUR'"],
  ]) {
    const write = (session) => session.system(`UPDATE people SET ${change} WHERE id = $1`, [id]);
    await assert.rejects(server.db.asSystem(write), { code: '23514' }, change);
  }
});

test('a pulled record can be sent back whole, as an edit or as a new record', async () => {
  for (const values of [{ kind: 'contact' }, { status: 'won', deal_value_cents: 2 ** 40 }]) {
    const pulled = await staff.find(await staff.create({ ...values, tags: ['VIP'] }));
    const email = `${randomUUID()}@holm.example`;
    const { record } = await staff.update(pulled, { ...pulled, email, email_norm: email });
    assert.deepEqual(record, {
      ...pulled,
      email,
      email_norm: email,
      version: 2,
      updated_at: record.updated_at,
      field_times: { email: record.updated_at },
    });

    const copy = await staff.create({ ...pulled, id: randomUUID() });
    assert.deepEqual(copy, { ...pulled, id: copy.id, updated_at: copy.updated_at });
  }
  const event = await organiser.createEvent();
  const changes = { ...event, venue: 'Hall 4' };
  const edited = await organiser.store(
    item('events', 'update', { id: event.id, version: 1, changes }),
  );
  assert.deepEqual([edited.venue, edited.member_ids], ['Hall 4', [organiser.id]]);
});

test('the server allows each role exactly its status moves', async () => {
  for (const [role, program] of Object.entries({ staff, manager, organiser })) {
    for (const { name, from, to, isAllowed } of statusMoves(role)) {
      const { status, record } = await program.update(await staff.create(from), to);
      assert.deepEqual(
        [status, record?.status],
        isAllowed ? [200, to.status] : [422, undefined],
        name,
      );
    }
  }
});

test('a manager assigns within their reporting line, and staff do not assign', async () => {
  for (const [by, to, expected] of [
    [staff, staff, 422],
    [deputy, manager, 422],
    [manager, outsider, 422],
    [organiser, { id: randomUUID() }, 422],
    [manager, manager, 200],
    [manager, staff, 200],
    [organiser, outsider, 200],
  ]) {
    const changes = { assignee_id: to.id };
    const results = [
      await by.update(await staff.create(), changes),
      await by.send(newPerson(changes)),
    ];
    assert.deepEqual(statuses(results), [expected, expected]);
  }
  const assigned = await manager.create({ assignee_id: staff.id });
  assert.equal((await staff.update(assigned, { assignee_id: null })).status, 422);
});

test('a removed assignee leaves leads unassigned, those captured meanwhile too', async () => {
  const team = await createPrograms(server, {
    boss: { role: 'manager' },
    sam: { manager: 'boss' },
  });
  const values = { assignee_id: team.sam.id };
  const lead = await team.organiser.create(values);
  await team.organiser.call('DELETE', `/members/${team.sam.id}`);
  assert.equal((await team.boss.find(lead)).assignee_id, null);
  assert.equal((await team.boss.create(values)).assignee_id, null);
  assert.equal((await team.boss.update(await team.boss.find(lead), values)).status, 422);
  assert.deepEqual((await team.boss.get('/reports/pipeline')).by_assignee, [
    { assignee_id: null, count: 2 },
  ]);
});

test('follow-ups set the status and next date, and the app writes its own entries', async () => {
  const lead = await staff.create();
  await manager.update(lead, { assignee_id: staff.id });
  assert.equal((await staff.find(lead)).status, 'new');

  await staff.followUp(lead, { done_at: '2026-05-02T09:00:00+12:00', next_date: '2026-05-20' });
  await staff.followUp(lead, { done_at: '2026-05-01T09:00:00Z', next_date: '2026-05-03' });
  const contacted = await staff.find(lead);
  assert.deepEqual([contacted.status, contacted.next_follow_up], ['contacted', '2026-05-20']);

  await staff.update(contacted, { status: 'lost' });
  await staff.followUp(lead);
  assert.equal((await staff.find(lead)).status, 'lost');
  const { timeline_entries } = (await staff.get('/sync')).changes;
  const entries = timeline_entries.filter(({ person_id }) => person_id === lead.id);
  assert.deepEqual(
    entries.map(({ type }) => type),
    ['assignment', 'status'],
  );
});

test("created_at is the time of capture, in order, and never past the server's clock", async () => {
  const past = await staff.create({ created_at: '2026-03-01T10:00:00+01:00' });
  assert.equal(past.created_at, '2026-03-01T09:00:00.000Z');

  const claims = ['2099-01-01T00:00:00Z', undefined, '2099-01-01T00:00:01Z', undefined];
  const results = await staff.push(...claims.map((created_at) => newPerson({ created_at })));
  const times = results.map(({ record }) => record.created_at);
  assert.deepEqual(times, [...new Set(times)].sort());
  assert.ok(times[3] <= new Date().toISOString());
});

test('only an organiser changes events, and deleting one leaves its leads untagged', async () => {
  const event = await organiser.createEvent();
  const lead = await staff.create({ event_id: event.id });
  const deletion = () => item('events', 'delete', { id: event.id });
  assert.equal((await manager.send(deletion())).status, 422);
  assert.equal((await staff.find(lead)).event_id, event.id);

  await organiser.store(deletion());
  assert.equal((await staff.find(lead)).event_id, null);
  assert.equal((await staff.create({ event_id: event.id })).event_id, null);
});

test('two merges of one pair end with the older record, which takes late work', async () => {
  const newer = await staff.create({ tags: ['b'], company: 'Tarn' });
  const older = await outsider.create({ tags: ['a'], created_at: '2026-01-01T00:00:00Z' });
  await staff.followUp(newer, { outcome: 'Before' });
  assert.equal((await staff.merge(newer, older)).status, 403);

  const answers = await Promise.all([organiser.merge(newer, older), organiser.merge(older, newer)]);
  assert.deepEqual(
    answers.map(({ body }) => body.record.id),
    [older.id, older.id],
  );
  const late = [
    await staff.followUp(newer, { outcome: 'After' }),
    await staff.update(newer, { job_title: 'Buyer' }),
  ];
  assert.deepEqual(
    late.map(({ status, record }) => [status, record]),
    [
      [200, undefined],
      [200, undefined],
    ],
  );

  const kept = await outsider.find(older);
  assert.deepEqual([kept.tags, kept.company, kept.job_title], [['a', 'b'], 'Tarn', null]);
  const { follow_ups, timeline_entries } = (await outsider.get('/sync', { 'X-Protocol': 2 }))
    .changes;
  assert.deepEqual(timeline_entries.at(-1).detail, { values: { job_title: 'Buyer' } });
  assert.deepEqual(follow_ups.map(({ outcome }) => outcome).sort(), ['After', 'Before']);
  assert.equal(await organiser.find(newer), undefined);
});

test('a refused merge changes nothing', async () => {
  const pair = [await staff.create({ status: 'lost' }), await staff.create({ company: 'Holm' })];
  assert.equal((await staff.merge(...pair)).status, 422);
  assert.deepEqual([await staff.find(pair[0]), await staff.find(pair[1])], pair);
});
