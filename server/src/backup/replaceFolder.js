import fs from 'node:fs';
import path from 'node:path';
import { databaseIn, moveDurably } from '../db/engines/data-folder.js';
import { lockFolder } from '../db/engines/folder-lock.js';

/**
 * Replaces an embedded database that does not start by the one that `build(dataDir)` makes in a
 * new folder. The old one is only set aside, and only once the new one is whole. Gives what `build`
 * gave, and the path `setAside`.
 */
export async function replaceFolder(dataDir, build) {
  const folder = path.resolve(dataDir);
  const unlock = await lockFolder(folder);
  const workshop = path.join(folder, 'restore.unfinished');
  const clear = () => fs.rmSync(workshop, { recursive: true, force: true });
  try {
    clear();
    const outcome = await build(workshop);
    const database = databaseIn(folder);
    const stamp = new Date().toISOString().replace(/[-:]|\..*/g, '');
    const setAside = fs.existsSync(database) ? `${database}.replaced-${stamp}` : null;
    if (setAside) moveDurably(database, setAside);
    moveDurably(databaseIn(workshop), database);
    return { ...outcome, setAside };
  } finally {
    clear();
    await unlock();
  }
}
