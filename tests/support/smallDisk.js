// A file system of a few megabytes to fill. It lives in the mount namespace of a helper process, so
// it needs no root, and goes with this process however that ends.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { diskSpace, MB } from '../../server/src/db/engines/disk.js';
import { skipUnless } from './programs.js';

const mountThen = (megabytes, next) => [
  ...['--map-root-user', '--mount', 'sh', '-c'],
  `mount -t tmpfs -o size=${megabytes}m tmpfs /mnt && ${next}`,
];

export const smallDiskSkip = skipUnless(
  spawnSync('unshare', mountThen(1, 'true')).status === 0,
  'A small disk to fill needs Linux with user namespaces (unshare --map-root-user --mount)',
);

/** Gives `{folder, free(), leaveFree(megabytes), remove()}`. */
export async function createSmallDisk(megabytes) {
  const keeper = spawn('unshare', mountThen(megabytes, 'echo && cat'));
  await once(keeper.stdout, 'data');
  const folder = `/proc/${keeper.pid}/root/mnt`;
  const filler = path.join(folder, 'filler');
  const free = () => diskSpace(folder).free;
  if (diskSpace(folder).total !== megabytes * MB) throw new Error('This is not the small disk.');

  return {
    folder,
    free,
    leaveFree(wanted) {
      fs.rmSync(filler, { force: true });
      fs.writeFileSync(filler, Buffer.alloc(Math.max(free() - wanted * MB, 0)));
    },
    remove: () => keeper.stdin.end(),
  };
}
