import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { blankRecord, fieldNames, TABLES } from '@lead-capture/core';
import { UNSYNCED_COLUMNS } from '../../server/src/db/queries/columns.js';
import { startTestServer } from '../support/server.js';
import { runSql } from '../support/serverRows.js';

let server, catalogue;
after(() => server.close());
before(async () => {
  server = await startTestServer();
  catalogue = await runSql(
    server,
    `SELECT table_name::text, column_name::text, data_type::text, is_nullable = 'YES' AS is_nullable
     FROM information_schema.columns WHERE table_schema = current_schema()`,
  );
});

const columnsOf = (table) =>
  catalogue.filter(
    ({ table_name, column_name }) =>
      table_name === table && !UNSYNCED_COLUMNS.includes(column_name),
  );

test('every table with a place in the change feed is declared', () => {
  const numbered = catalogue.filter(({ column_name }) => column_name === 'seq');
  assert.deepEqual(
    numbered.map(({ table_name }) => table_name).sort(),
    [...Object.keys(TABLES), 'departures'].sort(),
  );
});

for (const table of Object.keys(TABLES)) {
  test(`the declared fields of ${table} are its columns`, () => {
    const columns = columnsOf(table);
    assert.deepEqual(
      columns.map(({ column_name }) => column_name).sort(),
      fieldNames(table).sort(),
    );

    for (const { column_name: name, data_type, is_nullable } of columns) {
      const blank = blankRecord(table)[name];
      assert.equal(Array.isArray(blank), data_type === 'ARRAY', `${name}: a list defaults to []`);
      assert.ok(blank === null || !is_nullable, `${name}: with a default it is NOT NULL`);
      assert.equal(
        name.endsWith('_at'),
        data_type === 'timestamp with time zone',
        `${name}: the feed knows an instant by its _at`,
      );
    }
  });
}
