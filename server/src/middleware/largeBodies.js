import { createTurns } from '../services/turns.js';

// More than one, so that an upload that stalled on dead Wi-Fi does not hold up its own retry.
const AT_ONCE_PER_ACCOUNT = 4;

/** False when the sender has gone. The parser never reports a gzipped body that was cut off. */
function readBody(parser, req, res) {
  return new Promise((resolve, reject) => {
    if (req.socket.destroyed) return resolve(false);
    res.once('close', () => resolve(false));
    parser(req, res, (error) => (error ? reject(error) : resolve(true)));
  });
}

/**
 * Gives `withLargeBody(parser, handler)`. The body is read only for a member with a valid session,
 * and a few at a time, because a few kilobytes of gzip can ask for megabytes of memory.
 */
export function largeBodies(db) {
  const inTurn = createTurns(AT_ONCE_PER_ACCOUNT);

  return (parser, handler) => async (req, res) => {
    const memberId = await db.read(req.token, ({ actor }) => actor.id);
    await inTurn(memberId, async () => {
      if (await readBody(parser, req, res)) await handler(req, res);
    });
  };
}
