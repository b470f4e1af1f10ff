import fs from 'node:fs';
import path from 'node:path';

/** The first of `names` found on PATH or else in `folders`, as a full path. */
export function findProgram(names, folders = []) {
  const suffix = process.platform === 'win32' ? '.exe' : '';
  return [...(process.env.PATH ?? '').split(path.delimiter), ...folders]
    .filter(Boolean)
    .flatMap((folder) => names.map((name) => path.join(folder, name + suffix)))
    .find((file) => fs.existsSync(file));
}

/** The value for node:test's `skip` option. CI must run everything, so there it throws. */
export function skipUnless(found, reason) {
  if (found) return false;
  if (process.env.CI) throw new Error(`CI may not skip tests: ${reason}`);
  return reason;
}
