// How simulated users pick what to work on.
import { assignableMembers } from '@lead-capture/core';

// Few enough for colleagues to meet the same visitor.
export const VISITORS = 6;
export const DAYS = ['2026-03-01', '2026-03-02', '2026-03-09'];
export const LEADS = ['lead'];
export const ANY = ['lead', 'contact'];

export async function recordsOn(device, kinds = ANY) {
  const records = [];
  for (const kind of kinds) records.push(...(await device.people.list({ kind })));
  return records;
}

/** Often one of the oldest, so that colleagues get in each other's way. */
export async function pickRecord({ device, random }, kinds) {
  const records = await recordsOn(device, kinds);
  return random.pick(random.chance(0.6) ? records.slice(-2) : records);
}

/** An action on one of the phone's records, skipped when it has none. Its scene has `type`. */
export const onRecord = (kinds, act) => async (scene) => {
  const record = await pickRecord(scene, kinds);
  if (!record) return;
  await act(record, { ...scene, type: scene.ledger.typingFor(record.id, scene.phone.member) });
};

export async function pickAssignee({ device, random }) {
  const { me, members } = await device.team();
  const byName = (a, b) => a.display_name.localeCompare(b.display_name);
  return random.pick([...assignableMembers(me, members).sort(byName), null])?.id ?? null;
}
