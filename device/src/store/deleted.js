import { saveConfirmed } from './syncedRows.js';
import { docsOf, idsOf, list, LIST } from './sql.js';

/** The server's deleted people as this phone's unsent work leaves them, the latest first. */
export async function listDeleted(tx, onServer) {
  const here = docsOf(
    await tx.all(`SELECT doc FROM people WHERE kind IS NULL OR id IN ${LIST}`, [
      list(idsOf(onServer)),
    ]),
  );
  const byId = new Map([...onServer, ...here].map((person) => [person.id, person]));
  return [...byId.values()]
    .filter(({ deleted_at, merged_into }) => deleted_at && !merged_into)
    .sort((a, b) => Date.parse(b.deleted_at) - Date.parse(a.deleted_at));
}

/** Puts a deleted row back for a restore to work on, if a sync has taken it off the phone. */
export async function holdDeleted(tx, person) {
  const rows = await tx.all('SELECT 1 FROM people WHERE id = ?', [person.id]);
  if (rows.length === 0) await saveConfirmed(tx, 'people', [person]);
}
