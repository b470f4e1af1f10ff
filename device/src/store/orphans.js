// Cards and sent items whose record has left the phone, and which must go too.
import { getMeta, setMeta } from './meta.js';

const MAY_HAVE_ORPHANS = 'hasLeftovers';

const IMAGES_OF_ABSENT = `DELETE FROM images WHERE state IN ('sent', 'cached')
  AND NOT EXISTS (SELECT 1 FROM people WHERE id = holder_id)`;

// What was sent about a record captured on this phone stays, for a restored server may lack it.
const IS_OF_ABSENT = `state = 'settled' AND table_name <> 'events'
  AND NOT EXISTS (
    SELECT 1 FROM outbox_subjects mine WHERE mine.position = outbox.position AND (
      EXISTS (SELECT 1 FROM people WHERE id = mine.record_id)
      OR EXISTS (
        SELECT 1 FROM outbox_subjects other JOIN outbox capture USING (position)
        WHERE other.record_id = mine.record_id AND capture.table_name = 'people' AND capture.op = 'insert')))`;

// These stay too, or a restore would bring a deleted record back. They hold only its id.
const IS_DELETION_OR_UNDO = "(table_name = 'people' AND op IN ('delete', 'restore'))";

export const noteOrphans = (tx) => setMeta(tx, MAY_HAVE_ORPHANS, true);

/** Only for the end of a pull. Before that, a record that is absent may not have arrived yet. */
export async function removeOrphans(tx) {
  if (!(await getMeta(tx, MAY_HAVE_ORPHANS))) return;
  await tx.run(IMAGES_OF_ABSENT);
  await tx.run(`DELETE FROM outbox WHERE NOT ${IS_DELETION_OR_UNDO} AND ${IS_OF_ABSENT}`);
  await tx.run(
    `UPDATE outbox SET label = 'A deleted record' WHERE ${IS_DELETION_OR_UNDO} AND ${IS_OF_ABSENT}`,
  );
  await setMeta(tx, MAY_HAVE_ORPHANS, false);
}
