import fs from 'node:fs/promises';
import path from 'node:path';
import { moveDurably } from '../db/engines/data-folder.js';
import { isDiskFull } from '../db/engines/disk.js';

const UNFINISHED = /^lead-capture-backup\.(\d+)\.unfinished$/;

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch ({ code }) {
    return code !== 'ESRCH';
  }
}

/** A process that was killed outright could not remove its own. */
export async function removeAbandonedFiles(folder) {
  for (const name of await fs.readdir(folder)) {
    const [, pid] = UNFINISHED.exec(name) ?? [];
    if (pid && !isRunning(Number(pid))) await fs.rm(path.join(folder, name), { force: true });
  }
}

/** Runs `produce(write)` into `file`, which appears only once it is whole. `signal` calls it off. */
export async function saveBackupFile(file, produce, signal) {
  const folder = path.dirname(file);
  await removeAbandonedFiles(folder);
  const unfinished = path.join(folder, `lead-capture-backup.${process.pid}.unfinished`);
  const handle = await fs.open(unfinished, 'w', 0o600);

  async function write(bytes) {
    signal.throwIfAborted();
    await handle.writeFile(bytes).catch((cause) => {
      if (!isDiskFull(cause)) throw cause;
      throw new Error(`The disk that holds ${folder} is full. No backup was written.`, { cause });
    });
  }

  try {
    const result = await produce(write);
    await handle.sync();
    await handle.close();
    moveDurably(unfinished, file);
    return result;
  } finally {
    await handle.close();
    await fs.rm(unfinished, { force: true });
  }
}
