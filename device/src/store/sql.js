// The screen stands still while a statement's rows are made.
const ROWS_PER_STATEMENT = 100;

/** For `column IN ${LIST}`, with `list(values)` as its parameter. */
export const LIST = '(SELECT value FROM json_each(?))';
export const list = (values) => JSON.stringify([...values]);

export const idsOf = (rows) => rows.map(({ id }) => id);

export const docsOf = (rows) => rows.map(({ doc }) => JSON.parse(doc));

function statementFor(into, rows) {
  const columns = Object.keys(rows[0]);
  const placeholders = `(${columns.map(() => '?').join()})`;
  const params = [];
  for (const row of rows) for (const column of columns) params.push(row[column] ?? null);
  return [`${into} (${columns.join()}) VALUES ${rows.map(() => placeholders).join()}`, params];
}

/**
 * Inserts objects that share their keys, many to a statement: each call to SQLite is costly.
 * `toRow` makes the next statement's rows while SQLite, on its own thread, stores the last ones.
 */
export async function insertRows(tx, into, values, toRow = (row) => row) {
  let storing;
  for (let start = 0; start < values.length; start += ROWS_PER_STATEMENT) {
    let statement;
    try {
      statement = statementFor(into, values.slice(start, start + ROWS_PER_STATEMENT).map(toRow));
    } finally {
      await storing;
    }
    storing = tx.run(...statement);
  }
  await storing;
}

/** Joins pieces of SQL, each `[text, ...params]`, into one. */
export const joinSql = (pieces, operator) => [
  `(${pieces.map(([text]) => text).join(` ${operator} `)})`,
  ...pieces.flatMap(([, ...params]) => params),
];
