// What a merge, or its undo, leaves to do on a phone besides the rows that it changes.
import { fullName, LIMITS } from '@lead-capture/core';
import { getTeam } from './meta.js';
import { docsOf, idsOf, insertRows, list, LIST } from './sql.js';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Remembers where the `merged` records of a page went. Must run while they are still here. */
async function noteMerged(tx, merged, now) {
  const { me } = await getTeam(tx);
  const keptIds = new Map(merged.map(({ id, kept_id }) => [id, kept_id]));
  const rows = await tx.all(`SELECT doc FROM people WHERE id IN ${LIST}`, [list(keptIds.keys())]);
  await insertRows(tx, 'INSERT OR REPLACE INTO merged_records', docsOf(rows), (person) => ({
    id: person.id,
    kept_id: keptIds.get(person.id),
    name: fullName(person),
    is_news: Number(
      !keptIds.get(person.id) && [person.owner_id, person.assignee_id].includes(me.id),
    ),
    heard_at: now,
  }));
  const longAgo = new Date(Date.parse(now) - LIMITS.purgeDays * DAY_MS).toISOString();
  await tx.run('DELETE FROM merged_records WHERE heard_at < ?', [longAgo]);
}

const forgetMerged = (tx, ids) =>
  tx.run(`DELETE FROM merged_records WHERE id IN ${LIST}`, [list(ids)]);

/** `{id, kept_id, name}` if a merge took this record off the phone. */
export async function mergedRecord(tx, id) {
  const [row] = await tx.all('SELECT id, kept_id, name FROM merged_records WHERE id = ?', [id]);
  return row;
}

/** The user's own records that were merged out of their sight, until they have read so. */
export const mergeNews = (tx) =>
  tx.all('SELECT id, name FROM merged_records WHERE is_news ORDER BY heard_at');

export const markNewsRead = (tx, ids) =>
  tx.run(`UPDATE merged_records SET is_news = 0 WHERE id IN ${LIST}`, [list(ids)]);

/** After an undo, the pictures that these records held for another are no longer theirs. */
export async function releasePictures(tx, keptIds) {
  await tx.run(`DELETE FROM images WHERE state = 'cached' AND holder_id IN ${LIST}`, [
    list(keptIds),
  ]);
  await tx.run(
    `UPDATE images SET holder_id = person_id
     WHERE holder_id IN ${LIST} AND person_id IN (SELECT id FROM people WHERE merged_into IS NULL)`,
    [list(keptIds)],
  );
}

/** What a page of a pull says about merges and undone ones, before its removals are made. */
export async function applyMerges(tx, { changes, removed, merged }, now) {
  if (merged) await noteMerged(tx, merged, now);
  if (removed.history) {
    await tx.run(`DELETE FROM history WHERE id IN ${LIST}`, [list(removed.history)]);
  }
  if (changes.people.length > 0) await forgetMerged(tx, idsOf(changes.people));
  const undone = changes.timeline_entries.filter(({ type }) => type === 'unmerge');
  if (undone.length > 0)
    await releasePictures(
      tx,
      undone.map(({ person_id }) => person_id),
    );
}
