import { Refusal } from '@lead-capture/core';
import { describeError } from '../config/log.js';
import { isDiskFull } from '../db/engines/disk.js';

const PATIENCE_MS = 5000;

function probe(db) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No answer in time.')), PATIENCE_MS);
    db.asSystem((session) => session.system('SELECT FROM organisations LIMIT 1'))
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const healthController = (db, log) => async (_req, res) => {
  try {
    await probe(db);
  } catch (error) {
    const problem = isDiskFull(error) ? 'disk is full' : 'database does not answer';
    log.error(describeError(error), `the ${problem}`);
    throw new Refusal(503, 'unavailable', `The ${problem}.`);
  }
  res.json({ status: 'ok' });
};
