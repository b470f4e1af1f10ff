import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LEADS, sync, withServer } from './rules/phones.js';

const CARD = Buffer.from('ffd8ffe000104a464946', 'hex').toString('base64');

const openPhones = withServer();

test('an offline capture reaches the organiser with its card, and no other staff', async (t) => {
  const { organiser, sam, tess } = await openPhones(t, { sam: {}, tess: {} });
  await sam.sync.setOnline(false);
  const lead = await sam.people.create(
    { ...LEADS, first_name: 'Noor', phone: '020 7946 0555' },
    { image: CARD },
  );
  await sam.people.update(lead, { company: 'Brightkeel' });
  await sam.people.logFollowUp(lead.id, { type: 'call', outcome: 'Wants a demo' });
  assert.equal((await sam.sync.status()).pending, 3);

  await sync(sam, organiser, tess);
  assert.equal((await sam.sync.status()).pending, 0);
  const [seen] = await organiser.people.list(LEADS);
  assert.deepEqual(
    [seen.company, seen.status, seen.phone_norm],
    ['Brightkeel', 'contacted', '+442079460555'],
  );
  assert.equal(await organiser.cards.of(seen), CARD);
  assert.deepEqual(await tess.people.list(LEADS), []);
});

test('two captures of one person are flagged, and a merge keeps both notes', async (t) => {
  const { organiser, sam, tess } = await openPhones(t, { sam: {}, tess: {} });
  const suvi = { ...LEADS, first_name: 'Suvi', email: 'suvi@tarn.example' };
  const older = await sam.people.create({ ...suvi, notes: 'Wants a demo' });
  await sync(sam);
  const newer = await tess.people.create({
    ...suvi,
    email: 'SUVI@tarn.example',
    notes: 'Budget signed',
  });
  await sync(tess, organiser);
  const flagged = await tess.people.get(newer.id);
  assert.equal(flagged.possible_duplicate, true);
  assert.deepEqual(await tess.people.duplicates({}, flagged), []);

  await tess.sync.setOnline(false);
  await tess.people.logFollowUp(newer.id, { type: 'call', outcome: 'Called from the train' });
  const [candidate] = await organiser.people.duplicates({}, await organiser.people.get(newer.id));
  await organiser.people.merge(newer.id, candidate.record.id);
  await sync(organiser);
  await sync(tess, sam);

  assert.deepEqual(await tess.people.list(LEADS), []);
  assert.equal((await sam.people.get(older.id)).notes, 'Wants a demo\n\nBudget signed');
  const timeline = JSON.stringify(await sam.people.timeline(older.id));
  assert.match(timeline, /Called from the train/);
});

test('a reassigned lead leaves the phone, and the text typed for it stays readable', async (t) => {
  const { team, organiser, sam, tess } = await openPhones(t, { sam: {}, tess: {} });
  const values = {
    ...LEADS,
    first_name: 'Ilka',
    phone: '020 7946 0111',
    assignee_id: team.sam.member.id,
  };
  const lead = await organiser.people.create(values);
  await organiser.people.logFollowUp(lead.id, { type: 'note', outcome: 'Met at the stand' });
  await sync(organiser, sam);
  await sam.sync.setOnline(false);
  await sam.people.update(await sam.people.get(lead.id), { notes: 'Typed offline' });
  await organiser.people.update(await organiser.people.get(lead.id), {
    assignee_id: team.tess.member.id,
  });
  await sync(organiser, tess);
  await sam.sync.setOnline(true);

  assert.equal(await sam.people.get(lead.id), null);
  const [problem] = (await sam.outbox.list()).problems;
  assert.deepEqual(
    [problem.state, problem.payload.changes],
    ['denied', { notes: 'Typed offline' }],
  );
  assert.ok(
    (await tess.people.timeline(lead.id)).some(({ outcome }) => outcome === 'Met at the stand'),
  );
});

test('a converted lead is won and counts towards its event', async (t) => {
  const { organiser } = await openPhones(t, {});
  const event = await organiser.events.create({
    name: 'Spring Fair',
    start_date: '2027-03-01',
    end_date: '2027-03-03',
    cost_cents: 100000,
    currency: 'EUR',
  });
  const lead = await organiser.people.create({
    ...LEADS,
    first_name: 'Renske',
    email: 'renske@holm.example',
    event_id: event.id,
  });
  await organiser.people.convert(lead.id, { deal_value_cents: 300000 });
  await organiser.people.convert(lead.id, { deal_value_cents: 300000 });
  await sync(organiser);

  const contacts = await organiser.people.list({ kind: 'contact', search: 'rens' });
  assert.deepEqual(
    contacts.map(({ converted_from }) => converted_from),
    [lead.id],
  );
  assert.equal((await organiser.reports.event(event.id)).figures.roi_percent, 200);
  const { figures } = await organiser.reports.pipeline('all', {
    tz: 'Europe/Berlin',
    from: '2020-01-01',
  });
  assert.deepEqual(figures.won, [{ currency: 'EUR', cents: 300000 }]);
});

test('a second tap on Save makes no second record, and the draft goes', async (t) => {
  const { organiser } = await openPhones(t, {});
  const id = randomUUID();
  const values = { ...LEADS, first_name: 'Noor', phone: '020 7946 0555' };
  await organiser.drafts.save({ id, values, image: CARD });
  await organiser.drafts.save({ id, values });
  assert.equal((await organiser.drafts.images(id)).image, CARD);

  await Promise.all([1, 2].map(() => organiser.people.create(values, { id })));
  await sync(organiser);
  assert.equal(await organiser.people.count(LEADS), 1);
  assert.deepEqual(await organiser.drafts.list(), []);
});

test('a capture merged as it is saved gives the contact its tags and its card', async (t) => {
  const { organiser, sam } = await openPhones(t, { sam: {} });
  const davit = { first_name: 'Davit', email: 'davit@orla.example' };
  const contact = await sam.people.create({ ...davit, kind: 'contact', tags: ['Customer'] });
  await sam.sync.setOnline(false);
  const values = { ...davit, ...LEADS, email: 'DAVIT@orla.example', tags: ['Pumps'] };
  const [{ record, reason }] = await sam.people.duplicates(values);
  assert.deepEqual([record.id, reason], [contact.id, 'email']);
  await sam.people.create(values, { mergeInto: record, image: CARD });
  await sync(sam, organiser);

  const kept = await organiser.people.get(contact.id);
  assert.deepEqual([kept.tags, kept.possible_duplicate], [['Customer', 'Pumps'], false]);
  assert.equal(await organiser.cards.of(kept), CARD);
  assert.equal(await organiser.people.count(LEADS), 0);
});
