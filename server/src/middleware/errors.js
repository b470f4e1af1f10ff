import { Refusal } from '@lead-capture/core';
import { MulterError } from 'multer';
import { BODY_LIMITS } from './bodies.js';

const tooLarge = (bytes) => new Refusal(413, 'too_large', `Send at most ${bytes} bytes here.`);

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') return tooLarge(error.limit);
  if (error.code === 'LIMIT_FILE_SIZE') return tooLarge(BODY_LIMITS.image);
  if (error instanceof MulterError) return new Refusal(400, 'bad_request', `${error.message}.`);
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(error.status, 'bad_request', 'The request could not be read.');
  }
  return null;
}

export function unknownRoute(_req, _res, next) {
  next(new Refusal(404, 'not_found', 'There is no such route.'));
}

export const answerErrors = (log) => (error, req, res, _next) => {
  let refusal = asRefusal(error);
  if (!refusal) {
    // A database's message can quote a row, so only the code and the place are logged.
    const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
    log.error({ id: req.id, name: error.name, code: error.code, frames }, 'request failed');
    refusal = new Refusal(500, 'server_error', 'The server failed. Try again.', {
      request_id: req.id,
    });
  }
  res.status(refusal.status).json({ error: refusal });
};
