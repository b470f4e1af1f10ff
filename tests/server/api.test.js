import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createTeam, PASSWORD, startTestServer } from '../support/server.js';
import {
  anonymous,
  call,
  edit,
  imageForm,
  item,
  jpeg,
  newEvent,
  newFollowUp,
  newLead,
  nextEvent,
  ok,
  openSocket,
  push,
  refusal,
  save,
  upload,
} from './calls.js';

const PERSON_FIELDS = `id org_id kind first_name last_name company job_title email email_norm phone
  phone_norm website notes tags event_id interest status deal_value_cents owner_id assignee_id
  next_follow_up source card_image_path merged_into converted_from created_at updated_at deleted_at
  version possible_duplicate`;

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

function assertHas(record, names) {
  assert.deepEqual(
    names.split(/\s+/).filter((name) => !(name in record)),
    [],
  );
}

test('sign up, create, join and sign in answer with the member and the organisation', async () => {
  const register = async (email) => {
    const form = { email, password: PASSWORD, display_name: 'Sample' };
    const { token, member } = await ok(anonymous(server), 'POST /auth/signup', form);
    assert.equal(member.org_id, null);
    return { ...anonymous(server), token };
  };
  const founder = await register('founder@team.example');
  const created = await ok(founder, 'POST /orgs', {
    name: 'Sample',
    country: 'de',
    currency: 'eur',
  });
  assertHas(created.organisation, 'id name invite_code created_at country currency');
  assertHas(created.member, 'id org_id display_name email role manager_id active created_at');
  assert.equal(created.member.role, 'organiser');

  const colleague = await register('colleague@team.example');
  const { invite_code } = created.organisation;
  const joined = await ok(colleague, 'POST /orgs/join', { invite_code });
  assert.deepEqual(
    [joined.organisation.id, joined.member.role],
    [created.organisation.id, 'staff'],
  );
  assert.equal((await ok(colleague, 'GET /sync')).changes.members.length, 2);

  const { member } = await ok(founder, `PATCH /members/${joined.member.id}`, { role: 'manager' });
  assert.deepEqual(member, { ...joined.member, role: 'manager' });
  const credentials = { email: member.email, password: PASSWORD };
  assert.deepEqual((await ok(anonymous(server), 'POST /auth/signin', credentials)).member, member);
});

test('an error has a code, a message and its fields', async () => {
  const { status, body } = await call(anonymous(server), 'POST /auth/signup', { email: 'nobody' });
  assert.equal(status, 422);
  assertHas(body.error, 'code message');
  assert.deepEqual(Object.keys(body.error.fields).sort(), ['display_name', 'email', 'password']);
  assert.deepEqual(await refusal(anonymous(server), 'GET /nowhere'), [404, 'not_found']);
});

test('a push answers each item in order, and a repeat is harmless', async () => {
  const { sam, tess } = await createTeam(server, { sam: {}, tess: {} });
  const [hidden] = await save(tess, newLead());
  const insert = newLead({ phone: '020 7946 0123' });
  const [lead] = await save(sam, insert);
  assertHas(lead, PERSON_FIELDS);
  assert.deepEqual(
    [lead.status, lead.owner_id, lead.assignee_id, lead.phone_norm, lead.possible_duplicate],
    ['new', sam.member.id, null, '+442079460123', false],
  );

  const items = [
    insert,
    edit(lead, { company: 'Brightkeel' }),
    edit(lead, { company: 'Stale' }),
    edit(hidden, { company: 'Not mine' }),
    newLead({ first_name: '' }),
    newEvent(),
  ];
  const results = await push(sam, items);
  assert.deepEqual(
    results.map(({ id, status }) => [id, status]),
    [200, 200, 409, 403, 422, 422].map((status, index) => [items[index].id, status]),
  );
  assert.deepEqual([results[2].record.company, results[2].record.version], ['Brightkeel', 2]);
  assert.equal(results[3].record, undefined);
  assert.deepEqual(Object.keys(results[4].error.fields), ['first_name']);
});

test('a pull gives what was pushed, then only changes and removals', async () => {
  const { organiser } = await createTeam(server);
  const [event, lead] = await save(organiser, newEvent({ cost_cents: 500 }), newLead());
  const [followUp] = await save(organiser, newFollowUp(lead.id));
  const [current] = await save(organiser, edit({ ...lead, version: 2 }, { event_id: event.id }));

  const first = await ok(organiser, 'GET /sync');
  assert.deepEqual([first.more, first.reset, first.removed.people], [false, undefined, []]);
  assert.deepEqual(first.changes.people, [current]);
  assert.deepEqual(first.changes.follow_ups, [followUp]);
  assert.deepEqual(first.changes.events, [event]);
  assert.deepEqual(first.changes.members, [organiser.member]);
  assertHas(followUp, 'id person_id org_id author_id type outcome done_at next_date created_at');
  assertHas(event, 'id org_id name venue start_date end_date cost_cents currency created_by');

  await save(organiser, item('people', 'delete', { id: lead.id }));
  const second = await ok(organiser, `GET /sync?since=${first.cursor}`);
  assert.deepEqual([second.changes.people, second.removed.people], [[], [lead.id]]);
  assert.equal((await ok(organiser, 'GET /sync?since=nonsense')).reset, true);
});

test('a merge answers with the kept record', async () => {
  const { organiser } = await createTeam(server);
  const email = 'twice@visitor.example';
  const [older, newer] = await save(
    organiser,
    newLead({ email, tags: ['a'], created_at: '2026-01-01T10:00:00Z' }),
    newLead({ email, tags: ['b'] }),
  );
  assert.equal(newer.possible_duplicate, true);
  const { record } = await ok(organiser, `POST /people/${newer.id}/merge`, { other_id: older.id });
  assert.deepEqual([record.id, record.tags], [older.id, ['a', 'b']]);
  const unknown = { other_id: randomUUID() };
  assert.equal((await call(organiser, `POST /people/${older.id}/merge`, unknown)).status, 403);
});

test('reports give their figures', async () => {
  const { organiser } = await createTeam(server);
  const [fair, free] = await save(organiser, newEvent({ cost_cents: 100_000 }), newEvent());
  await save(
    organiser,
    newLead({ event_id: fair.id, interest: 'hot', status: 'won', deal_value_cents: 300_000 }),
    newLead({ event_id: fair.id, next_follow_up: '2027-03-01' }),
  );
  assert.deepEqual(await ok(organiser, 'GET /reports/pipeline?today=2027-03-02&from=&to=&tz='), {
    by_status: { new: 1, contacted: 0, qualified: 0, won: 1, lost: 0 },
    by_assignee: [{ assignee_id: null, count: 2 }],
    overdue: 1,
    possible_duplicates: 0,
    won: [{ currency: 'EUR', cents: 300_000 }],
  });
  const report = await ok(organiser, `GET /reports/events/${fair.id}`);
  assert.deepEqual(
    [report.leads, report.interest, report.won_count, report.won_cents, report.roi_percent],
    [2, { hot: 1, warm: 0, cold: 0 }, 1, 300_000, 200],
  );
  assert.equal((await ok(organiser, `GET /reports/events/${free.id}`)).roi_percent, null);
});

test('an image is served only as an image, and only while its record is in sight', async () => {
  const { organiser, sam } = await createTeam(server, { sam: {} });
  const [lead] = await save(organiser, newLead({ assignee_id: sam.member.id }));
  const bytes = Buffer.concat([jpeg(), Buffer.from('<script>alert(1)</script>')]);
  const { card_image_path } = await ok(sam, 'POST /images', imageForm(lead.id, bytes, 'text/html'));
  assert.equal(await upload(sam, lead.id, bytes), card_image_path);

  const { headers, body } = await call(sam, `GET ${card_image_path}`);
  assert.deepEqual(body, bytes);
  assert.deepEqual(
    ['Content-Type', 'X-Content-Type-Options', 'Cache-Control'].map((name) => headers.get(name)),
    ['image/jpeg', 'nosniff', 'no-store'],
  );
  const drawing = imageForm(lead.id, '<svg onload="alert(1)"/>');
  assert.deepEqual(await refusal(sam, 'POST /images', drawing), [415, 'not_an_image']);

  await save(organiser, edit(lead, { assignee_id: null }));
  assert.deepEqual(await refusal(sam, `GET ${card_image_path}`), [403, 'no_access']);
  await save(organiser, item('people', 'delete', { id: lead.id }));
  assert.deepEqual(await refusal(organiser, `GET ${card_image_path}`), [403, 'no_access']);
});

test('the socket needs a session, and says "changed" with no data', async (t) => {
  const { organiser, sam } = await createTeam(server, { sam: {} });
  await assert.rejects(openSocket(t, { ...sam, token: 'wrong' }), { message: 'signed_out' });
  const changed = nextEvent(await openSocket(t, organiser), 'changed');
  await save(sam, newLead());
  assert.deepEqual(await changed, []);
});
