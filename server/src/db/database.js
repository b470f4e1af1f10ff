import { EventEmitter } from 'node:events';
import { Refusal } from '@lead-capture/core';
import { hashToken } from '../services/secrets.js';
import { openEngine } from './engines/index.js';
import { migrate } from './migrate.js';
import { whyEnded } from './queries/accounts.js';
import { prepared } from './queries/prepared.js';
import { Session } from './session.js';

export const signedOut = (details) =>
  new Refusal(401, 'signed_out', 'Sign in to continue.', details);

function needsOrganisation(work) {
  return (session) => {
    if (session.actor) return work(session);
    throw new Refusal(403, 'no_organisation', 'Create or join an organisation first.');
  };
}

/** The only way to the database: each call is one transaction under the row rules. */
export async function openDatabase({ databaseUrl, dataDir, log }) {
  const engine = await openEngine({ databaseUrl, dataDir, log });
  const role = await migrate(engine).catch(async (error) => {
    await engine.close();
    throw error;
  });
  const notices = new EventEmitter();
  const setUp = `SET LOCAL ROLE ${role}; SET LOCAL crm.reach = 'system'`;

  async function run(begin, work, options) {
    let session;
    const result = await engine.transaction(
      async (tx) => {
        session = await begin(tx);
        return work(session);
      },
      { ...options, setUp },
    );
    for (const [name, detail] of session.notices) notices.emit(name, detail);
    return result;
  }

  function asAccount(token, work, { writing = false } = {}) {
    async function begin(tx) {
      const tokenHash = hashToken(token);
      const [{ identity }] = await tx.query(prepared('SELECT act_as($1, $2) AS identity'), [
        tokenHash,
        writing,
      ]);
      if (identity) return new Session(tx, { ...identity, tokenHash });
      await tx.exec("SET LOCAL crm.reach = 'system'");
      throw signedOut(await whyEnded(new Session(tx), tokenHash));
    }
    return run(begin, work, { snapshot: !writing });
  }

  return {
    /** For a signed-in account, which may have no organisation yet. */
    asAccount,
    /** Sees one snapshot of the member's rows. */
    read: (token, work) => asAccount(token, needsOrganisation(work)),
    /** Holds the organisation's lock, so its writes happen one after another. */
    write: (token, work) => asAccount(token, needsOrganisation(work), { writing: true }),
    /** For sign-in and upkeep, where there is no member. */
    asSystem: (work, options) => run((tx) => new Session(tx), work, options),
    notices,
    pool: engine.pool,
    close: engine.close,
  };
}
