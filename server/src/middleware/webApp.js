import fs from 'node:fs';
import path from 'node:path';
import compression from 'compression';
import express, { Router } from 'express';

const NOT_BUILT =
  'The browser app has not been built. Run "npm start" in the project folder to build it. ' +
  'Phones can use this server without it.';

function setHeaders(res, file) {
  const isHashed = /[.-][0-9a-f]{32}[.@]/.test(file);
  res.set('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** The browser build. Its bundles have hashed names; everything else is checked on each visit. */
export function webApp(folder, log) {
  if (!fs.existsSync(path.join(folder, 'index.html'))) log.warn(NOT_BUILT);
  return Router()
    .use(compression(), express.static(folder, { setHeaders }))
    .get('/', (_req, res) => res.status(503).type('text').send(NOT_BUILT));
}
