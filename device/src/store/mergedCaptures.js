// A capture that was merged as it was saved is merged only on this phone until the server agrees.
import { docsOf, idsOf, list, LIST } from './sql.js';

const UNCONFIRMED = "confirmed = 'null'";

/** The id for work on `personId`: its latest such capture's, so that the work goes where that goes. */
export async function captureMergedInto(tx, personId) {
  const [capture] = await tx.all(
    `SELECT id FROM people WHERE merged_into = ? AND ${UNCONFIRMED} ORDER BY created_at DESC LIMIT 1`,
    [personId],
  );
  return capture?.id ?? personId;
}

/** Gives the function that finds which of the present ones have since become records of their own. */
export async function watchMergedCaptures(tx) {
  const ids = idsOf(
    await tx.all(`SELECT id FROM people WHERE merged_into IS NOT NULL AND ${UNCONFIRMED}`),
  );
  return async () =>
    docsOf(
      await tx.all(`SELECT doc FROM people WHERE id IN ${LIST} AND +kind IS NOT NULL`, [list(ids)]),
    );
}
