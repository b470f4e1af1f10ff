// What the user sees is the server's rows with the outbox's actions run over them.
import { attempt, HISTORY_TABLES, Rows, runItem, VERSIONED_TABLES } from '@lead-capture/core';
import { noteOrphans } from './orphans.js';
import { getTeam } from './meta.js';
import { getItems, listItemHeads, OVERLAID } from './outbox.js';
import { dropLocalHistory, saveHistory, saveVersions } from './syncedRows.js';
import { docsOf, list, LIST } from './sql.js';

const VERSION_COLUMNS = 'id, doc, confirmed';

const confirmedOf = (row) => row?.confirmed ?? row?.doc ?? 'null';

/** The stored people in `ids` with the records linked to them, and every event. */
async function loadStored(tx, ids) {
  const people = await tx.all(
    `WITH named AS (SELECT id, contact_id, merged_into FROM people WHERE id IN ${LIST})
     SELECT ${VERSION_COLUMNS} FROM people
     WHERE id IN (SELECT id FROM named UNION SELECT contact_id FROM named UNION SELECT merged_into FROM named)
        OR contact_id IN (SELECT id FROM named)`,
    [list(ids)],
  );
  const events = await tx.all(`SELECT ${VERSION_COLUMNS} FROM events`);
  const history = await tx.all(`SELECT table_name, doc FROM history WHERE person_id IN ${LIST}`, [
    list(ids),
  ]);
  const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
  return { people: byId(people), events: byId(events), history };
}

function toRows(stored, { members }, jsonOf) {
  const recordsOf = (table) =>
    [...stored[table].values()].map((row) => JSON.parse(jsonOf(row))).filter(Boolean);
  const historyIn = (table) =>
    docsOf(stored.history.filter(({ table_name }) => table_name === table));
  return new Rows({
    people: recordsOf('people'),
    events: recordsOf('events'),
    follow_ups: historyIn('follow_ups'),
    timeline_entries: historyIn('timeline_entries'),
    members,
  });
}

/** Of the records in `idsIn(table)`, those that `showsWorkOn` refuses are saved as they were loaded. */
async function saveOverlay(tx, stored, rows, { idsIn, showsWorkOn = () => true }) {
  for (const table of VERSIONED_TABLES) {
    const versionOf = (id) =>
      rows.changedIds[table].has(id) && showsWorkOn(id)
        ? { doc: rows[table].get(id), confirmed: confirmedOf(stored[table].get(id)) }
        : { doc: rows.stored(id, table), confirmed: null };
    const versions = idsIn(table).map(versionOf);
    await saveVersions(tx, table, versions);
  }
  for (const table of HISTORY_TABLES) {
    const history = rows.changes(table).filter(({ person_id }) => showsWorkOn(person_id));
    const wasStored = (id) => rows.stored(id, table);
    await saveHistory(tx, table, history, { isLocal: true, wasStored });
  }
}

/** Runs a new item over what the user sees, and stores the outcome. Throws the action's refusal. */
export async function overlayItem(tx, item, subjects, newId) {
  const team = await getTeam(tx);
  const stored = await loadStored(tx, subjects);
  const rows = toRows(stored, team, ({ doc }) => doc);
  const context = { actor: team.me, organisation: team.organisation, now: item.created_at, newId };
  rows.apply(runItem(rows, item, context));
  await saveOverlay(tx, stored, rows, { idsIn: (table) => [...rows.changedIds[table]] });
  return rows;
}

/** The overlaid items that bear on `ids`, directly or through a shared record, and all their records. */
function connected(items, ids) {
  const itemsOf = new Map();
  for (const item of items) {
    for (const id of item.subjects) {
      if (!itemsOf.has(id)) itemsOf.set(id, []);
      itemsOf.get(id).push(item);
    }
  }
  const recordIds = new Set(ids.filter((id) => itemsOf.has(id)));
  const itemIds = new Set();
  for (const id of recordIds) {
    for (const item of itemsOf.get(id)) {
      itemIds.add(item.id);
      item.subjects.forEach((subject) => recordIds.add(subject));
    }
  }
  return { recordIds, itemIds };
}

/**
 * Rebuilds what the user sees from the server's rows and the outbox. `refreshed` are records whose
 * server row has just changed; `released` have just lost or changed an item. Gives each item's
 * refusal, if it no longer applies.
 */
export async function rebase(tx, { refreshed = [], released = [] }, newId) {
  const overlaid = await listItemHeads(tx, OVERLAID);
  const { recordIds: named, itemIds } = connected(overlaid, [...refreshed, ...released]);
  const recordIds = new Set([...named, ...released]);
  const refusals = new Map();
  if (recordIds.size === 0) return refusals;

  await dropLocalHistory(tx, recordIds);
  const team = await getTeam(tx);
  const stored = await loadStored(tx, recordIds);
  const rows = toRows(stored, team, (row) => (recordIds.has(row.id) ? confirmedOf(row) : row.doc));

  // Rights were checked when the user acted. Until the server rules, their work stays in view.
  const actor = { ...team.me, role: 'organiser' };
  for (const item of await getItems(tx, itemIds)) {
    // A refused change shows in More alone. What a refused item would add stays in view.
    if (item.state === 'refused' && item.op !== 'insert') continue;
    const context = { actor, organisation: team.organisation, now: item.created_at, newId };
    refusals.set(item.id, attempt(() => rows.apply(runItem(rows, item, context))).refusal);
  }

  // An item may now reach a record that no item names. Nothing would clear what it left there.
  const showsWorkOn = (id) => named.has(id);
  const exists = (table, id) => (showsWorkOn(id) ? rows[table].has(id) : rows.stored(id, table));
  const needsWriting = (table, id) =>
    rows.changedIds[table].has(id) || stored[table].get(id)?.confirmed;
  await saveOverlay(tx, stored, rows, {
    idsIn: (table) => [...recordIds].filter((id) => exists(table, id) && needsWriting(table, id)),
    showsWorkOn,
  });
  for (const table of VERSIONED_TABLES) {
    const gone = [...stored[table].keys()].filter((id) => !exists(table, id));
    if (gone.length === 0) continue;
    await tx.run(`DELETE FROM ${table} WHERE id IN ${LIST}`, [list(gone)]);
    await noteOrphans(tx);
  }
  return refusals;
}

export async function confirmedRecord(tx, table, id) {
  const [row] = await tx.all(`SELECT doc, confirmed FROM ${table} WHERE id = ?`, [id]);
  return JSON.parse(confirmedOf(row));
}

export const overlaidRecordIds = async (tx) =>
  (await listItemHeads(tx, OVERLAID)).flatMap(({ subjects }) => subjects);
