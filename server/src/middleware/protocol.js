import { checkProtocol, HEADERS, PROTOCOL, PUSH_TYPES } from '@lead-capture/core';

const PLAIN_TYPES = new Map([
  [PUSH_TYPES.json, 'application/json'],
  [PUSH_TYPES.gzip, 'application/gzip'],
]);

/** Says which version this server speaks, and puts the caller's in `req.syncProtocol`. */
export function agreeOnProtocol(req, res, next) {
  res.set(HEADERS.protocol, String(PROTOCOL));
  req.syncProtocol = checkProtocol(req.get(HEADERS.protocol));
  const plainType = PLAIN_TYPES.get(req.get('Content-Type'));
  if (plainType) req.headers['content-type'] = plainType;
  next();
}
