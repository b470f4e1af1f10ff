import fs from 'node:fs';

export const MB = 1024 * 1024;

// PostgreSQL's code for a full disk, which the errors made here share.
const DISK_FULL = '53100';

export const isDiskFull = (error) => [DISK_FULL, 'ENOSPC', 'EDQUOT'].includes(error?.code);

/** The bytes of the disk that holds `folder`: `{free, total}`. */
export function diskSpace(folder) {
  const { bavail, blocks, bsize } = fs.statfsSync(folder);
  return { free: bavail * bsize, total: blocks * bsize };
}

export function diskFull(folder, cause) {
  const free = Math.floor(diskSpace(folder).free / MB);
  const message = `The disk that holds ${folder} is full, with ${free} MB free. Make room on it.`;
  return Object.assign(new Error(message, { cause }), { code: DISK_FULL });
}
