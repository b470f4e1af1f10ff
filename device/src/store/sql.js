// SQLite takes at most 32,766 parameters in one statement.
const ROWS_PER_STATEMENT = 250;

/** For `column IN ${LIST}`, with `list(values)` as its parameter. */
export const LIST = '(SELECT value FROM json_each(?))';
export const list = (values) => JSON.stringify([...values]);

export const idsOf = (rows) => rows.map(({ id }) => id);

export const docsOf = (rows) => rows.map(({ doc }) => JSON.parse(doc));

/** Inserts objects that share their keys, many to a statement: each call to SQLite is costly. */
export async function insertRows(tx, into, rows) {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    const params = [];
    for (const row of chunk) for (const column of columns) params.push(row[column] ?? null);
    await tx.run(
      `${into} (${columns.join()}) VALUES ${chunk.map(() => placeholders).join()}`,
      params,
    );
  }
}
