import { randomUUID } from 'node:crypto';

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
      ms,
    };
    log[req.route ? 'info' : 'debug'](entry, 'request');
  });
  next();
};
