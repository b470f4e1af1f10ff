import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CONTACTS, LEADS, sync, withServer } from './phones.js';

const openPhones = withServer();
const ROSTER = { mona: { role: 'manager' }, sam: { manager: 'mona' }, tess: { manager: 'mona' } };
const JANE = { ...LEADS, first_name: 'Jane', email: 'info@orla.example', notes: 'Pumps' };
const MARK = { ...JANE, first_name: 'Mark', phone: '07400 123456', notes: 'Valves' };
const OWN_FIELDS = [
  'first_name',
  'phone',
  'notes',
  'job_title',
  'status',
  'deal_value_cents',
  'event_id',
];

const card = (text) =>
  Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(text)]).toString('base64');
const call = (outcome) => ({ type: 'call', outcome });

/** What a user sees of a record. */
async function shown(phone, { id }) {
  const person = await phone.people.get(id);
  const timeline = await phone.people.timeline(id);
  const pictures = await phone.cards.list(person);
  return {
    ...Object.fromEntries(['id', ...OWN_FIELDS].map((name) => [name, person[name]])),
    outcomes: timeline.flatMap(({ outcome }) => outcome ?? []).sort(),
    cards: await Promise.all(pictures.map((picture) => phone.cards.of(person, picture))),
  };
}

const undoable = async (phone, { id }) =>
  (await phone.people.timeline(id)).flatMap(({ mergedId }) => mergedId ?? []);

test('a merge is undone offline, long after it was sent, and each owner gets their own back', async (t) => {
  const { organiser, mona, sam, tess } = await openPhones(t, ROSTER);
  const fair = await organiser.events.create({
    name: 'Spring',
    start_date: '2026-03-01',
    end_date: '2026-03-02',
    cost_cents: 100,
  });
  await sync(organiser, tess);
  const jane = await sam.people.create(JANE, { image: card('Jane') });
  await sync(sam);
  const won = { status: 'won', deal_value_cents: 300, event_id: fair.id };
  const mark = await tess.people.create(
    { ...MARK, ...won },
    { image: card('Mark'), backImage: card('back') },
  );
  await tess.people.logFollowUp(mark.id, call('With Mark'));
  await sync(tess, mona, tess);
  const before = [await shown(mona, jane), await shown(mona, mark)];
  const figures = async () => (await mona.reports.pipeline('all', { today: '2027-01-01' })).figures;
  const reported = await figures();

  await mona.people.merge(jane.id, mark.id);
  await sync(mona, sam, tess);
  assert.equal((await shown(sam, jane)).cards.length, 3);
  assert.deepEqual(await tess.people.mergeNews(), [{ id: mark.id, name: 'Mark' }]);
  assert.deepEqual(await tess.people.mergedRecord(mark.id), {
    id: mark.id,
    kept_id: null,
    name: 'Mark',
  });
  assert.equal((await mona.people.get(mark.id)).id, jane.id);

  assert.deepEqual([await undoable(mona, jane), await undoable(sam, jane)], [[mark.id], []]);
  const { changes } = await sam.api.pull({});
  assert.doesNotMatch(JSON.stringify({ ...changes, members: [] }), new RegExp(mark.id));
  await assert.rejects(sam.people.unmerge(jane.id, mark.id), { status: 403 });

  await mona.sync.setOnline(false);
  await mona.people.unmerge(jane.id, mark.id);
  assert.deepEqual([await shown(mona, jane), await shown(mona, mark)], before);
  await sync(mona, sam, tess);
  assert.deepEqual([await shown(mona, jane), await shown(mona, mark)], before);
  assert.deepEqual([await shown(sam, jane), await shown(tess, mark)], before);
  assert.doesNotMatch(
    JSON.stringify(await sam.people.timeline(jane.id)),
    /With Mark|Valves|images/,
  );
  assert.deepEqual(await tess.people.mergeNews(), []);
  assert.equal(await mona.people.count({ ...LEADS, flagged: true }), 0);
  assert.deepEqual(await figures(), { ...reported, possible_duplicates: 0 });
});

test('a capture that was merged as it was saved comes back with its card, sent or not', async (t) => {
  const { sam } = await openPhones(t, { sam: {} });
  for (const isSent of [false, true]) {
    await sam.sync.setOnline(false);
    const jane = await sam.people.create(JANE);
    const alone = await shown(sam, jane);
    const id = crypto.randomUUID();
    await sam.people.create(MARK, { id, image: card(id), mergeInto: jane, take: ['first_name'] });
    if (isSent) await sync(sam);
    await sam.sync.setOnline(false);
    await sam.people.unmerge(jane.id, id);
    for (const step of ['offline', 'synced']) {
      const { first_name, cards } = await shown(sam, { id });
      assert.deepEqual(
        [await shown(sam, jane), first_name, cards],
        [alone, 'Mark', [card(id)]],
        step,
      );
      await sync(sam);
    }
  }
});

test('merge and undo give back both records, whatever two phones edit and sync meanwhile', async (t) => {
  const { organiser, mona } = await openPhones(t, { mona: { role: 'manager' } });
  const step = fc.record({
    by: fc.nat(1),
    act: fc.constantFrom('merge', 'undo', 'title', 'call', 'sync', 'sync'),
    on: fc.nat(1),
  });
  let made = 0;

  async function undoIfOffered(phone, kept) {
    for (const id of await undoable(phone, kept)) await phone.people.unmerge(kept.id, id);
  }

  const property = fc.asyncProperty(
    fc.array(step, { minLength: 4, maxLength: 12 }),
    async (steps) => {
      const email = `info@${++made}.example`;
      const pair = [];
      for (const values of [JANE, MARK])
        pair.push(await mona.people.create({ ...values, email, phone: null, status: 'qualified' }));
      await sync(mona, organiser);
      const expected = [await shown(mona, pair[0]), await shown(mona, pair[1])];
      const titles = [[], []];
      await Promise.all([mona, organiser].map((phone) => phone.sync.setOnline(false)));
      await mona.people.merge(pair[0].id, pair[1].id);

      for (const [at, { by, act, on }] of steps.entries()) {
        const phone = [organiser, mona][by];
        const record = await phone.people.get(pair[on].id);
        const meant = pair.findIndex(({ id }) => id === record.id);
        const areTwo = await phone.people.previewMerge(pair[0].id, pair[1].id);
        if (act === 'merge' && areTwo) await phone.people.merge(pair[0].id, pair[1].id);
        if (act === 'undo') await undoIfOffered(phone, pair[0]);
        if (act === 'title') {
          await phone.people.update(record, { job_title: `Title ${at}` });
          titles[meant].push(`Title ${at}`);
        }
        if (act === 'call') {
          await phone.people.logFollowUp(record.id, call(`Call ${at}`));
          expected[meant].outcomes.push(`Call ${at}`);
        }
        if (act === 'sync') await sync(phone).then(() => phone.sync.setOnline(false));
      }
      await sync(mona, organiser, mona);
      await undoIfOffered(mona, pair[0]);
      await sync(mona, organiser);

      for (const [at, record] of pair.entries()) {
        const found = await shown(mona, record);
        assert.deepEqual(await shown(organiser, record), found);
        assert.ok(titles[at].length > 0 ? titles[at].includes(found.job_title) : !found.job_title);
        assert.deepEqual(found, {
          ...expected[at],
          job_title: found.job_title,
          outcomes: expected[at].outcomes.sort(),
        });
      }
    },
  );
  await fc.assert(property, {
    seed: 1,
    numRuns: Number(process.env.RUNS ?? 25),
    endOnFailure: true,
    includeErrorInReport: true,
  });
});

test('a customer who is back is one candidate, with their past, and the card updates the contact', async (t) => {
  const { sam } = await openPhones(t, { sam: {} });
  const anna = { ...LEADS, first_name: 'Anna', email: 'anna@orla.example', phone: '020 7946 0111' };
  const last = await sam.people.create({ ...anna, job_title: 'Buyer' });
  await sam.people.logFollowUp(last.id, call('Ordered two pumps'));
  const { contact_id } = await sam.people.convert(last.id, { deal_value_cents: 500 });

  const now = { ...anna, job_title: 'Director', phone: '07400 123456', notes: 'Valves' };
  const [candidate, ...more] = await sam.people.duplicates(now);
  const { record, recommended, recordIds, past } = candidate;
  assert.deepEqual(
    [more, record.id, recommended, past.lastLead.status, past.lastNote],
    [[], contact_id, false, 'won', 'Ordered two pumps'],
  );
  const lead = await sam.people.create(now, { distinctFrom: recordIds, past });
  await sync(sam);
  const { job_title, phone, other_phones, notes } = await sam.people.get(contact_id);
  assert.deepEqual(
    [job_title, phone, other_phones, notes],
    ['Director', now.phone, [anna.phone], ''],
  );
  const saved = await sam.people.get(lead.id);
  assert.deepEqual([saved.contact_id, saved.possible_duplicate], [contact_id, false]);
  assert.deepEqual(
    (await sam.people.duplicates(now)).map((one) => one.record.id),
    [lead.id],
  );
});

test('a closed lead without a contact can get one, which links both leads', async (t) => {
  const { sam } = await openPhones(t, { sam: {} });
  const lost = await sam.people.create({ ...JANE, status: 'lost' });
  const [{ recordIds, past }] = await sam.people.duplicates(JANE);
  const lead = await sam.people.create(JANE, { distinctFrom: recordIds, past });
  await sync(sam);
  const [contact, ...more] = await sam.people.list(CONTACTS);
  const linked = await sam.people.linkedLeads(contact);
  assert.deepEqual([more, linked.map(({ id }) => id)], [[], [lead.id, lost.id]]);
  assert.ok([contact, ...linked].every(({ possible_duplicate }) => !possible_duplicate));
});
