// Cards and sent items whose record has left the phone.
import { addedTo, mapValues, pick } from '@lead-capture/core';
import { getMeta, setMeta } from './meta.js';
import { setPayload } from './outbox.js';

const MAY_HAVE_ORPHANS = 'hasLeftovers';
const NAMELESS = 'A record that has left this phone';

const IMAGES_OF_ABSENT = `DELETE FROM images WHERE state IN ('sent', 'cached')
  AND NOT EXISTS (SELECT 1 FROM people WHERE id = holder_id)`;

// The items themselves stay, for a restored server may lack them.
const UNNAME_ITEMS_OF_ABSENT = `UPDATE outbox SET label = '${NAMELESS}'
  WHERE state = 'settled' AND table_name <> 'events' AND label <> '${NAMELESS}' AND NOT EXISTS (
    SELECT 1 FROM outbox_subjects JOIN people ON people.id = record_id WHERE position = outbox.position)
  RETURNING id, op, payload`;

/** The same edit, without the values that its author only saw. */
function ownPartOf({ changes, base = {}, ...rest }) {
  const lists = Object.keys(changes).filter((name) => Array.isArray(base[name]));
  const removed = mapValues(pick(base, lists), (seen, name) => addedTo(changes[name], seen));
  const added = mapValues(pick(changes, lists), (typed, name) => addedTo(base[name], typed));
  return { ...rest, changes: { ...changes, ...added }, base: { ...removed, status: base.status } };
}

export const noteOrphans = (tx) => setMeta(tx, MAY_HAVE_ORPHANS, true);

/** Only for the end of a pull. Before that, a record that is absent may not have arrived yet. */
export async function removeOrphans(tx) {
  if (!(await getMeta(tx, MAY_HAVE_ORPHANS))) return;
  await tx.run(IMAGES_OF_ABSENT);
  for (const { id, op, payload } of await tx.all(UNNAME_ITEMS_OF_ABSENT)) {
    if (op === 'update') await setPayload(tx, id, ownPartOf(JSON.parse(payload)));
  }
  await setMeta(tx, MAY_HAVE_ORPHANS, false);
}
