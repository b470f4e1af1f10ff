import { postgresSkip } from '../support/postgres.js';
import { startTestServer } from '../support/server.js';

/** One server for many seeds, on PostgreSQL where there is one, since it restarts sooner. */
export const startSimulationServer = () =>
  startTestServer({ engine: process.env.TEST_ENGINE ?? (postgresSkip ? 'embedded' : 'postgres') });
