import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createTeam } from '../../support/server.js';

export const item = (table, op, payload) => ({ id: randomUUID(), table, op, payload });

/** An insert with the least that a person needs, and an address that matches nobody. */
export function newPerson(values) {
  const id = randomUUID();
  const least = { id, kind: 'lead', first_name: 'Suvi', email: `${id}@tarn.example` };
  return item('people', 'insert', { ...least, ...values });
}

/** A member as an outside program would act for them: plain HTTP, with none of the app's code. */
function programFor({ serverUrl, token, member }) {
  async function call(method, path, body, headers) {
    const response = await fetch(serverUrl + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text && JSON.parse(text) };
  }
  const get = async (path, headers) => (await call('GET', path, undefined, headers)).body;
  const push = async (...items) => (await call('POST', '/sync/push', { items })).body.results;
  const send = async (one) => (await push(one))[0];
  async function store(one) {
    const { status, error, record } = await send(one);
    assert.equal(status, 200, error?.message);
    return record;
  }
  const people = async () => (await get('/sync')).changes.people;

  return {
    id: member.id,
    call,
    get,
    push,
    send,
    store,
    people,
    find: async ({ id }) => (await people()).find((person) => person.id === id),
    create: (values) => store(newPerson(values)),
    update: ({ id, version }, changes) => send(item('people', 'update', { id, version, changes })),
    remove: ({ id }) => store(item('people', 'delete', { id })),
    merge: ({ id }, other) => call('POST', `/people/${id}/merge`, { other_id: other.id }),
    createEvent(values) {
      const fair = {
        id: randomUUID(),
        name: 'Fair',
        start_date: '2026-03-01',
        end_date: '2026-03-03',
      };
      return store(item('events', 'insert', { ...fair, ...values }));
    },
    followUp(person, values) {
      const call = { id: randomUUID(), person_id: person.id, type: 'call', outcome: 'Spoke' };
      return send(item('follow_ups', 'insert', { ...call, ...values }));
    },
  };
}

/** The programs of a new team, by name. `roster` is as for `createTeam`. */
export async function createPrograms(server, roster) {
  const team = Object.entries(await createTeam(server, roster));
  return Object.fromEntries(team.map(([name, account]) => [name, programFor(account)]));
}
