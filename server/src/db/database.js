import { EventEmitter } from 'node:events';
import { Refusal } from '@lead-capture/core';
import { hashToken } from '../lib/hashes.js';
import { createTurns } from '../lib/turns.js';
import { openEngine } from './engines/index.js';
import { holdSchema, migrate, migrateForward, rebuildSchema } from './migrate.js';
import { whyEnded } from './queries/accounts.js';
import { prepared } from './queries/prepared.js';
import { Session } from './session.js';

// The others wait in this process, so one busy organisation cannot take every connection.
const WRITERS_PER_ORGANISATION = 2;
const MOST_REMEMBERED_TOKENS = 10_000;

// A restore locks this table before any other, so it waits for running transactions and holds up
// new ones, with no deadlock. A lock takes no snapshot.
const GATE = 'LOCK TABLE schemaversion IN';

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
  const inTurn = createTurns(WRITERS_PER_ORGANISATION);
  const holders = new Map();
  const setUp = `${GATE} ACCESS SHARE MODE; SET LOCAL ROLE ${role}; SET LOCAL crm.reach = 'system'`;

  async function run(begin, work, options) {
    let session;
    const result = await engine.transaction(
      async (tx) => {
        session = await begin(tx);
        return work(session, tx);
      },
      { setUp, ...options },
    );
    for (const [name, detail] of session.notices) notices.emit(name, detail);
    return result;
  }

  const asSystem = (work, options) => run((tx) => new Session(tx), work, options);

  async function asAccount(token, work, { writing = false } = {}) {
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
    if (!writing) return run(begin, work, { snapshot: true });
    return inTurn((await holderOf(token)).org_id, () => run(begin, work));
  }

  // A session ends when its account leaves an organisation, so what is remembered stays true.
  async function holderOf(token) {
    if (holders.has(token)) return holders.get(token);
    const { id, org_id } = await asAccount(token, ({ account }) => account);
    if (holders.size >= MOST_REMEMBERED_TOKENS) holders.clear();
    if (org_id) holders.set(token, { id, org_id });
    return { id, org_id };
  }

  async function inSteps(orgId, step) {
    const locked = async (session) => (await session.enterOrganisation(orgId)) && step(session);
    while (await inTurn(orgId, () => asSystem(locked))) await engine.folder?.tidy();
  }

  function rebuild(work) {
    async function alone(session, tx) {
      await holdSchema(tx);
      await tx.exec(`${GATE} ACCESS EXCLUSIVE MODE`);
      return work(session, {
        resetTo: (version) => rebuildSchema(tx, version),
        migrateForward: () => migrateForward(tx),
      });
    }
    return asSystem(alone, { setUp: '' });
  }

  return {
    /** For a signed-in account, which may have no organisation yet. */
    asAccount,
    /** Sees one snapshot of the member's rows. */
    read: (token, work) => asAccount(token, needsOrganisation(work)),
    /** Holds the organisation's lock, so its writes happen one after another. */
    write: (token, work) => asAccount(token, needsOrganisation(work), { writing: true }),
    /** For sign-in and upkeep, where there is no member. */
    asSystem,
    /** For long work: repeats `step` under the organisation's lock, for as long as it gives true. */
    inSteps,
    /** For a restore: runs alone, as the tables' owner, and also gives `work` the schema to change. */
    rebuild,
    /** The `{id, org_id}` of a token's account, to queue by. The session may have ended since. */
    holderOf,
    notices,
    pool: engine.pool,
    folder: engine.folder,
    close: engine.close,
  };
}
