import { ANY, onRecord, recordsOn } from './choices.js';

/** Mostly with a colleague's record, whose owner may then lose sight of their own. */
async function merge(record, { device, random }) {
  const records = await recordsOn(device);
  const colleagues = records.filter(({ owner_id }) => owner_id !== record.owner_id);
  const other = random.pick(colleagues.length > 0 && random.chance(0.7) ? colleagues : records);
  await device.people.merge(record.id, other.id);
}

export const merging = {
  merge: [4, onRecord(ANY, merge)],
};
