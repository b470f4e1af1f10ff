// Writing people, events and their history, with the columns that lists and checks read.
import {
  captorOf,
  isOpen,
  searchableDigits,
  searchableWords,
  VERSIONED_TABLES,
} from '@lead-capture/core';
import { noteOrphans } from './orphans.js';
import { lookalikeColumns } from './lookalikes.js';
import { searchableTags } from './peopleFilters.js';
import { docsOf, insertRows, list, LIST } from './sql.js';

function personRow({ doc: person, confirmed }) {
  return {
    id: person.id,
    kind: person.deleted_at ? null : person.kind,
    created_at: person.created_at,
    status: person.status,
    interest: person.interest,
    owner_id: person.owner_id,
    captor_id: captorOf(person),
    assignee_id: person.assignee_id,
    event_id: person.event_id,
    due: isOpen(person) ? person.next_follow_up : null,
    flagged: person.possible_duplicate ? 1 : 0,
    newly_assigned: person.newly_assigned && isOpen(person) ? 1 : 0,
    tags: searchableTags(person.tags),
    words: searchableWords(person),
    digits: searchableDigits(person),
    ...lookalikeColumns(person),
    contact_id: person.contact_id,
    merged_into: person.merged_into,
    confirmed,
    doc: JSON.stringify(person),
  };
}

const eventRow = ({ doc, confirmed }) => ({ id: doc.id, confirmed, doc: JSON.stringify(doc) });

/** `versions` are `{doc, confirmed}`. */
export function saveVersions(tx, table, versions) {
  const toRow = table === 'people' ? personRow : eventRow;
  return insertRows(tx, `INSERT OR REPLACE INTO ${table}`, versions, toRow);
}

/** The person or event as the user sees it, unless it is deleted or not here. */
export async function liveRecord(tx, table, id) {
  const [record] = docsOf(await tx.all(`SELECT doc FROM ${table} WHERE id = ?`, [id ?? null]));
  return record?.deleted_at ? undefined : record;
}

export const liveEvents = async (tx) =>
  docsOf(await tx.all('SELECT doc FROM events')).filter(({ deleted_at }) => !deleted_at);

export const saveConfirmed = (tx, table, records) =>
  saveVersions(
    tx,
    table,
    records.map((doc) => ({ doc, confirmed: null })),
  );

const historyRow = (table, isLocal) => (record) => ({
  id: record.id,
  person_id: record.person_id,
  table_name: table,
  is_local: isLocal ? 1 : 0,
  doc: JSON.stringify(record),
});

/** A local row for which `wasStored(id)` holds is laid over that one, which is kept as `confirmed`. */
export async function saveHistory(tx, table, records, { isLocal, wasStored = () => false }) {
  const toRow = historyRow(table, isLocal);
  await insertRows(tx, `INSERT OR ${isLocal ? 'IGNORE' : 'REPLACE'} INTO history`, records, toRow);
  for (const { id, person_id, doc } of records.filter((one) => wasStored(one.id)).map(toRow)) {
    await tx.run(
      `UPDATE history SET confirmed = iif(is_local, confirmed, doc), doc = ?, person_id = ?, is_local = 1
       WHERE id = ?`,
      [doc, person_id, id],
    );
  }
}

/** Leaves these people's history as the server gave it. */
export async function dropLocalHistory(tx, personIds) {
  const isLocal = `is_local AND person_id IN ${LIST}`;
  await tx.run(
    `DELETE FROM history WHERE ${isLocal}
       AND NOT EXISTS (SELECT 1 FROM people WHERE id = json_extract(history.confirmed, '$.person_id'))`,
    [list(personIds)],
  );
  await tx.run(
    `UPDATE history SET doc = confirmed, person_id = json_extract(confirmed, '$.person_id'),
       confirmed = NULL, is_local = 0 WHERE ${isLocal}`,
    [list(personIds)],
  );
}

export async function removeRecords(tx, ids) {
  if (ids.length === 0) return;
  await dropLocalHistory(tx, ids);
  for (const table of VERSIONED_TABLES) {
    await tx.run(`DELETE FROM ${table} WHERE id IN ${LIST}`, [list(ids)]);
  }
  await tx.run(`DELETE FROM history WHERE person_id IN ${LIST}`, [list(ids)]);
  await tx.run(`DELETE FROM images WHERE state IN ('sent', 'cached') AND holder_id IN ${LIST}`, [
    list(ids),
  ]);
  await noteOrphans(tx);
}

export async function removeAllRecords(tx) {
  await tx.exec(
    'DELETE FROM people; DELETE FROM events; DELETE FROM history; DELETE FROM merged_records',
  );
  await noteOrphans(tx);
}
