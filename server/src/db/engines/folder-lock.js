// The lock is a listening socket, since the system closes it however the process ends. A process
// id in a file would not do: ids are reused, and mean nothing between containers sharing a folder.
// Another process can also talk to the holder through it.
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

async function listen(address, onCaller) {
  const callers = new Set();
  const server = net.createServer((socket) => {
    callers.add(socket);
    socket.on('error', () => {}).on('close', () => callers.delete(socket));
    onCaller(socket);
  });
  await once(server.unref().listen(address), 'listening');
  return () => {
    callers.forEach((socket) => socket.destroy());
    return new Promise((resolve) => server.close(() => resolve()));
  };
}

/** Null when nobody listens there any more. */
async function connect(address) {
  const socket = net.connect(address);
  try {
    await once(socket, 'connect');
    return socket;
  } catch (error) {
    if (error.code === 'ECONNREFUSED' || error.code === 'ENOENT') return null;
    throw error;
  }
}

const isHeld = (address) =>
  connect(address).then(
    (socket) => Boolean(socket?.destroy()),
    () => true,
  );

function pipeOf(folder) {
  const digest = createHash('sha256').update(fs.realpathSync.native(folder)).digest('hex');
  return `\\\\.\\pipe\\lead-capture-crm-${digest}`;
}

const socketsIn = (folder) => fs.readdirSync(folder).filter((name) => SOCKET_NAME.test(name));

async function withShortPath(folder, work) {
  if (Buffer.byteLength(folder) <= LONGEST_FOLDER_BYTES) return work(folder);
  const link = path.join(os.tmpdir(), randomName());
  fs.symlinkSync(folder, link);
  try {
    return await work(link);
  } finally {
    fs.unlinkSync(link);
  }
}

async function lockWithPipe(folder, onCaller) {
  try {
    return await listen(pipeOf(folder), onCaller);
  } catch (error) {
    throw error.code === 'EADDRINUSE' ? inUse(folder) : error;
  }
}

/** Each opener announces itself before it looks for others, so two can never both win. */
async function lockWithSocket(folder, shortPath, onCaller) {
  const ownName = randomName();
  const stopListening = await listen(path.join(shortPath, ownName), onCaller);
  // The folder may be open to others, if the operator made it.
  fs.chmodSync(path.join(folder, ownName), 0o600);
  const remove = (name) => fs.rmSync(path.join(folder, name), { force: true });

  async function unlock() {
    await stopListening();
    remove(ownName);
  }

  const others = socketsIn(folder).filter((name) => name !== ownName);
  const held = await Promise.all(others.map((name) => isHeld(path.join(shortPath, name))));
  if (held.includes(true)) {
    await unlock();
    throw inUse(folder);
  }
  others.forEach(remove);
  return unlock;
}

/**
 * Keeps other processes out of `folder`, until the returned function is called or this one ends.
 * `onCaller` gets the socket of each process that connects.
 */
export function lockFolder(folder, onCaller = (socket) => socket.destroy()) {
  if (process.platform === 'win32') return lockWithPipe(folder, onCaller);
  return withShortPath(folder, (shortPath) => lockWithSocket(folder, shortPath, onCaller));
}

/** A socket to the process that holds `folder`, or null. */
export function callHolder(folder) {
  if (process.platform === 'win32') return connect(pipeOf(folder));
  return withShortPath(folder, async (shortPath) => {
    for (const name of socketsIn(folder)) {
      const socket = await connect(path.join(shortPath, name));
      if (socket) return socket;
    }
    return null;
  });
}
