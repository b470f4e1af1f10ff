// Every route, called by every kind of caller.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { apiRoutes } from '../../server/src/routes/index.js';
import { createTeam, PASSWORD, signUp, startTestServer } from '../support/server.js';
import { anonymous, call, imageForm, newEvent, newLead, ok, save, upload } from './calls.js';

const CALLERS = [
  'signedOut',
  'removed',
  'newcomer',
  'outsider',
  'staff',
  'owner',
  'manager',
  'organiser',
];
const OPEN_ROUTES = ['GET /health', 'POST /auth/signup', 'POST /auth/signin', 'POST /auth/reset'];

// The records are the owner's, who reports to the manager. The outsider runs another organisation.
// The newcomer was removed and has signed in again. Routes that end a session come last.
// prettier-ignore
const EXPECTED = {
  //                                 out  removed new  outsider staff owner manager organiser
  'GET /account':                   [401, 401,    200, 200,     200,  200,  200,    200],
  'PATCH /account':                 [401, 401,    200, 200,     200,  200,  200,    200],
  'POST /account/password':         [401, 401,    204, 204,     204,  204,  204,    204],
  'PUT /account/phones/:id':        [401, 401,    403, 204,     204,  204,  204,    204],
  'PATCH /orgs/current':            [401, 401,    403, 200,     403,  403,  403,    200],
  'POST /orgs/current/invite-code': [401, 401,    403, 200,     403,  403,  403,    200],
  'GET /members':                   [401, 401,    403, 200,     200,  200,  200,    200],
  'PATCH /members/:id':             [401, 401,    403, 404,     403,  403,  403,    200],
  'POST /members/:id/reset-code':   [401, 401,    403, 404,     403,  403,  403,    200],
  'DELETE /members/:id':            [401, 401,    403, 404,     403,  403,  403,    204],
  'GET /sync':                      [401, 401,    403, 200,     200,  200,  200,    200],
  'GET /sync/receipts':             [401, 401,    403, 200,     200,  200,  200,    200],
  'POST /sync/push':                [401, 401,    403, 200,     200,  200,  200,    200],
  'GET /people/deleted':            [401, 401,    403, 200,     200,  200,  200,    200],
  'POST /images':                   [401, 401,    403, 403,     403,  200,  200,    200],
  'GET /images/:id':                [401, 401,    403, 403,     403,  200,  200,    200],
  'POST /people/:id/merge':         [401, 401,    403, 403,     403,  200,  200,    200],
  'GET /reports/pipeline':          [401, 401,    403, 200,     403,  403,  200,    200],
  'GET /reports/events/:id':        [401, 401,    403, 404,     403,  403,  200,    200],
  'POST /orgs/join':                [401, 401,    422, 422,     422,  422,  422,    422],
  'POST /orgs':                     [401, 401,    200, 422,     422,  422,  422,    422],
  'POST /auth/signout':             [401, 401,    204, 204,     204,  204,  204,    204],
  'DELETE /account':                [401, 401,    204, 204,     204,  204,  204,    204],
};

let server, callers, ids, bodies, secrets;
after(() => server.close());

async function signInAgain(account) {
  const credentials = { email: account.email, password: PASSWORD };
  return { ...account, ...(await ok(anonymous(server), 'POST /auth/signin', credentials)) };
}

before(async () => {
  server = await startTestServer();
  const roster = { manager: { role: 'manager' }, owner: { manager: 'manager' }, staff: {} };
  const { target, ...team } = await createTeam(server, { ...roster, removed: {}, target: {} });
  const [lead, twin] = await save(team.owner, newLead(), newLead());
  const [event] = await save(team.organiser, newEvent());
  const image = await upload(team.owner, lead.id);
  await ok(team.organiser, `DELETE /members/${team.removed.member.id}`);

  callers = {
    ...team,
    signedOut: anonymous(server),
    newcomer: await signInAgain(team.removed),
    outsider: (await createTeam(server)).organiser,
  };
  ids = {
    account: lead.id,
    members: target.member.id,
    people: lead.id,
    images: image.split('/').pop(),
    reports: event.id,
  };
  bodies = {
    'PATCH /account': { display_name: 'Renamed' },
    'POST /account/password': { current_password: PASSWORD, password: PASSWORD },
    'PUT /account/phones/:id': { drafts: 1, unsent: 0 },
    'PATCH /orgs/current': { name: 'Renamed' },
    'PATCH /members/:id': { role: 'manager' },
    'POST /sync/push': { items: [] },
    'POST /images': imageForm(lead.id),
    'POST /people/:id/merge': { other_id: twin.id },
    'POST /orgs/join': { invite_code: team.organiser.organisation.invite_code },
    'POST /orgs': { name: 'Another', country: 'GB', currency: 'GBP' },
  };
  secrets = { outsider: [lead.email, team.owner.email, event.name], staff: [lead.email] };
});

test('the table lists every route', () => {
  const routes = apiRoutes(server.db, {})
    .stack.filter(({ route }) => route)
    .map(({ route }) => `${Object.keys(route.methods)[0].toUpperCase()} ${route.path}`);
  assert.deepEqual(routes.sort(), [...OPEN_ROUTES, ...Object.keys(EXPECTED)].sort());
});

for (const [route, expected] of Object.entries(EXPECTED)) {
  test(route, async () => {
    const address = route.replace(':id', ids[route.split('/')[1]]);
    const statuses = [];
    for (const name of CALLERS) {
      const { status, body } = await call(callers[name], address, bodies[route]);
      statuses.push(status);
      for (const secret of secrets[name] ?? []) assert.ok(!JSON.stringify(body).includes(secret));
      if (route === 'POST /auth/signout' && status === 204) {
        assert.equal((await call(callers[name], 'GET /account')).status, 401);
        callers[name] = await signInAgain(callers[name]);
      }
    }
    assert.deepEqual(statuses, expected);
  });
}

test('a token counts only in the Authorization header', async () => {
  const { token } = await signUp(server, 'Sample');
  const { status } = await call(anonymous(server), `GET /account?token=${token}`, undefined, {
    Cookie: `token=${token}`,
  });
  assert.equal(status, 401);
});
