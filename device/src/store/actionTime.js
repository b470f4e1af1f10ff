// The time that the user's work carries: the phone's clock, corrected by what the server last said.
import { getMeta, getTeam, setMeta } from './meta.js';

const TOLERANCE_MS = 2000;

/** `offset` is what the phone's clock lacks, and `latest` the last time known to have passed. */
async function getClock(tx) {
  const known = await getMeta(tx, 'clock');
  return known ?? { offset: 0, latest: Date.parse((await getTeam(tx)).me.created_at) || 0 };
}

export const clockOffset = async (tx) => (await getMeta(tx, 'clock'))?.offset ?? 0;

/** The server said `serverTime` between the phone's `askedAt` and `answeredAt`. All are in ms. */
export async function noteServerTime(tx, { serverTime, askedAt, answeredAt }) {
  if (Number.isNaN(serverTime)) return;
  const explainsIt = (offset) =>
    askedAt + offset - TOLERANCE_MS <= serverTime &&
    serverTime <= answeredAt + offset + TOLERANCE_MS;
  const offset = [0, await clockOffset(tx)].find(explainsIt) ?? serverTime - answeredAt;
  await setMeta(tx, 'clock', { offset, latest: serverTime });
}

/** Later than all that this phone has done or heard of, even if its clock has since fallen back. */
export async function takeActionTime(tx, clock) {
  const { offset, latest } = await getClock(tx);
  const time = Math.max(clock.now().getTime() + offset, latest + 1);
  await setMeta(tx, 'clock', { offset, latest: time });
  return new Date(time);
}
