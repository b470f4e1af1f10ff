import { HEADERS } from '@lead-capture/core';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { answerErrors, unknownRoute } from './middleware/errors.js';
import { agreeOnProtocol } from './middleware/protocol.js';
import { requestLog } from './middleware/requestLog.js';
import { webApp } from './middleware/webApp.js';
import { apiRoutes } from './routes/index.js';

const CONTENT_SECURITY = {
  'script-src': ["'self'", "'wasm-unsafe-eval'", 'blob:'],
  'worker-src': ["'self'", 'blob:'],
  'img-src': ["'self'", 'data:', 'blob:'],
  'media-src': ["'self'", 'blob:'],
  // Sign-in lets the user name any server.
  'connect-src': ['*', 'data:', 'blob:'],
  'upgrade-insecure-requests': null,
};

export function createApp({ db, log, webFolder, trustProxy, ...settings }) {
  const app = express().set('etag', false).set('trust proxy', trustProxy);
  app.use(requestLog(log));
  app.use(
    helmet({
      contentSecurityPolicy: { directives: CONTENT_SECURITY },
      strictTransportSecurity: { includeSubDomains: false },
    }),
  );
  // Any origin may call: the token is sent by hand, never by the browser as a cookie would be.
  app.use(cors({ exposedHeaders: [...Object.values(HEADERS), 'Retry-After'], maxAge: 7200 }));
  app.use((_req, res, next) => {
    res.set({ [HEADERS.server]: '1', 'Cache-Control': 'no-store' });
    next();
  });
  app.use(agreeOnProtocol);
  app.use(apiRoutes(db, { ...settings, log }));
  if (webFolder) app.use(webApp(webFolder, log));
  app.use(unknownRoute, answerErrors(log));
  return app;
}
