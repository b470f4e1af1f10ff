import { postgresSkip } from '../support/postgres.js';
import { startTestServer } from '../support/server.js';

// The database itself never crashes here, so a commit need not wait for the disk.
process.env.PGOPTIONS = '-c synchronous_commit=off';

/** One server for many seeds, on PostgreSQL where there is one, since it restarts sooner. */
export const startSimulationServer = () =>
  startTestServer({ engine: process.env.TEST_ENGINE ?? (postgresSkip ? 'embedded' : 'postgres') });
