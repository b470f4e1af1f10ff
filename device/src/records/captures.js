import { docsOf, list, LIST } from '../store/sql.js';

function startOfDay(now) {
  const midnight = new Date(now);
  midnight.setHours(0, 0, 0, 0);
  return midnight.toISOString();
}

/** What the person at the stand is told about their own captures. */
export function captures({ store, clock, memberId }) {
  const all = (statement, params) => store.read((tx) => tx.all(statement, params));
  return {
    async savedToday() {
      const [{ count }] = await all(
        `SELECT count(*) AS count FROM people
         WHERE kind IN ('lead', 'contact') AND created_at >= ? AND owner_id = ?
           AND json_extract(doc, '$.converted_from') IS NULL`,
        [startOfDay(clock.now()), memberId],
      );
      return count;
    },

    /** The ids of captures that no pull has brought back yet. */
    async unconfirmed() {
      const rows = await all(
        `SELECT json_extract(payload, '$.id') AS id FROM outbox
         WHERE state IN ('queued', 'failed', 'accepted') AND table_name = 'people' AND op = 'insert'`,
      );
      return rows.map(({ id }) => id);
    },

    /** Those of `ids` that the server has flagged as a possible duplicate. */
    flagged: async (ids) =>
      docsOf(
        await all(`SELECT doc FROM people WHERE id IN ${LIST} AND flagged AND +kind IS NOT NULL`, [
          list(ids),
        ]),
      ),
  };
}
