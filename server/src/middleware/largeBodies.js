import { createTurns } from '../lib/turns.js';
import { BYTES } from './bodies.js';

// More than one, so that an upload that stalled on dead Wi-Fi does not hold up its own retry.
export const AT_ONCE_PER_ACCOUNT = 4;

// Every route reads this much of a form before it knows the sender.
const isSmall = (req) =>
  Number(req.get('Content-Length')) <= BYTES.form && req.is('json') && !req.get('Content-Encoding');

/** False when the sender has gone. The parser never reports a gzipped body that was cut off. */
function readBody(parser, req, res) {
  return new Promise((resolve, reject) => {
    if (req.socket.destroyed) return resolve(false);
    res.once('close', () => resolve(false));
    parser(req, res, (error) => (error ? reject(error) : resolve(true)));
  });
}

/**
 * Gives `withLargeBody(parser, handler)`. A large body is read only for a member with a valid session,
 * and a few at a time, because a few kilobytes of gzip can ask for megabytes of memory.
 */
export function largeBodies(db) {
  const inTurn = createTurns(AT_ONCE_PER_ACCOUNT);

  return (parser, handler) => async (req, res) => {
    async function serve() {
      if (await readBody(parser, req, res)) await handler(req, res);
    }
    if (isSmall(req)) return serve();
    await inTurn(await db.read(req.token, ({ actor }) => actor.id), serve);
  };
}
