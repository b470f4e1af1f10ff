// What the commands do to an open database, in their own process or in the running server's.
import { isId } from '@lead-capture/core';
import { writeBackup } from '../backup/writeBackup.js';
import { findAccount } from '../db/queries/accounts.js';
import { listOrganisations } from '../db/queries/storage.js';
import { issueResetCode } from '../services/auth.js';
import { clearUpAfterLeavers, closeOrganisation } from '../services/leavers.js';

/** Each is `task(db, argument, write)`. Its argument and its result travel as JSON. */
export const TASKS = {
  backup: (db, _argument, write) => writeBackup(db, write),

  resetPassword: (db, email) =>
    db.asSystem(async (session) => {
      const account = await findAccount(session, email);
      if (!account) throw new Error(`No account has the e-mail address ${email}.`);
      return issueResetCode(session, account.id);
    }),

  listOrganisations: (db) => db.asSystem(listOrganisations),

  async removeOrganisation(db, { id, force }) {
    const name = await db.asSystem(async (session) => {
      const organisation = isId(id) && (await session.enterOrganisation(id));
      if (!organisation) throw new Error(`No organisation has the id ${id}.`);
      if (!force) {
        throw new Error(`This erases "${organisation.name}" with all its records. Add --force.`);
      }
      await closeOrganisation(session);
      return organisation.name;
    });
    await clearUpAfterLeavers(db, id);
    return name;
  },
};
