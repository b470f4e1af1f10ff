import { allowedMoves, canManage } from '@lead-capture/core';
import { ANY, DAYS, LEADS, onRecord, pickAssignee, VISITORS } from './choices.js';

/** New values for some fields of the form that shows `shown`. What they replace is given up. */
export function fillIn(shown, { random, ledger, type }) {
  const changes = {};
  if (random.chance(0.5)) changes.notes = type.text('Note');
  if (random.chance(0.5)) changes.job_title = type.text('Title');
  if (random.chance(0.4)) {
    changes.tags = [...(shown.tags ?? []).slice(random.below(2)), type.text('Tag')];
  }
  const replaced = Object.keys(changes).flatMap((name) => shown[name] ?? []);
  ledger.givenUp(replaced.filter((value) => !changes.tags?.includes(value)));
  return changes;
}

async function pickMove(record, { device, random, type }) {
  if (record.kind !== 'lead') return {};
  if (record.status === 'won' && random.chance(0.5)) return { deal_value_cents: type.amount() };
  const status = random.pick(allowedMoves(record, (await device.team()).me));
  return status === 'won' ? { status, deal_value_cents: type.amount() } : { status };
}

async function save(record, changes, { device, ledger }) {
  await device.people.update(record, changes);
  ledger.saved(changes);
}

async function edit(record, scene) {
  const { random } = scene;
  const changes = fillIn(record, scene);
  if (random.chance(0.1)) changes.email = `visitor${random.below(VISITORS)}@fair.example`;
  if (random.chance(0.5)) Object.assign(changes, await pickMove(record, scene));
  await save(record, changes, scene);
}

async function reassign(lead, scene) {
  if (!canManage((await scene.device.team()).me)) return;
  await save(lead, { assignee_id: await pickAssignee(scene) }, scene);
}

async function followUp(record, { device, random, ledger, type }) {
  const [id, outcome] = [random.uuid(), type.text('Outcome')];
  const values = { type: 'call', outcome, next_date: random.pick([null, ...DAYS]) };
  await device.people.logFollowUp(record.id, values, { id });
  ledger.outcomes.push({ id, outcome });
  ledger.saved(outcome);
}

async function correctFollowUp(record, { phone, device, random, ledger }) {
  const history = await device.people.history(record);
  const own = history.filter((one) => one.isFollowUp && one.author_id === phone.member.id);
  const before = random.pick(own);
  if (!before) return;
  ledger.givenUp(before.outcome);
  if (random.chance(0.3)) {
    await device.people.deleteFollowUp(before);
    return;
  }
  const outcome = ledger.typingFor(before.person_id, phone.member).text('Outcome');
  ledger.corrected(before.outcome, outcome);
  await device.people.correctFollowUp(before, { outcome, next_date: random.pick([null, ...DAYS]) });
  ledger.saved(outcome);
}

const planNextDate = (lead, scene) =>
  save(lead, { next_follow_up: scene.random.pick([null, ...DAYS]) }, scene);

export const editing = {
  edit: [12, onRecord(ANY, edit)],
  changeStatus: [
    3,
    onRecord(LEADS, async (lead, scene) => save(lead, await pickMove(lead, scene), scene)),
  ],
  reassign: [4, onRecord(LEADS, reassign)],
  followUp: [4, onRecord(ANY, followUp)],
  correctFollowUp: [4, onRecord(ANY, correctFollowUp)],
  planNextDate: [1, onRecord(LEADS, planNextDate)],
};
