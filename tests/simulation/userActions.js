// What users do, through the device's public API. Each text is unique, and goes into the ledger once
// the app has said that it is saved.
import { allowedMoves, assignableMembers, canManage, isOrganiser } from '@lead-capture/core';

const JPEG_START = Buffer.from('ffd8ffe0', 'hex');
// Few enough for colleagues to meet the same visitor.
const VISITORS = 10;
const TAGS = ['demo', 'price', 'press', 'partner'];
const DAYS = ['2026-03-01', '2026-03-02', '2026-03-09'];

export const createLedger = () => ({
  captures: [],
  outcomes: [],
  notes: [],
  /** Notes that someone replaced after reading them. */
  overwritten: new Set(),
  /** The items that users chose to discard. */
  discarded: [],
  texts: 0,
});

const uniqueText = (ledger, kind) => `${kind} #${++ledger.texts}.`;

async function recordsOn(device, kinds = ['lead', 'contact']) {
  const records = [];
  for (const kind of kinds) records.push(...(await device.people.list({ kind })));
  return records;
}

/** An action on one of the phone's records, skipped when it has none. */
const onRecord = (kinds, act) => async (scene) => {
  const record = scene.random.pick(await recordsOn(scene.device, kinds));
  if (record) await act(record, scene);
};

async function pickAssignee({ device, random }) {
  const { me, members } = await device.team();
  const byName = (a, b) => a.display_name.localeCompare(b.display_name);
  return random.pick([...assignableMembers(me, members).sort(byName), null])?.id ?? null;
}

async function capture(scene) {
  const { device, random, ledger } = scene;
  const visitor = random.below(VISITORS);
  const values = {
    kind: random.chance(0.8) ? 'lead' : 'contact',
    first_name: `Visitor ${visitor}`,
    email: `visitor${visitor}@fair.example`,
    notes: uniqueText(ledger, 'Note'),
    tags: [random.pick(TAGS)],
  };
  if (values.kind === 'lead') {
    values.event_id = random.pick(await device.events.list())?.id;
    values.assignee_id = await pickAssignee(scene);
  }
  const id = random.uuid();
  const card = random.chance(0.3) ? Buffer.concat([JPEG_START, Buffer.from(id)]) : null;
  const candidates = (await device.people.duplicates(values)).map(({ record }) => record);
  const choice = random.chance(0.5)
    ? { mergeInto: candidates[0] }
    : { distinctFrom: candidates.map((record) => record.id) };
  await device.people.create(values, { id, image: card?.toString('base64'), ...choice });
  ledger.captures.push({ id, card });
  ledger.notes.push(values.notes);
}

async function edit(record, { device, random, ledger }) {
  if (random.chance(0.5)) {
    const change = random.pick([
      { tags: [random.pick(TAGS), random.pick(TAGS)] },
      { job_title: uniqueText(ledger, 'Title') },
      { email: `visitor${random.below(VISITORS)}@fair.example` },
    ]);
    await device.people.update(record, change);
    return;
  }
  const notes = uniqueText(ledger, 'Note');
  await device.people.update(record, { notes });
  ledger.notes.push(notes);
  ledger.overwritten.add(record.notes);
}

async function followUp(record, { device, random, ledger }) {
  const [id, outcome] = [random.uuid(), uniqueText(ledger, 'Outcome')];
  const values = { type: 'call', outcome, next_date: random.pick([null, ...DAYS]) };
  await device.people.logFollowUp(record.id, values, { id });
  ledger.outcomes.push({ id, outcome });
}

async function changeStatus(lead, { device, random }) {
  const status = random.pick(allowedMoves(lead, (await device.team()).me));
  if (!status) return;
  await device.people.update(
    lead,
    status === 'won' ? { status, deal_value_cents: 5000 } : { status },
  );
}

async function reassign(lead, scene) {
  if (!canManage((await scene.device.team()).me)) return;
  await scene.device.people.update(lead, { assignee_id: await pickAssignee(scene) });
}

async function merge(record, { device, random }) {
  const other = random.pick(await recordsOn(device));
  await device.people.merge(record.id, other.id);
}

async function convert(lead, { device, random }) {
  const contact = random.chance(0.3) && random.pick(await recordsOn(device, ['contact']));
  await device.people.convert(lead.id, { deal_value_cents: 9000, link_to: contact?.id });
}

async function changeEvents({ device, random, ledger }) {
  if (!isOrganiser((await device.team()).me)) return;
  const name = uniqueText(ledger, 'Fair');
  const event = random.pick([...(await device.events.list()), null]);
  if (!event)
    await device.events.create({ name, start_date: DAYS[0], end_date: DAYS[2], cost_cents: 0 });
  else if (random.chance(0.5)) await device.events.update(event, { name });
  else await device.events.remove(event.id);
}

async function discard({ device, ledger }, problem) {
  const listed = async () => Object.values(await device.outbox.list()).flat();
  const before = await listed();
  await device.outbox.discard(problem.id);
  const dependents = before.filter(({ subjects }) => subjects?.includes(problem.payload?.id));
  ledger.discarded.push(problem, ...(problem.dependents > 0 ? dependents : []));
}

async function reviewProblem(scene) {
  const { device, random, ledger } = scene;
  const problem = random.pick((await device.outbox.list()).problems);
  if (!problem) return;
  const choice = random.pick(['retry', 'discard', 'revise']);
  if (choice === 'discard') return discard(scene, problem);
  if (choice === 'retry' || !problem.form) return device.outbox.retry(problem.id);
  const { before, values } = problem.form;
  await device.outbox.revise(problem.id, { ...values, assignee_id: before?.assignee_id ?? null });
  ledger.overwritten.add(before?.notes);
}

const LEADS = ['lead'];
const ANY = undefined;

/** Each is `[weight, act({phone, device, random, ledger})]`. */
export const USER_ACTIONS = {
  capture: [8, capture],
  edit: [6, onRecord(ANY, edit)],
  followUp: [5, onRecord(ANY, followUp)],
  changeStatus: [2, onRecord(LEADS, changeStatus)],
  reassign: [5, onRecord(LEADS, reassign)],
  merge: [2, onRecord(ANY, merge)],
  convert: [2, onRecord(LEADS, convert)],
  remove: [
    2,
    onRecord(ANY, async ({ id }, { phone, device }) =>
      phone.undos.push(await device.people.remove(id)),
    ),
  ],
  undo: [3, ({ phone }) => phone.undos.pop()?.()],
  viewCard: [2, onRecord(ANY, (record, { device }) => device.cards.of(record))],
  changeEvents: [3, changeEvents],
  reviewProblem: [3, reviewProblem],
};
