import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canConvert } from '@lead-capture/core';
import { CONTACTS, LEADS, sync, withServer } from './phones.js';

const openPhones = withServer();
const ROSTER = { mona: { role: 'manager' }, sam: { manager: 'mona' }, tess: { manager: 'mona' } };
const DAVIT = { first_name: 'Davit', email: 'davit@orla.example' };
const WIN = { deal_value_cents: 100 };

const jpeg = (text) => Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(text)]);
const CARD = jpeg('front').toString('base64');
const call = (outcome, next_date) => ({ type: 'call', outcome, next_date });

const followUpsOf = async (phone, id) =>
  (await phone.people.history(await phone.people.get(id))).filter((entry) => entry.isFollowUp);
const outcomesOf = async (phone, id) => (await followUpsOf(phone, id)).map((one) => one.outcome);
async function cardsOf(phone, id) {
  const person = await phone.people.get(id);
  const pictures = await phone.cards.list(person);
  return Promise.all(pictures.map((picture) => phone.cards.of(person, picture)));
}

test('a contact is its lead’s worker’s, and keeps notes, cards and history when the lead goes', async (t) => {
  const { team, mona, sam, tess } = await openPhones(t, ROSTER);
  const typed = { notes: 'Wants pumps', other_phones: ['020 7946 0999'] };
  const values = { ...LEADS, ...DAVIT, ...typed, assignee_id: team.sam.member.id };
  const lead = await mona.people.create(values, { image: CARD });
  await sync(mona, sam);
  const back = jpeg('back').toString('base64');
  await mona.api.uploadImage(lead.id, back, undefined, 'back');
  await sam.people.logFollowUp(lead.id, call('Sent a quote'));
  await sync(sam, mona);

  const { contact_id } = await mona.people.convert(lead.id, WIN);
  await sync(mona, sam);
  assert.deepEqual(await outcomesOf(sam, contact_id), ['Sent a quote']);
  await mona.people.updateMany([lead.id], () => ({ assignee_id: team.tess.member.id }));
  await mona.people.logFollowUp(lead.id, call('After the handover'));
  await mona.people.remove(lead.id);
  await sync(mona, sam, tess);

  const { owner_id, notes, other_phones } = await sam.people.get(contact_id);
  assert.deepEqual({ owner_id, notes, other_phones }, { owner_id: team.sam.member.id, ...typed });
  for (const phone of [sam, mona]) {
    assert.deepEqual(await outcomesOf(phone, contact_id), ['Sent a quote']);
    assert.deepEqual(await cardsOf(phone, contact_id), [CARD, back]);
  }
  assert.deepEqual(await tess.people.list(CONTACTS), []);
});

test('a lead that is scanned and converted offline gives its card to the contact', async (t) => {
  const { organiser, sam } = await openPhones(t, { sam: {} });
  await sam.sync.setOnline(false);
  const lead = await sam.people.create({ ...LEADS, ...DAVIT }, { image: CARD });
  await sam.people.logFollowUp(lead.id, call('Met'));
  const { contact_id } = await sam.people.convert(lead.id, WIN);
  assert.deepEqual(await cardsOf(sam, contact_id), [CARD]);
  assert.deepEqual(await outcomesOf(sam, contact_id), ['Met']);
  await sync(sam);
  await sam.people.remove(lead.id);
  await sync(sam, organiser);
  assert.deepEqual(await cardsOf(organiser, contact_id), [CARD]);
  assert.deepEqual(await outcomesOf(organiser, contact_id), ['Met']);
});

test('linking gives an existing contact the history, and leaves its own notes', async (t) => {
  const { organiser } = await openPhones(t, {});
  const contact = await organiser.people.create({ ...CONTACTS, ...DAVIT, notes: 'Old friend' });
  const lead = await organiser.people.create({ ...LEADS, ...DAVIT, notes: 'Wants pumps' });
  await organiser.people.logFollowUp(lead.id, call('Met'));
  await organiser.people.convert(lead.id, { ...WIN, link_to: contact.id });
  await organiser.people.remove(lead.id);
  await sync(organiser);
  const kept = await organiser.people.get(contact.id);
  const texts = (await organiser.people.history(kept)).map(
    (one) => one.outcome ?? one.detail.notes,
  );
  assert.deepEqual([kept.notes, ...texts.sort()], ['Old friend', 'Met', 'Wants pumps']);
});

test('Convert is offered while the contact is deleted, and not once it is restored', async (t) => {
  const { team, mona, sam } = await openPhones(t, ROSTER);
  const lead = await sam.people.create({ ...LEADS, ...DAVIT });
  await sync(sam, mona);
  await mona.people.update(lead, { assignee_id: team.tess.member.id });
  const { contact_id } = await mona.people.convert(lead.id, WIN);
  async function isOffered() {
    await sync(mona, sam);
    return canConvert(await sam.people.get(lead.id), await sam.people.get(contact_id));
  }
  assert.equal(await isOffered(), false);
  const undo = await mona.people.remove(contact_id);
  assert.equal(await isOffered(), true);
  await undo();
  assert.equal(await isOffered(), false);
});

test('a lead that was no opportunity becomes a contact with all it had, and no win', async (t) => {
  const { organiser, sam } = await openPhones(t, { sam: {} });
  const values = { ...LEADS, ...DAVIT, notes: 'Sells carpets', interest: 'cold' };
  const lead = await sam.people.create(values, { image: CARD });
  await sam.people.logFollowUp(lead.id, call('A supplier'));
  await sync(sam, organiser);
  for (const phone of [sam, organiser]) {
    await phone.sync.setOnline(false);
    const { id } = await phone.people.refile(lead.id);
    assert.deepEqual(await outcomesOf(phone, id), ['A supplier']);
  }
  await organiser.people.logFollowUp(lead.id, call('Ordered'));
  await sync(sam, organiser, sam);

  const [contact, ...others] = await sam.people.list(CONTACTS);
  assert.deepEqual([contact.notes, contact.status, others], ['Sells carpets', null, []]);
  assert.deepEqual(await outcomesOf(sam, contact.id), ['Ordered', 'A supplier']);
  assert.deepEqual(await cardsOf(organiser, contact.id), [CARD]);
  assert.deepEqual(await sam.people.list(LEADS), []);
  assert.deepEqual((await sam.api.deletedPeople()).people, []);
  const { figures } = await organiser.reports.pipeline('all', {});
  assert.deepEqual([Object.values(figures.by_status), figures.won], [[0, 0, 0, 0, 0], []]);
});

test('a won lead cannot be moved to Contacts', async (t) => {
  const { organiser } = await openPhones(t, {});
  const lead = await organiser.people.create({ ...LEADS, ...DAVIT, status: 'won', ...WIN });
  await assert.rejects(organiser.people.refile(lead.id), { code: 'refile' });
});

test('a follow-up is corrected and deleted offline, and the date and the copies follow', async (t) => {
  const { organiser, sam } = await openPhones(t, { sam: {} });
  const lead = await sam.people.create({ ...LEADS, ...DAVIT });
  await sam.people.logFollowUp(lead.id, { ...call('Frist', '2031-03-01'), done_on: '2020-01-01' });
  await sam.people.logFollowUp(lead.id, call('Wrong lead', '2031-04-01'));
  const { contact_id } = await sam.people.convert(lead.id, WIN);
  await sync(sam);

  await sam.sync.setOnline(false);
  const [wrong, first] = await followUpsOf(sam, lead.id);
  await sam.people.deleteFollowUp(wrong);
  await sam.people.correctFollowUp(first, { outcome: 'First', next_date: '2031-03-02' });
  async function assertCorrected(phone, unsent) {
    assert.equal((await phone.people.get(lead.id)).next_follow_up, '2031-03-02');
    for (const id of [lead.id, contact_id]) {
      const shown = (await followUpsOf(phone, id)).map((one) => [
        one.outcome,
        !!one.edited_at,
        one.unsent,
      ]);
      assert.deepEqual(shown, [['First', true, unsent]]);
    }
  }
  await assertCorrected(sam, true);
  await sync(sam, organiser);
  await assertCorrected(sam, false);
  await assertCorrected(organiser, false);

  await sam.people.remove(lead.id);
  await sync(sam);
  const [copy, ...rest] = await followUpsOf(sam, contact_id);
  assert.deepEqual([copy.outcome, rest], ['First', []]);
  await sam.people.deleteFollowUp(copy);
  await sync(sam, organiser);
  assert.deepEqual(await outcomesOf(organiser, contact_id), []);
});

test('discarding a refused correction shows the server’s follow-up again', async (t) => {
  const { team, sam } = await openPhones(t, { sam: {} });
  const lead = await sam.people.create({ ...LEADS, ...DAVIT });
  await sam.people.logFollowUp(lead.id, call('Spoke'));
  await sync(sam);
  await sam.sync.setOnline(false);
  const [followUp] = await followUpsOf(sam, lead.id);
  await sam.people.correctFollowUp(followUp, { outcome: 'Spoke twice' });
  const payload = { id: followUp.id, person_id: lead.id };
  await sam.api.push([{ id: team.sam.member.id, table: 'follow_ups', op: 'delete', payload }]);

  await sam.sync.setOnline(true);
  await sam.sync.idle();
  const [problem] = (await sam.outbox.list()).problems;
  assert.deepEqual(problem.payload.changes, { outcome: 'Spoke twice' });
  await sam.outbox.discard(problem.id);
  assert.deepEqual(await outcomesOf(sam, lead.id), []);
});

test('a manager is told which leads they would lose sight of, and staff what is new', async (t) => {
  const { team, organiser, mona, sam } = await openPhones(t, ROSTER);
  const values = { ...LEADS, ...DAVIT, assignee_id: team.sam.member.id };
  const ids = [(await organiser.people.create(values)).id, (await mona.people.create(values)).id];
  await sync(organiser, mona, sam);
  assert.equal(await mona.people.countLeavingSight(ids, null), 1);
  assert.equal(await mona.people.countLeavingSight(ids, team.tess.member.id), 0);

  assert.deepEqual(await sam.people.nextUp({}), { overdue: 0, today: 0, newlyAssigned: 2 });
  await sam.people.logFollowUp(ids[0], call('Rang', '2020-01-01'));
  assert.deepEqual(await sam.people.nextUp({}), { overdue: 1, today: 0, newlyAssigned: 1 });
  assert.equal((await mona.people.nextUp({})).newlyAssigned, 0);
});
