import { newPerson } from '@lead-capture/core';
import { MIGRATIONS } from './migrations/index.js';
import { saveVersions } from './records.js';

const PEOPLE_AT_A_TIME = 1000;

const withDefaults = (person) => person && newPerson(person, { actor: {}, organisation: {} });

/** Saves each person again, which fills new fields and works out every derived column and key. */
async function resavePeople(tx) {
  for (let lastId = ''; ;) {
    const rows = await tx.all(
      'SELECT id, doc, confirmed FROM people WHERE id > ? ORDER BY id LIMIT ?',
      [lastId, PEOPLE_AT_A_TIME],
    );
    if (rows.length === 0) return;
    const versions = rows.map(({ doc, confirmed }) => ({
      doc: withDefaults(JSON.parse(doc)),
      confirmed: confirmed && JSON.stringify(withDefaults(JSON.parse(confirmed))),
    }));
    await saveVersions(tx, 'people', versions);
    lastId = rows.at(-1).id;
  }
}

/** Brings the store to this release's version. A migration need only change the tables' shape. */
export async function upgrade(tx) {
  const [{ user_version: version }] = await tx.all('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Error('The data on this phone belongs to a newer version. Update the app.');
  }
  if (version === MIGRATIONS.length) return;
  await tx.exec(MIGRATIONS.slice(version).flat().join(';'));
  await resavePeople(tx);
  await tx.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
