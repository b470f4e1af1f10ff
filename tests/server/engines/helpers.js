import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const quietLog = { warn() {}, error() {} };

export const scratchFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'lead-capture-engine-'));

export const removeFolder = (folder) => fs.rmSync(folder, { recursive: true, force: true });

/** One statement in a transaction of its own. */
export const query = (engine, text, params) => engine.transaction((tx) => tx.query(text, params));

export async function until(what, condition) {
  const deadline = Date.now() + 60_000;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
    await sleep(20);
  }
}
