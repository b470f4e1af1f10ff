// How a command reaches the data.
import fs from 'node:fs';
import { createLog } from '../config/log.js';
import { openDatabase } from '../db/database.js';
import { databaseIn } from '../db/engines/data-folder.js';
import { askServer } from '../operator/channel.js';
import { TASKS } from '../operator/tasks.js';

export const open = (settings) => openDatabase({ ...settings, log: createLog(settings.logLevel) });

export const thenClose = (db, work) => work(db).finally(db.close);

// A mistyped DATA_DIR must not give a backup of a new, empty database.
export function requireData({ databaseUrl, dataDir }) {
  if (databaseUrl || fs.existsSync(databaseIn(dataDir))) return;
  throw new Error(
    `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
  );
}

/** Runs one of `TASKS` here, or in the server that has the embedded database open. */
export async function runTask(settings, task, argument, stream = {}) {
  requireData(settings);
  return open(settings).then(
    (db) => thenClose(db, () => TASKS[task](db, argument, stream.write)),
    (error) => {
      if (error.code !== 'DATA_DIR_IN_USE') throw error;
      return askServer(settings.dataDir, task, argument, stream);
    },
  );
}
