import { randomUUID } from 'node:crypto';

// Phones sync all day, so what went well is logged only on request.
function levelOf(req, { statusCode }) {
  if (statusCode === 429) return 'warn';
  return req.route && statusCode >= 400 ? 'info' : 'debug';
}

/** Logs the route's pattern and never its address or body, which can hold contact details. */
export const requestLog = (log) => (req, res, next) => {
  const started = performance.now();
  req.id = randomUUID();
  res.set('X-Request-Id', req.id);
  res.on('finish', () => {
    const ms = Math.round(performance.now() - started);
    const entry = {
      id: req.id,
      method: req.method,
      route: req.route?.path,
      status: res.statusCode,
      code: res.locals.errorCode,
      ms,
    };
    log[levelOf(req, res)](entry, 'request');
  });
  next();
};
