// The server as an outside program calls it: plain HTTP, with none of the device's code.
import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io } from 'socket.io-client';

/** `caller` is `{serverUrl, token?}`. Gives `{status, headers, body}`, with JSON parsed. */
export async function call({ serverUrl, token }, route, body, headers = {}) {
  const [method, path] = route.split(' ');
  const isRaw = typeof body === 'string' || Buffer.isBuffer(body) || body instanceof FormData;
  const response = await fetch(serverUrl + path, {
    method,
    body: isRaw ? body : JSON.stringify(body),
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body !== undefined &&
        !(body instanceof FormData) && { 'Content-Type': 'application/json' }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(bytes) : bytes,
  };
}

/** The body of a call that must succeed. */
export async function ok(...request) {
  const { status, body } = await call(...request);
  assert.ok(status < 300, `${request[1]} gave ${status} ${JSON.stringify(body)}`);
  return body;
}

/** `[status, code]` of a call that is refused. */
export async function refusal(...request) {
  const { status, body } = await call(...request);
  return [status, body.error?.code];
}

export const anonymous = (server) => ({ serverUrl: server.url });

export const item = (table, op, payload) => ({ id: randomUUID(), table, op, payload });

export function newLead(values) {
  const id = randomUUID();
  const lead = { id, kind: 'lead', first_name: 'Noor', email: `${id}@visitor.example` };
  return item('people', 'insert', { ...lead, ...values });
}

export const newFollowUp = (person_id) =>
  item('follow_ups', 'insert', { id: randomUUID(), person_id, type: 'call', outcome: 'Keen' });

export function newEvent(values) {
  const days = { start_date: '2027-03-01', end_date: '2027-03-03' };
  return item('events', 'insert', { id: randomUUID(), name: 'Spring Fair', ...days, ...values });
}

export const edit = ({ id, version }, changes) =>
  item('people', 'update', { id, version, changes });

export const push = async (caller, items) =>
  (await ok(caller, 'POST /sync/push', { items })).results;

/** Pushes items that must all be accepted, and gives their records. */
export async function save(caller, ...items) {
  const results = await push(caller, items);
  for (const { status, error } of results) assert.equal(status, 200, error?.message);
  return results.map(({ record }) => record);
}

/** Every person that the caller may see. */
export async function people(caller) {
  const found = [];
  for (let page = { more: true, cursor: '' }; page.more;) {
    page = await ok(caller, `GET /sync?since=${page.cursor}`);
    found.push(...page.changes.people);
  }
  return found;
}

export const idsOf = (records) => records.map(({ id }) => id).sort();

export const jpeg = (size = 200) =>
  Buffer.concat([Buffer.from('ffd8ff', 'hex'), randomBytes(size - 3)]);

export function imageForm(personId, bytes = jpeg(), type = 'image/jpeg') {
  const form = new FormData();
  form.set('person_id', personId);
  form.set('image', new Blob([bytes], { type }), 'card.jpg');
  return form;
}

export const upload = async (caller, personId, bytes) =>
  (await ok(caller, 'POST /images', imageForm(personId, bytes))).card_image_path;

/** A live connection that ends with the test. Rejects when the server refuses it. */
export async function openSocket(t, { serverUrl, token }, options) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  t.after(() => socket.close());
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));
  return socket;
}

export const nextEvent = (socket, name) =>
  once(socket, name, { signal: AbortSignal.timeout(60_000) });

export const sql = (server, text, params) =>
  server.db.asSystem((session) => session.system(text, params));
