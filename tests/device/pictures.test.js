import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LEADS, sync, withServer } from './rules/phones.js';

const jpeg = (mark) => Buffer.from(`ffd8ffe0${mark}`, 'hex').toString('base64');
const [FRONT, BACK, OTHER_FRONT, OTHER_BACK] = ['01', '02', '03', '04'].map(jpeg);
const BOTH_SIDES = [
  [null, FRONT],
  ['back', BACK],
];
const NOOR = { ...LEADS, first_name: 'Noor', phone: '020 7946 0555' };

const openPhones = withServer();

async function picturesOn(phone, id) {
  const person = await phone.people.get(id);
  const pictures = await phone.cards.list(person);
  return Promise.all(pictures.map(async (one) => [one.side, await phone.cards.of(person, one)]));
}

test('both sides of a card show on every phone, before and after a merge', async (t) => {
  const { organiser, sam } = await openPhones(t, { sam: {} });
  await sam.sync.setOnline(false);
  const { id } = await sam.people.create(NOOR, { image: FRONT, backImage: BACK });
  assert.deepEqual(await picturesOn(sam, id), BOTH_SIDES);
  await sync(sam, sam, organiser);
  assert.deepEqual(await picturesOn(sam, id), BOTH_SIDES);
  assert.deepEqual(await picturesOn(organiser, id), BOTH_SIDES);

  const second = await organiser.people.create(NOOR, { image: OTHER_FRONT, backImage: OTHER_BACK });
  await sync(organiser, organiser);
  await organiser.people.merge(id, second.id);
  await sync(organiser, sam);
  for (const phone of [organiser, sam]) {
    const images = (await picturesOn(phone, id)).map(([, image]) => image);
    assert.equal(images[0], FRONT);
    assert.deepEqual(images.toSorted(), [FRONT, BACK, OTHER_FRONT, OTHER_BACK].toSorted());
  }
});

test('a contact made from a lead has both sides of its card', async (t) => {
  const { organiser, sam } = await openPhones(t, { sam: {} });
  await sam.sync.setOnline(false);
  const lead = await sam.people.create(NOOR, { image: FRONT, backImage: BACK });
  const { contact_id } = await sam.people.convert(lead.id, { deal_value_cents: 0 });
  await sync(sam, sam, organiser);
  assert.deepEqual(await picturesOn(organiser, contact_id), BOTH_SIDES);
});

test('two organisers’ changes to an event’s tags are both kept', async (t) => {
  const { organiser, olga } = await openPhones(t, { olga: { role: 'organiser' } });
  const days = { start_date: '2027-03-01', end_date: '2027-03-02' };
  const tags = ['Dosing', 'Pumps'];
  const event = await organiser.events.create({ name: 'Harbour Expo', ...days, tags });
  await sync(organiser, olga);
  await olga.sync.setOnline(false);
  await olga.events.update(event, { tags: ['Dosing'] });
  await organiser.events.update(event, { tags: [...tags, 'Wants demo'] });
  await sync(organiser, olga, organiser);
  assert.deepEqual((await organiser.events.list())[0].tags, ['Dosing', 'Wants demo']);
});
