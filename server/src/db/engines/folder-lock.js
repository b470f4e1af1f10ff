// The lock is a listening socket, since the system closes it however the process ends. A process
// id in a file would not do: ids are reused, and mean nothing between containers sharing a folder.
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

const SOCKET_NAME = /^lock-[0-9a-f]{12}$/;
// A socket's whole path may take 103 bytes on macOS, and little more on Linux.
const LONGEST_FOLDER_BYTES = 85;

const randomName = () => `lock-${randomBytes(6).toString('hex')}`;

function inUse(folder) {
  const message =
    `The data folder ${folder} is in use by another Lead Capture CRM process. ` +
    'Stop that one first, or set DATA_DIR to another folder.';
  return Object.assign(new Error(message), { code: 'DATA_DIR_IN_USE' });
}

async function listen(address) {
  const server = net.createServer((socket) => socket.destroy()).unref();
  await once(server.listen(address), 'listening');
  return () => new Promise((resolve) => server.close(() => resolve()));
}

async function isHeld(address) {
  const socket = net.connect(address);
  try {
    await once(socket, 'connect');
    return true;
  } catch ({ code }) {
    return code !== 'ECONNREFUSED' && code !== 'ENOENT';
  } finally {
    socket.destroy();
  }
}

async function lockWithPipe(folder) {
  const digest = createHash('sha256').update(fs.realpathSync.native(folder)).digest('hex');
  try {
    return await listen(`\\\\.\\pipe\\lead-capture-crm-${digest}`);
  } catch (error) {
    throw error.code === 'EADDRINUSE' ? inUse(folder) : error;
  }
}

/** Each opener announces itself before it looks for others, so two can never both win. */
async function lockWithSocket(folder, shortPath) {
  const ownName = randomName();
  const stopListening = await listen(path.join(shortPath, ownName));
  const remove = (name) => fs.rmSync(path.join(folder, name), { force: true });

  async function unlock() {
    await stopListening();
    remove(ownName);
  }

  const others = fs
    .readdirSync(folder)
    .filter((name) => SOCKET_NAME.test(name) && name !== ownName);
  const held = await Promise.all(others.map((name) => isHeld(path.join(shortPath, name))));
  if (held.includes(true)) {
    await unlock();
    throw inUse(folder);
  }
  others.forEach(remove);
  return unlock;
}

/** Keeps other processes out of `folder`, until the returned function is called or this one ends. */
export async function lockFolder(folder) {
  if (process.platform === 'win32') return lockWithPipe(folder);
  if (Buffer.byteLength(folder) <= LONGEST_FOLDER_BYTES) return lockWithSocket(folder, folder);

  const link = path.join(os.tmpdir(), randomName());
  fs.symlinkSync(folder, link);
  try {
    return await lockWithSocket(folder, link);
  } finally {
    fs.unlinkSync(link);
  }
}
