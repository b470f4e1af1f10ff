import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { UNSYNCED_COLUMNS } from '../../server/src/db/queries/columns.js';
import { readTables } from '../support/serverRows.js';
import { isMember } from './healing.js';
import { numbersIn, typedIn } from './ledger.js';
import { visibleTo } from './oracle.js';

const TABLES = ['members', 'events', 'people', 'follow_ups', 'timeline_entries', 'images'];

const readServer = ({ server, team }) => readTables(server, team.organisation.id, TABLES);
const isLive = ({ deleted_at }) => !deleted_at;

function byId(rows) {
  const shown = (row) => Object.entries(row).filter(([name]) => !UNSYNCED_COLUMNS.includes(name));
  return Object.fromEntries(rows.map((row) => [row.id, Object.fromEntries(shown(row))]));
}

/** At any moment: a capture that has not been sent is on its phone. */
export async function checkUnsentCapturesShow({ name, disk }, { arrivals }) {
  const missing = await disk.all(
    `SELECT id, label FROM outbox WHERE table_name = 'people' AND op = 'insert'
       AND state IN ('queued', 'failed', 'refused')
       AND json_extract(payload, '$.id') NOT IN (SELECT id FROM people)`,
  );
  // After a restore, phones also queue the captures of records that have long left them.
  const neverSent = missing.filter(({ id }) => !arrivals.hasArrived(id));
  assert.deepEqual(neverSent, [], `an unsent capture is missing from ${name}'s phone`);
}

async function itemsInMore(phones) {
  const items = [];
  for (const { device } of phones) items.push(...Object.values(await device.outbox.list()).flat());
  return items;
}

/** Everything that users saved is on the server once, or stands in More, or was discarded there. */
export async function checkNothingLostOrDoubled(world) {
  const { ledger, phones, appliedLate, wasRestored } = world;
  const rows = await readServer(world);
  const inMore = await itemsInMore(phones);
  const unsent = [...inMore, ...ledger.discarded];
  const inserts = (items, id) =>
    items.some(({ op, payload }) => op === 'insert' && payload?.id === id);
  // A removed member's phone may never get the answer that it lacks.
  const answered = await itemsInMore(phones.filter((phone) => isMember(world, phone)));
  const refused = answered.filter(({ state }) => state !== 'queued');

  function checkOnce(what, id, copies, { mayBeLost = false } = {}) {
    assert.ok(copies.length <= 1, `${what} is on the server ${copies.length} times`);
    assert.ok(copies.length === 1 || inserts(unsent, id) || mayBeLost, `${what} was lost`);
    // A request that the phone had given up on may succeed after its retry was refused.
    const isDoubled = copies.length === 1 && inserts(refused, id) && !appliedLate.has(id);
    assert.ok(!isDoubled, `${what} was applied, and yet stands in More as not sent`);
  }

  const capturedIds = ledger.captures.map(({ id }) => id);
  const strangers = rows.people.filter(
    ({ id, kind }) => kind === 'lead' && !capturedIds.includes(id),
  );
  assert.deepEqual(strangers, [], 'the server has a lead that nobody captured');

  for (const { id, card } of ledger.captures) {
    checkOnce(
      `capture ${id}`,
      id,
      rows.people.filter((person) => person.id === id),
    );
    if (!card) continue;
    const copies = rows.images.filter(
      ({ bytes, copied_from }) => !copied_from && card.equals(bytes),
    );
    const isListed = unsent.some(({ table, person_id }) => table === 'images' && person_id === id);
    // A phone keeps no card of a record that has left it, so a restore may lose one.
    checkOnce(`the card of ${id}`, id, copies, { mayBeLost: wasRestored || isListed });
  }
  for (const { id, outcome } of ledger.outcomes) {
    const copies = rows.follow_ups.filter(
      (one) => one.id === id || (one.outcome === outcome && !one.copied_from),
    );
    checkOnce(outcome, id, copies);
  }
  checkValuesRemain(world, rows, inMore);
  world.arrivals.checkLatestStands(rows, ledger.discarded);
}

/** Whatever was typed is on a record, on its timeline, or in front of its author. */
function checkValuesRemain({ ledger }, { people, follow_ups, timeline_entries }, inMore) {
  const found = numbersIn([
    people.filter(({ merged_into }) => !merged_into),
    follow_ups.filter(isLive),
    timeline_entries.filter(({ about_id }) => !about_id),
    inMore.map(typedIn),
  ]);
  const lost = [...ledger.typed]
    .filter(([number, { isSaved, mayBeGone }]) => isSaved && !mayBeGone && !found.has(number))
    .map(([, { value }]) => value);
  assert.deepEqual(lost, [], `values were lost that nobody gave up: ${lost.join(' ')}`);
}

async function checkPhone({ name, member, device, disk }, rows) {
  const docsIn = async (table) =>
    (await disk.all(`SELECT doc FROM ${table}`)).map(({ doc }) => JSON.parse(doc));
  function same(what, ...sides) {
    const [actual, expected] = sides.map(byId);
    const differing = Object.keys({ ...actual, ...expected }).filter(
      (id) => !isDeepStrictEqual(actual[id], expected[id]),
    );
    const [onPhone, onServer] = [actual, expected].map((side) => differing.map((id) => side[id]));
    assert.deepEqual(onPhone, onServer, `${name}'s ${what} differ from the server's`);
  }

  const people = visibleTo(member.id, rows).filter(isLive);
  const isVisible = (id) => people.some((person) => person.id === id);
  const inSight = new Set(visibleTo(member.id, rows).map(({ id }) => id));
  const history = [...rows.follow_ups, ...rows.timeline_entries];
  same('records', await docsIn('people'), people);
  same(
    'timelines',
    await docsIn('history'),
    history.filter(
      ({ person_id, about_id }) => isVisible(person_id) && (!about_id || inSight.has(about_id)),
    ),
  );
  same('events', await docsIn('events'), rows.events.filter(isLive));
  same('members', (await device.team()).members, rows.members);

  const cards = await disk.all('SELECT holder_id FROM images');
  const strays = cards.filter(({ holder_id }) => !isVisible(holder_id));
  assert.deepEqual(strays, [], `${name} keeps the card of a record that has left`);
  const { pending, failed, lastError } = await device.sync.status();
  assert.deepEqual([pending, failed, lastError], [0, 0, null], `${name} has not finished syncing`);
}

/** With empty outboxes, each phone holds exactly what its user may see. */
export async function checkPhonesEqualServer(world, phones) {
  const rows = await readServer(world);
  for (const phone of phones) await checkPhone(phone, rows);
}
