import express from 'express';
import multer from 'multer';

export const BODY_LIMITS = { form: 16 * 1024, push: 8 * 1024 * 1024, image: 500 * 1024 };

export const formBody = express.json({ limit: BODY_LIMITS.form });

// An Android phone cannot send Content-Encoding, so it sends gzipped JSON as application/gzip.
function gzipTypeAsEncoding(req, _res, next) {
  if (req.is('application/gzip')) {
    Object.assign(req.headers, { 'content-type': 'application/json', 'content-encoding': 'gzip' });
  }
  next();
}

export const pushBody = [gzipTypeAsEncoding, express.json({ limit: BODY_LIMITS.push })];

/** An image comes as a multipart form, or as the whole body, which is simpler for a phone. */
export const imageBody = [
  express.raw({ type: 'image/*', limit: BODY_LIMITS.image }),
  multer({
    limits: { fileSize: BODY_LIMITS.image, files: 1, fields: 5, fieldSize: 200, parts: 8 },
  }).single('image'),
];
