import { createMatchIndex, matchKeys } from '@lead-capture/core';
import { clearFlags, findSharingKeys } from '../db/queries/matches.js';

const withKeys = (person) => ({ keys: matchKeys(person), ...person });
const keysOf = (records) => records.map(({ keys }) => keys);
const isFlagged = (record) => record.possible_duplicate;

/**
 * Raises the flag on new and re-identified records that match any other in the organisation, and
 * clears flags whose cause has gone. Changed records are updated in `rows`, the rest in the
 * database. Gives the holders of the latter.
 */
export async function settleFlags(session, rows) {
  const changed = rows.changes('people');
  const changedIds = new Set(changed.map(({ id }) => id));
  const findUnchanged = async (keySets) =>
    (await findSharingKeys(session, keySets)).filter(({ id }) => !changedIds.has(id));

  const live = changed.filter(({ deleted_at }) => !deleted_at).map(withKeys);
  const toCheck = live.filter(({ id }) => rows.duplicateChecks.has(id));
  const others = live.filter(({ id }) => !rows.duplicateChecks.has(id));

  const formerKeys = changed.flatMap(({ id }) => rows.stored(id) ?? []).map(matchKeys);
  const suspects = [...others, ...(await findUnchanged(formerKeys))].filter(isFlagged);
  const neighbours = await findUnchanged(keysOf([...toCheck, ...suspects]));
  const index = createMatchIndex([...neighbours, ...others]);

  const setFlag = (id, possible_duplicate) =>
    rows.apply({ people: [{ ...rows.people.get(id), possible_duplicate }] });

  // In order, so that of two alike in one batch only the later is flagged.
  for (const record of toCheck) {
    const hasMatch = index.hasMatch(record);
    if (hasMatch !== isFlagged(record)) setFlag(record.id, hasMatch);
    index.add(record);
  }

  const clearedIds = suspects.filter((record) => !index.hasMatch(record)).map(({ id }) => id);
  clearedIds.filter((id) => changedIds.has(id)).forEach((id) => setFlag(id, false));
  return clearFlags(
    session,
    clearedIds.filter((id) => !changedIds.has(id)),
  );
}
