import { Refusal } from '@lead-capture/core';
import { describeError } from '../config/log.js';
import { isDiskFull } from '../db/engines/disk.js';
import { diskIsFull } from '../services/room.js';

function asRefusal(error, req, log) {
  if (error instanceof Refusal) return error;
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(error.status, 'bad_request', 'The request could not be read.');
  }
  if (isDiskFull(error)) {
    log.error({ id: req.id }, 'the disk is full');
    return diskIsFull();
  }
  log.error({ id: req.id, ...describeError(error) }, 'request failed');
  return new Refusal(500, 'server_error', 'The server failed. Try again.', { request_id: req.id });
}

export function unknownRoute(_req, _res, next) {
  next(new Refusal(404, 'not_found', 'There is no such route.'));
}

export const answerErrors = (log) => (error, req, res, _next) => {
  const refusal = asRefusal(error, req, log);
  if (res.headersSent) return res.destroy();
  if (refusal.details.retry_after) res.set('Retry-After', String(refusal.details.retry_after));
  res.locals.errorCode = refusal.code;
  res.status(refusal.status).json({ error: refusal });
};
