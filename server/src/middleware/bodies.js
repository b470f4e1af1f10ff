import { LIMITS, Refusal } from '@lead-capture/core';
import express, { Router } from 'express';
import multer, { MulterError } from 'multer';

export const BYTES = { form: 16 * 1024, push: 8 * 1024 * 1024, image: LIMITS.imageBytes };
const MULTIPART_OVERHEAD = 16 * 1024;
const MOST_JSON_VALUES = 250_000;

const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

const tooLarge = (bytes) => new Refusal(413, 'too_large', `Send at most ${bytes} bytes here.`);

function countJsonValues(bytes) {
  let count = 0;
  let isInText = false;
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) isInText = !isInText;
    else if (byte === BACKSLASH) at += 1;
    else if (!isInText && (byte === COMMA || byte === BRACKET || byte === BRACE)) count += 1;
  }
  return count;
}

// Parsed, 8 MB of `[[[[` or `{},{},` would take hundreds of megabytes.
function checkBeforeParsing(req, _res, bytes, charset) {
  req.bodyBytes = bytes.length;
  if (charset !== 'utf-8') throw new Refusal(415, 'bad_request', 'Send JSON as UTF-8.');
  if (bytes.length > MOST_JSON_VALUES && countJsonValues(bytes) > MOST_JSON_VALUES) {
    throw new Refusal(413, 'too_large', `Send at most ${MOST_JSON_VALUES} JSON values at a time.`);
  }
}

function explain(error, limit) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large' || error.code === 'LIMIT_FILE_SIZE') return tooLarge(limit);
  if (error.type === 'entity.parse.failed') {
    return new Refusal(400, 'bad_request', 'The body is not a JSON object.');
  }
  const message =
    error instanceof MulterError ? `${error.message}.` : 'The body could not be read.';
  return new Refusal(error.status === 415 ? 415 : 400, 'bad_request', message);
}

function bodyOfAtMost(limit, parsers, { overhead = 0 } = {}) {
  return Router()
    .use((req, _res, next) => {
      // The parsers would read all of it before they answer.
      const isTooLarge = Number(req.get('Content-Length')) > limit + overhead;
      next(isTooLarge ? tooLarge(limit) : undefined);
    })
    .use(parsers)
    .use((error, _req, _res, next) => next(explain(error, limit)));
}

const jsonBody = (limit) =>
  bodyOfAtMost(limit, express.json({ limit, verify: checkBeforeParsing }));

// An Android phone cannot send Content-Encoding, so it sends gzipped JSON as application/gzip.
function gzipTypeAsEncoding(req, _res, next) {
  if (req.is('application/gzip')) {
    Object.assign(req.headers, { 'content-type': 'application/json', 'content-encoding': 'gzip' });
  }
  next();
}

export const formBody = jsonBody(BYTES.form);
export const pushBody = Router().use(gzipTypeAsEncoding, jsonBody(BYTES.push));

/** An image comes as a multipart form, or as the whole body, which is simpler for a phone. */
export const imageBody = bodyOfAtMost(
  BYTES.image,
  [
    express.raw({ type: 'image/*', limit: BYTES.image }),
    multer({
      limits: {
        fileSize: BYTES.image,
        files: 1,
        fields: 5,
        fieldSize: 200,
        fieldNestingDepth: 0,
        parts: 8,
      },
    }).single('image'),
  ],
  { overhead: MULTIPART_OVERHEAD },
);
