import { openEmbedded } from './embedded.js';
import { openPostgres } from './postgres.js';

/**
 * Opens the PostgreSQL server at `databaseUrl`, or else the embedded database in `dataDir`.
 * Both give `{transaction(work, {snapshot, setUp}), close()}`. A server also gives its `pool`,
 * and the embedded database its `folder`.
 */
export function openEngine({ databaseUrl, dataDir, log }) {
  return databaseUrl ? openPostgres({ databaseUrl, log }) : openEmbedded({ dataDir, log });
}
