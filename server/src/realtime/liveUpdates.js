import { Refusal } from '@lead-capture/core';
import { Server } from 'socket.io';
import { createRelay } from './relay.js';

const SOCKET_ID = /^[\w-]{20}$/;

const memberRoom = (id) => `member:${id}`;
const sessionRoom = (tokenHash) => `session:${tokenHash}`;

/**
 * The socket only ever says "changed". What a member then gets is decided by the pull.
 * Gives the function that stops it.
 */
export async function startLiveUpdates(httpServer, db, log) {
  // While the relay was cut off, other processes may have announced changes.
  const onListening = () => io.local.emit('changed');
  const relay = db.pool && createRelay(db.pool, { log, onListening });
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    connectTimeout: 15_000,
    adapter: relay?.adapter,
  });

  io.use(async (socket, next) => {
    try {
      socket.data.rooms = await db.read(
        String(socket.handshake.auth.token),
        ({ actor, tokenHash }) => [memberRoom(actor.id), sessionRoom(tokenHash)],
      );
      next();
    } catch (error) {
      next(new Error(error instanceof Refusal ? error.code : 'unavailable'));
    }
  });
  io.on('connection', async (socket) => {
    await socket.join(socket.data.rooms);
    // A session that ended between the check above and the join found no socket to close.
    await db
      .read(String(socket.handshake.auth.token), () => {})
      .catch(() => socket.disconnect(true));
  });

  // With no rooms, socket.io would address everyone.
  db.notices.on('changed', ({ memberIds, senderSocket }) => {
    if (memberIds.length === 0) return;
    // The sender pulls by itself. Any other room's name would let it silence a colleague.
    const sender =
      typeof senderSocket === 'string' && SOCKET_ID.test(senderSocket) ? senderSocket : [];
    io.to(memberIds.map(memberRoom)).except(sender).emit('changed');
  });
  db.notices.on('signedOut', ({ tokenHashes }) => {
    if (tokenHashes.length > 0) io.in(tokenHashes.map(sessionRoom)).disconnectSockets(true);
  });

  await relay?.settled();
  return async () => {
    await relay?.settled();
    await io.close();
  };
}
