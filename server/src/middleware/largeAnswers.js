import { createTurns } from '../lib/turns.js';
import { AT_ONCE_PER_ACCOUNT } from './largeBodies.js';

/** Resolves once the answer has left this process, or its reader has gone. */
function delivery({ socket }, res) {
  return new Promise((resolve) => {
    // An answer that waits behind another on its connection is never closed itself.
    socket.once('close', resolve);
    res.once('close', () => resolve(void socket.off('close', resolve)));
  });
}

/** An answer stays in memory until it is read, so `handler` gives an account only a few at a time. */
export function withLargeAnswer(db, handler) {
  const inTurn = createTurns(AT_ONCE_PER_ACCOUNT);

  return async (req, res) =>
    inTurn((await db.holderOf(req.token)).id, async () => {
      if (req.socket.destroyed) return;
      const delivered = delivery(req, res);
      await handler(req, res);
      await delivered;
    });
}
