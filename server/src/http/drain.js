import { EventEmitter, once } from 'node:events';

const GRACE_MS = 20_000;

/**
 * Gives `drain()`, which lets the requests in flight finish and then ends every connection.
 * `server.close()` alone would wait for each phone that has gone out of range.
 */
export function watchRequests(server) {
  const sockets = new Set();
  const inFlight = new Set();
  const progress = new EventEmitter();
  let isDraining = false;

  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  server.prependListener('request', (_req, res) => {
    if (isDraining) res.setHeader('Connection', 'close');
    inFlight.add(res);
    res.on('close', () => {
      inFlight.delete(res);
      if (inFlight.size === 0) progress.emit('idle');
    });
  });

  return async function drain() {
    isDraining = true;
    server.close();
    for (const res of inFlight) if (!res.headersSent) res.setHeader('Connection', 'close');
    if (inFlight.size > 0) {
      const giveUp = setTimeout(() => progress.emit('idle'), GRACE_MS);
      await once(progress, 'idle');
      clearTimeout(giveUp);
    }
    for (const socket of sockets) socket.destroy();
  };
}
