import express from 'express';

/** The browser build. Its bundles have hashed names; everything else is checked on each visit. */
export const webApp = (folder) =>
  express.static(folder, {
    setHeaders(res, file) {
      const isHashed = /[.-][0-9a-f]{32}[.@]/.test(file);
      res.set('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
