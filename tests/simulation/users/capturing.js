import { isOrganiser } from '@lead-capture/core';
import { ANY, DAYS, onRecord, pickAssignee, VISITORS } from './choices.js';

const JPEG_START = Buffer.from('ffd8ffe0', 'hex');

async function capture(scene) {
  const { phone, device, random, ledger } = scene;
  const id = random.uuid();
  const type = ledger.typingFor(id, phone.member);
  const visitor = random.below(VISITORS);
  const values = {
    kind: random.chance(0.8) ? 'lead' : 'contact',
    first_name: `Visitor ${visitor}`,
    email: `visitor${visitor}@fair.example`,
    job_title: random.chance(0.5) ? type.text('Title') : null,
    notes: type.text('Note'),
    tags: [type.text('Tag')],
  };
  if (values.kind === 'lead') {
    values.event_id = random.pick(await device.events.list())?.id;
    values.assignee_id = await pickAssignee(scene);
  }
  const card = random.chance(0.3) ? Buffer.concat([JPEG_START, Buffer.from(id)]) : null;
  const candidates = (await device.people.duplicates(values)).map(({ record }) => record);
  const choice = random.chance(0.5)
    ? { mergeInto: candidates[0] }
    : { distinctFrom: candidates.map((record) => record.id) };
  await device.people.create(values, { id, image: card?.toString('base64'), ...choice });
  ledger.captures.push({ id, card });
  ledger.saved(values);
}

async function changeEvents({ device, random }) {
  if (!isOrganiser((await device.team()).me)) return;
  const name = `Fair ${random.below(1000)}`;
  const event = random.pick([...(await device.events.list()), null]);
  if (!event)
    await device.events.create({ name, start_date: DAYS[0], end_date: DAYS[2], cost_cents: 0 });
  else if (random.chance(0.5)) await device.events.update(event, { name });
  else await device.events.remove(event.id);
}

export const capturing = {
  capture: [8, capture],
  viewCard: [2, onRecord(ANY, (record, { device }) => device.cards.of(record))],
  changeEvents: [2, changeEvents],
};
