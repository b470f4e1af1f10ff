// A phone whose session has ended, in the hands of anyone.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FAIR, lead, LEADS, newCard, openRig, sync, useServer } from './sync/rig.js';

const setUp = useServer();

const signedOut = (t, { account, disk }) => openRig(t, { ...account, token: null }, { disk });

test('it reads, changes and discards nothing', async (t) => {
  const { organiser } = await setUp(t, { sam: {} });
  await organiser.events.create({ ...FAIR, cost_cents: 123456 });
  const ada = await organiser.people.create(lead('Ada', { tags: ['Pumps'] }), { image: newCard() });
  await organiser.drafts.save({ id: 'earlier', values: { company: 'Half Typed Ltd' } });
  await organiser.unsavedFollowUp.set({ values: { outcome: 'Half said' } });
  const phone = await signedOut(t, organiser);

  for (const call of [
    () => phone.people.list(LEADS),
    () => phone.people.timeline(ada.id),
    () => phone.people.update(ada, { notes: 'Changed' }),
    () => phone.people.remove(ada.id),
    () => phone.cards.of(ada),
    () => phone.outbox.list(),
    () => phone.outbox.discard('any'),
    () => phone.events.create(FAIR),
    () => phone.drafts.get('earlier'),
    () => phone.drafts.remove('earlier'),
    () => phone.drafts.save({ id: 'earlier' }),
    () => phone.people.create(lead('Noor'), { id: 'earlier' }),
    () => phone.unsavedFollowUp.get(),
  ]) {
    await assert.rejects(call, { code: 'signed_out' }, String(call));
  }
  const given = [
    await phone.people.get(ada.id),
    await phone.people.duplicates(lead('Ada')),
    await phone.people.tags(),
    await phone.people.create(lead('Noor'), { id: ada.id }),
    await phone.drafts.list(),
    await phone.events.list(),
    await phone.team(),
  ];
  assert.doesNotMatch(JSON.stringify(given), /Ada|Pumps|Half|123456|Sam"/);
});

test('its captures and drafts outlast a restart, touch no record, and go after sign-in', async (t) => {
  const { organiser, stored } = await setUp(t);
  const ada = await organiser.people.create(lead('Ada'));
  await sync(organiser);
  await organiser.drafts.save({ id: 'earlier', values: {} });
  const phone = await signedOut(t, organiser);
  await phone.people.create(lead('Ada', { notes: 'Again' }), { mergeInto: ada, image: newCard() });
  await phone.drafts.save({ id: 'later', values: {} });
  const idsOn = async ({ drafts }) => (await drafts.list()).map(({ id }) => id).sort();
  assert.deepEqual(await idsOn(await signedOut(t, organiser)), ['later']);

  const signedIn = await openRig(t, organiser.account, { disk: organiser.disk });
  await sync(signedIn);
  assert.deepEqual((await stored('people')).map(({ notes }) => notes).sort(), ['', 'Again']);
  assert.equal((await stored('images')).length, 1);
  assert.deepEqual(await idsOn(signedIn), ['earlier', 'later']);
  assert.deepEqual(await idsOn(await signedOut(t, organiser)), []);
});
