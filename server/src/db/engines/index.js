import { openEmbedded } from './embedded.js';
import { openPostgres } from './postgres.js';

/**
 * Opens the PostgreSQL server at `databaseUrl`, or else the embedded database in `dataDir`.
 * Both give `{transaction(work, {snapshot, setUp}), close()}`; a server also gives its `pool`.
 */
export function openEngine({ databaseUrl, dataDir, log }) {
  return databaseUrl ? openPostgres({ databaseUrl, log }) : openEmbedded({ dataDir, log });
}
