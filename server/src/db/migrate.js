import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import { refreshKeys } from './refreshKeys.js';

const MIGRATION_LOCK = 7_240_001;
const PLAIN_ROLE = 'lead_capture_app';
const MIGRATIONS = fileURLToPath(new URL('./migrations/*.sql', import.meta.url));

// A superuser ignores row rules, so its transactions switch to a role that has no such power.
const CREATE_PLAIN_ROLE = `
  DO $$ BEGIN
    CREATE ROLE ${PLAIN_ROLE} NOLOGIN;
  EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
  END $$;
  GRANT USAGE ON SCHEMA public TO ${PLAIN_ROLE};
  GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO ${PLAIN_ROLE};
  GRANT USAGE, UPDATE ON ALL SEQUENCES IN SCHEMA public TO ${PLAIN_ROLE};`;

// Whatever the migrations of any release have made. An extension's objects are left alone.
const DROP_SCHEMA_OBJECTS = `
  SELECT string_agg(format('DROP %s IF EXISTS %s CASCADE;', type, identity), ' ') AS statements
  FROM (
    SELECT tableoid, oid FROM pg_class
      WHERE relforcerowsecurity OR relname IN ('schemaversion', 'change_seq')
    UNION ALL SELECT tableoid, oid FROM pg_proc WHERE pronamespace = current_schema()::regnamespace
  ) AS made(catalogue, id), pg_identify_object(catalogue, id, 0)
  WHERE schema = current_schema()
    AND NOT EXISTS (SELECT FROM pg_depend WHERE (classid, objid, deptype) = (catalogue, id, 'e'))`;

const migrator = (tx) =>
  new Postgrator({
    driver: 'pg',
    migrationPattern: MIGRATIONS.replaceAll('\\', '/'),
    newline: 'LF',
    execQuery: async (text) => ({ rows: await tx.exec(text) }),
  });

async function checkRowRulesBind(tx) {
  const unguarded = await tx.query(`
    SELECT relname FROM pg_class
    WHERE oid IN (SELECT polrelid FROM pg_policy UNION SELECT 'people'::regclass)
      AND NOT row_security_active(oid)`);
  if (unguarded.length === 0) return;
  throw new Error(
    `Row rules would not bind on: ${unguarded.map(({ relname }) => relname).join(', ')}. ` +
      'Connect as a role without BYPASSRLS, and leave row security enabled and forced.',
  );
}

/** Waits until no other process is changing the schema, and lets the transaction take its time. */
export function holdSchema(tx) {
  return tx.exec(`
    SET LOCAL statement_timeout = 0;
    SET LOCAL idle_in_transaction_session_timeout = 0;
    SET LOCAL crm.reach = 'system';
    SELECT pg_advisory_xact_lock(${MIGRATION_LOCK});`);
}

/** Replaces everything by the empty tables of an earlier `version`, or of this one. */
export async function rebuildSchema(tx, version) {
  const [{ statements }] = await tx.query(DROP_SCHEMA_OBJECTS);
  await tx.exec(statements);
  await migrator(tx).migrate(String(version));
}

/** Brings the schema and its data up to date. Gives the role that transactions take. */
export async function migrateForward(tx) {
  const postgrator = migrator(tx);
  if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
    throw new Error('This database belongs to a newer release. Upgrade the server to open it.');
  }
  await postgrator.migrate();
  await refreshKeys(tx);

  const [{ rolsuper }] = await tx.query(
    'SELECT rolsuper FROM pg_roles WHERE rolname = current_user',
  );
  if (rolsuper) await tx.exec(`${CREATE_PLAIN_ROLE} SET LOCAL ROLE ${PLAIN_ROLE};`);
  await checkRowRulesBind(tx);
  return rolsuper ? PLAIN_ROLE : 'none';
}

export function migrate(engine) {
  return engine.transaction(async (tx) => {
    await holdSchema(tx);
    return migrateForward(tx);
  });
}
