import { ANY, onRecord, recordsOn } from './choices.js';

/** Mostly with a colleague's record, whose owner may then lose sight of their own. */
async function merge(record, { device, random }) {
  const records = await recordsOn(device);
  const colleagues = records.filter(({ owner_id }) => owner_id !== record.owner_id);
  const other = random.pick(colleagues.length > 0 && random.chance(0.7) ? colleagues : records);
  await device.people.merge(record.id, other.id, random.chance(0.3) ? ['job_title', 'email'] : []);
}

/** Any merge that a timeline on this phone offers to undo. */
async function unmerge({ device, random }) {
  const offered = [];
  for (const { id } of await recordsOn(device)) {
    for (const { mergedId } of await device.people.timeline(id)) {
      if (mergedId) offered.push([id, mergedId]);
    }
  }
  if (offered.length > 0) await device.people.unmerge(...random.pick(offered.sort()));
}

export const merging = {
  merge: [4, onRecord(ANY, merge)],
  unmerge: [4, unmerge],
};
