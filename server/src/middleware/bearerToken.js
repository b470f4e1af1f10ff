import { signedOut } from '../db/database.js';

/** The session itself is checked inside the request's transaction. */
export function bearerToken(req, _res, next) {
  [, req.token] = /^Bearer +(\S+)$/i.exec(req.get('Authorization')) ?? [];
  next(req.token ? undefined : signedOut());
}
