// What the server also has stays on the phone within bounds. Unsent work never expires.
import { clockOffset } from './actionTime.js';
import { rebuildKeys } from './lookalikes.js';

// How old a backup may be for this phone to make up for all that it lacks.
const KEPT_MS = 60 * 24 * 60 * 60 * 1000;
const SETTLED_ITEMS_KEPT = 20_000;
const IMAGE_BYTES_KEPT = { sent: 150_000_000, cached: 50_000_000 };

const oldestKept = (now) => new Date(now - KEPT_MS).toISOString();

export async function expireImages(tx, now) {
  for (const [state, bytesKept] of Object.entries(IMAGE_BYTES_KEPT)) {
    await tx.run(
      `DELETE FROM images WHERE position IN (
         SELECT position FROM (
           SELECT position, created_at, sum(octet_length(data)) OVER (ORDER BY position DESC) AS bytes
           FROM images WHERE state = ?)
         WHERE created_at < ? OR bytes > ?)`,
      [state, oldestKept(now), bytesKept],
    );
  }
}

const expireSettled = (tx, now) =>
  tx.run(
    `DELETE FROM outbox WHERE state = 'settled'
       AND (coalesce(applied_at, created_at) < ? OR position <= (SELECT max(position) FROM outbox) - ${SETTLED_ITEMS_KEPT})`,
    [oldestKept(now)],
  );

/** A file of version 1 never shrinks until it has been written afresh. */
async function makeShrinkable(sql) {
  const [{ auto_vacuum }] = await sql.all('PRAGMA auto_vacuum');
  if (auto_vacuum) return;
  await sql.exec('PRAGMA auto_vacuum = FULL; VACUUM');
  await rebuildKeys(sql);
}

/** For each start. A phone too full for it must still open, to show and send what it holds. */
export async function tidyUp(store, now) {
  try {
    await store.write(async (tx) => {
      await expireSettled(tx, now.getTime() + (await clockOffset(tx)));
      await expireImages(tx, now);
    });
    await store.read(makeShrinkable);
  } catch (error) {
    if (error.code !== 'phone_full') throw error;
  }
}
