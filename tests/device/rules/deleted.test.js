import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openPhone } from '../../support/phone.js';
import { CONTACTS, LEADS, sync, withServer } from './phones.js';

const openPhones = withServer();

const add = (phone, first_name, values) =>
  phone.people.create({ ...LEADS, first_name, email: `${first_name}@a.example`, ...values });
const deletedOn = async (phone) => phone.people.deleted((await phone.api.deletedPeople()).people);
const names = (people) => people.map(({ first_name }) => first_name).sort();

test('another phone lists what its user could see, but no merged record, and restores it', async (t) => {
  const { team, organiser, sam, tess } = await openPhones(t, { sam: {}, tess: {} });
  const [ann, bo] = [await add(sam, 'Ann'), await add(sam, 'Bo', CONTACTS)];
  await sam.people.logFollowUp(ann.id, { type: 'call', outcome: 'Wants a quote' });
  await sam.people.merge(ann.id, (await add(sam, 'Annie')).id);
  for (const { id } of [ann, bo]) await sam.people.remove(id);
  await tess.people.remove((await add(tess, 'Cy')).id);
  await sync(sam, tess, organiser);

  const fresh = await openPhone(team.sam);
  t.after(() => fresh.close());
  await sync(fresh);
  assert.deepEqual(names(await deletedOn(organiser)), ['Ann', 'Bo', 'Cy']);
  const listed = await deletedOn(fresh);
  assert.deepEqual(names(listed), ['Ann', 'Bo']);

  await fresh.sync.setOnline(false);
  for (const person of listed) await fresh.people.restore(person);
  assert.deepEqual(await deletedOn(fresh), []);
  await sync(fresh, sam);
  for (const phone of [fresh, sam]) {
    assert.deepEqual(names(await phone.people.list(CONTACTS)), ['Bo']);
    const timeline = await phone.people.timeline(ann.id);
    assert.ok(timeline.some(({ outcome }) => outcome === 'Wants a quote'));
  }
});

test('deletions that have not synced are listed and restored with no network', async (t) => {
  const { organiser } = await openPhones(t, {});
  const leads = [await add(organiser, 'Ann'), await add(organiser, 'Bo')];
  await sync(organiser);
  await organiser.sync.setOnline(false);
  for (const { id } of leads) await organiser.people.remove(id);
  const listed = await organiser.people.deleted();
  assert.deepEqual(names(listed), ['Ann', 'Bo']);

  await organiser.people.restore(listed.find(({ id }) => id === leads[0].id));
  await sync(organiser);
  assert.deepEqual(names(await organiser.people.list(LEADS)), ['Ann']);
  assert.deepEqual(names(await deletedOn(organiser)), ['Bo']);
});

test('a change to many counts only the leads that were still there', async (t) => {
  const { team, organiser } = await openPhones(t, { sam: {} });
  const ids = [(await add(organiser, 'Ann')).id, (await add(organiser, 'Bo')).id];
  await organiser.people.remove(ids[1]);
  const assignee_id = team.sam.member.id;
  assert.equal(await organiser.people.updateMany(ids, () => ({ assignee_id })), 1);
});
