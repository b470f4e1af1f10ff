// Only one process can open the embedded database, so a command asks the running server to do its
// task. They talk in JSON lines over the folder's lock, which only the folder's owner can reach.
import path from 'node:path';
import { addAbortSignal, pipeline } from 'node:stream';
import { promisify } from 'node:util';
import splitLines from 'split2';
import { callHolder } from '../db/engines/folder-lock.js';
import { TASKS } from './tasks.js';

const STALLED_READER_MS = 20_000;

const NO_ANSWER =
  'The process that has the data folder open did not finish this. ' +
  'It may be starting or stopping, or be of an older release. Try again, or stop it first.';

const messagesFrom = (socket) => pipeline(socket, splitLines(JSON.parse), () => {});

async function send(socket, message) {
  socket.setTimeout(STALLED_READER_MS);
  await promisify(socket.write).call(socket, `${JSON.stringify(message)}\n`);
  socket.setTimeout(0);
}

async function answer(db, socket) {
  socket.on('timeout', () => socket.destroy());
  const write = (bytes) => send(socket, { bytes: bytes.toString('base64') });
  for await (const { task, argument } of messagesFrom(socket)) {
    const outcome = await TASKS[task](db, argument, write).then(
      (result) => ({ result }),
      (error) => ({ failure: error.message }),
    );
    await send(socket, outcome);
  }
}

/** Lets commands run their tasks in this process. */
export function answerCommands(db) {
  db.folder?.answerCallers((socket) => answer(db, socket).catch(() => socket.destroy()));
}

/** Runs a task in the server that has `dataDir` open. */
export async function askServer(dataDir, task, argument, { write, signal }) {
  const socket = await callHolder(path.resolve(dataDir));
  if (!socket) throw new Error(NO_ANSWER);
  const messages = messagesFrom(signal ? addAbortSignal(signal, socket) : socket);
  try {
    await send(socket, { task, argument });
    for await (const { bytes, failure, result } of messages) {
      if (failure) throw new Error(failure);
      if (bytes === undefined) return result;
      await write(Buffer.from(bytes, 'base64'));
    }
  } catch (error) {
    signal?.throwIfAborted();
    if (!['EPIPE', 'ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE'].includes(error.code)) throw error;
  } finally {
    socket.destroy();
  }
  throw new Error(NO_ANSWER);
}
