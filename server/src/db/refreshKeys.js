// The part of a migration that needs core: what is derived from a person's numbers and addresses.
import {
  changesIdentity,
  deliverableForm,
  keysOf,
  normalisePhone,
  profileOf,
} from '@lead-capture/core';
import { NEXT_SEQ } from './queries/columns.js';
import { COMPARED_COLUMNS, saveKeys } from './queries/matches.js';
import { publish } from './queries/revisions.js';
import { Session } from './session.js';

const PEOPLE_AT_A_TIME = 2000;

async function refreshPeople(session, stored) {
  const { id: orgId, country } = session.organisation;
  const people = stored.map((person) => ({
    ...person,
    email_norm: person.email && deliverableForm(person.email).toLowerCase(),
    phone_norm: normalisePhone(person.phone, country) ?? person.phone_norm,
  }));
  await session.wide(
    `UPDATE people SET email_norm = fresh.email_norm, phone_norm = fresh.phone_norm, ${NEXT_SEQ}
     FROM json_populate_recordset(null::people, $2::json) fresh
     WHERE people.org_id = $1 AND people.id = fresh.id`,
    [orgId, JSON.stringify(people.filter((person, at) => changesIdentity(stored[at], person)))],
  );
  const added = people.flatMap((person) =>
    keysOf(profileOf(person)).map((key) => [key, person.id]),
  );
  await saveKeys(session, { added, removed: [] });
}

/** Does so for each organisation that a migration has marked, in the migrations' transaction. */
export async function refreshKeys(tx) {
  const session = new Session(tx);
  for (const { id } of await session.system(
    'SELECT id FROM organisations WHERE NOT has_current_keys',
  )) {
    await session.enterOrganisation(id);
    await session.wide('DELETE FROM person_keys WHERE org_id = $1', [id]);
    await session.wide(
      `DECLARE stale NO SCROLL CURSOR FOR
       SELECT ${COMPARED_COLUMNS}, deleted_at FROM people WHERE org_id = '${id}'`,
    );
    for (;;) {
      const people = await session.wide(`FETCH ${PEOPLE_AT_A_TIME} FROM stale`);
      if (people.length === 0) break;
      await refreshPeople(session, people);
    }
    await session.wide('CLOSE stale');
    await publish(session, []);
    await session.system('UPDATE organisations SET has_current_keys = true WHERE id = $1', [id]);
  }
}
