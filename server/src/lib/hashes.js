import { createHash } from 'node:crypto';

export const sha256 = (data) => createHash('sha256').update(data).digest('hex');

/** Tokens and codes are stored hashed, so a copy of the database opens no session. */
export const hashToken = sha256;
