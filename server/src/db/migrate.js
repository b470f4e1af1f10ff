import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';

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

async function runMigrations(tx) {
  const postgrator = new Postgrator({
    driver: 'pg',
    migrationPattern: MIGRATIONS.replaceAll('\\', '/'),
    newline: 'LF',
    execQuery: async (text) => ({ rows: await tx.exec(text) }),
  });
  if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
    throw new Error('This database belongs to a newer release. Upgrade the server to open it.');
  }
  await postgrator.migrate();
}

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

/** Brings the schema up to date, one process at a time. Gives the role that transactions take. */
export function migrate(engine) {
  return engine.transaction(async (tx) => {
    await tx.exec(`
      SET LOCAL statement_timeout = 0;
      SET LOCAL crm.reach = 'system';
      SELECT pg_advisory_xact_lock(${MIGRATION_LOCK});`);
    await runMigrations(tx);

    const [{ rolsuper }] = await tx.query(
      'SELECT rolsuper FROM pg_roles WHERE rolname = current_user',
    );
    if (rolsuper) await tx.exec(`${CREATE_PLAIN_ROLE} SET LOCAL ROLE ${PLAIN_ROLE};`);
    await checkRowRulesBind(tx);
    return rolsuper ? PLAIN_ROLE : 'none';
  });
}
