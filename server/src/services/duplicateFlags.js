import {
  changesIdentity,
  createDuplicateIndex,
  PAIRING_FIELDS,
  sameValue,
} from '@lead-capture/core';
import { clearFlags, findSharingKeys, saveKeys } from '../db/queries/matches.js';

const isFlagged = (record) => record.possible_duplicate;

const mayEndMatch = (before, after) =>
  before.deleted_at !== after.deleted_at ||
  changesIdentity(before, after) ||
  PAIRING_FIELDS.some((name) => !sameValue(before[name], after[name]));

function keyChanges(revisions, keysOf) {
  const onlyOn = (person, other) =>
    (person ? keysOf(person) : [])
      .filter((key) => !other || !keysOf(other).includes(key))
      .map((key) => [key, person.id]);
  return {
    added: revisions.flatMap(({ before, after }) => onlyOn(after, before)),
    removed: revisions.flatMap(({ before, after }) => onlyOn(before, after)),
  };
}

/**
 * Raises the flag on new and re-identified records that may be any other in the organisation, and
 * clears flags whose cause has gone. Changed records are updated in `rows`, the rest in the
 * database. Gives the holders of the latter.
 */
export async function settleFlags(session, rows) {
  const index = createDuplicateIndex(session.organisation.country);
  const changed = rows.changes('people');
  const changedIds = new Set(changed.map(({ id }) => id));
  const findUnchanged = async (people, options) =>
    (await findSharingKeys(session, people.flatMap(index.keysOf), options)).filter(
      ({ id }) => !changedIds.has(id),
    );

  const live = changed.filter(({ deleted_at }) => !deleted_at);
  const toCheck = live.filter(({ id }) => rows.duplicateChecks.has(id));
  const others = live.filter(({ id }) => !rows.duplicateChecks.has(id));
  const revisions = changed
    .map((after) => ({ before: rows.stored(after.id), after }))
    .filter(({ before, after }) => !before || mayEndMatch(before, after));

  const formerSelves = revisions.flatMap(({ before }) => before ?? []);
  const suspects = [
    ...others.filter(isFlagged),
    ...(await findUnchanged(formerSelves, { onlyFlagged: true })),
  ];
  [...(await findUnchanged([...toCheck, ...suspects])), ...others].forEach(index.add);
  await saveKeys(session, keyChanges(revisions, index.keysOf));

  const setFlag = (id, possible_duplicate) =>
    rows.apply({ people: [{ ...rows.people.get(id), possible_duplicate }] });

  // In order, so that of two alike in one batch only the later is flagged.
  for (const record of toCheck) {
    const hasDuplicate = index.hasDuplicate(record);
    if (hasDuplicate !== isFlagged(record)) setFlag(record.id, hasDuplicate);
    index.add(record);
  }

  const clearedIds = suspects.filter((record) => !index.hasDuplicate(record)).map(({ id }) => id);
  clearedIds.filter((id) => changedIds.has(id)).forEach((id) => setFlag(id, false));
  return clearFlags(
    session,
    clearedIds.filter((id) => !changedIds.has(id)),
  );
}
