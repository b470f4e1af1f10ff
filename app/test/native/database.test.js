import { deleteDatabase, openDatabase } from '../../src/native/database';

async function openWithOneLead(name) {
  const database = await openDatabase(name);
  await database.exec('CREATE TABLE leads (name TEXT, hot INTEGER)');
  await database.run('INSERT INTO leads VALUES (?, ?)', ["Zoë O'Neill", 1]);
  return database;
}

test('rows are there after closing and opening again', async () => {
  await (await openWithOneLead('a.db')).close();
  const database = await openDatabase('a.db');
  expect(await database.all('SELECT * FROM leads')).toEqual([{ name: "Zoë O'Neill", hot: 1 }]);
});

test('commits are flushed to the disk', async () => {
  const database = await openDatabase('a.db');
  expect(await database.all('PRAGMA synchronous')).toEqual([{ synchronous: 3 }]);
  expect(await database.all('PRAGMA fullfsync')).toEqual([{ fullfsync: 1 }]);
});

test('deleting empties a database, and is harmless when there is none', async () => {
  await (await openWithOneLead('a.db')).close();
  await deleteDatabase('a.db');
  await deleteDatabase('a.db');
  const database = await openDatabase('a.db');
  expect(await database.all('SELECT name FROM sqlite_master')).toEqual([]);
});
