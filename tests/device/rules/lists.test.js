import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONTACTS, LEADS, openLonePhone, settableClock, sync, withServer } from './phones.js';

const openPhones = withServer();

const namesIn = async (phone, filters, page) =>
  (await phone.people.list({ ...LEADS, ...filters }, page))
    .map(({ first_name }) => first_name)
    .join(' ');

async function createAll(phone, people, clock) {
  for (const [first_name, values] of Object.entries(people)) {
    if (clock) clock.time += 1000;
    await phone.people.create({
      ...LEADS,
      first_name,
      email: `${first_name}@a.example`,
      ...values,
    });
  }
}

test('a tag filter takes the whole tag, in any case and with or without accents', async (t) => {
  const clock = settableClock(0);
  const phone = await openLonePhone(t, { clock });
  const tags = {
    Ann: ['Été', 'VIP'],
    Bo: ['été', '"A" 50%'],
    Cy: ['Été'],
    Di: ['VIP lounge', 'Опт'],
    Ed: ['Pump™', 'ＩｏＴ'],
  };
  await createAll(
    phone,
    Object.fromEntries(Object.keys(tags).map((name) => [name, { tags: tags[name] }])),
    clock,
  );
  const expected = {
    ÉTÉ: 'Cy Bo Ann',
    ete: 'Cy Bo Ann',
    vip: 'Ann',
    '"a" 50%': 'Bo',
    опт: 'Di',
    'Pump™': 'Ed',
    iot: 'Ed',
    '%': '',
  };
  for (const [tag, names] of Object.entries(expected))
    assert.equal(await namesIn(phone, { tag }), names, tag);
  assert.deepEqual(await phone.people.tags(), [
    'Été',
    '"A" 50%',
    'ＩｏＴ',
    'Pump™',
    'VIP',
    'VIP lounge',
    'Опт',
  ]);
  assert.deepEqual(await phone.people.tags(['contact']), []);
});

test('each filter, sort and page gives its leads', async (t) => {
  const clock = settableClock(new Date(2026, 2, 10, 12).getTime());
  const { team, organiser, sam } = await openPhones(t, { sam: {} }, { clock });
  const days = { start_date: '2026-03-09', end_date: '2026-03-10' };
  const event = await organiser.events.create({ name: 'Fair', ...days });
  const samId = team.sam.member.id;
  await createAll(
    organiser,
    {
      Late: { next_follow_up: '2026-03-09', interest: 'hot', assignee_id: samId },
      Today: { next_follow_up: '2026-03-10', event_id: event.id, status: 'qualified' },
      Soon: { next_follow_up: '2026-03-11', interest: 'hot', event_id: event.id },
      Lost: { next_follow_up: '2026-03-01', status: 'lost' },
      Twin: { email: 'soon@a.example', interest: 'cold' },
      Friend: CONTACTS,
      Gone: {},
    },
    clock,
  );
  const [gone] = await organiser.people.list(LEADS);
  await organiser.people.remove(gone.id);
  await sync(organiser, sam);

  for (const [filters, names] of [
    [{}, 'Twin Lost Soon Today Late'],
    [{ sort: 'next_follow_up' }, 'Late Today Soon Twin Lost'],
    [{ statuses: ['qualified', 'lost'] }, 'Lost Today'],
    [{ statuses: [], interests: ['hot'] }, 'Soon Late'],
    [{ assigneeId: samId }, 'Late'],
    [{ unassigned: true }, 'Twin Lost Soon Today'],
    [{ mine: true }, 'Twin Lost Soon Today'],
    [{ eventId: event.id }, 'Soon Today'],
    [{ eventId: event.id, interests: ['hot'], search: 'so' }, 'Soon'],
    [{ due: 'overdue' }, 'Late'],
    [{ due: 'today' }, 'Today'],
    [{ due: ['overdue', 'today'] }, 'Today Late'],
    [{ due: 'none' }, 'Twin'],
    [{ sort: 'name' }, 'Late Lost Soon Today Twin'],
    [{ flagged: true }, 'Twin'],
    [CONTACTS, 'Friend'],
  ]) {
    assert.equal(await namesIn(organiser, filters), names, JSON.stringify(filters));
    assert.equal(await organiser.people.count({ ...LEADS, ...filters }), names.split(' ').length);
  }
  assert.equal(await namesIn(organiser, {}, { offset: 1, limit: 2 }), 'Lost Soon');
  assert.equal(await namesIn(sam, { mine: true, due: 'overdue' }), 'Late');
});

test('the first page counts the matches and the total, and the last has no next', async (t) => {
  const phone = await openLonePhone(t);
  const visitors = Array.from({ length: 51 }, (_, index) => [`Visitor${index}`, {}]);
  await createAll(phone, { ...Object.fromEntries(visitors), Ada: {} });
  async function outline(search, offset) {
    const { rows, ...rest } = await phone.people.page({ ...LEADS, search }, offset);
    return { shown: rows.length, ...rest };
  }

  assert.deepEqual(await outline('visitor'), {
    shown: 50,
    nextOffset: 50,
    matching: 51,
    total: 52,
  });
  assert.deepEqual(await outline('visitor', 50), { shown: 1, nextOffset: null });
  assert.deepEqual(await outline('ada'), { shown: 1, nextOffset: null, matching: 1, total: 52 });
});

test('every tag is listed and can be filtered by, however many there are', async (t) => {
  const phone = await openLonePhone(t);
  const tagsOf = (row) => Array.from({ length: 50 }, (_, index) => `stand ${row}-${index}`);
  const rows = [0, 1, 2, 3, 4];
  await createAll(phone, Object.fromEntries(rows.map((row) => [`V${row}`, { tags: tagsOf(row) }])));
  assert.deepEqual((await phone.people.tags()).sort(), rows.flatMap(tagsOf).sort());
  assert.equal(await namesIn(phone, { tag: 'stand 4-9' }), 'V4');
});

test('leads filter by who captured them, and by the days of capture on this phone', async (t) => {
  const clock = settableClock(new Date(2026, 2, 1).getTime());
  const { team, organiser, sam } = await openPhones(t, { sam: {} }, { clock });
  for (const [name, phone, time] of [
    ['Eve', organiser, new Date(2026, 2, 8, 23, 59, 59)],
    ['Dawn', sam, new Date(2026, 2, 9, 0, 0, 0)],
    ['Dusk', organiser, new Date(2026, 2, 10, 23, 59, 59)],
    ['Morrow', sam, new Date(2026, 2, 11, 0, 0, 0)],
  ]) {
    await phone.sync.setOnline(false);
    clock.time = time.getTime();
    await createAll(phone, { [name]: {} });
  }
  await sync(sam, organiser);

  const [capturedBy, capturedFrom, capturedTo] = [team.sam.member.id, '2026-03-09', '2026-03-10'];
  assert.equal(await namesIn(organiser, { capturedFrom, capturedTo }), 'Dusk Dawn');
  assert.equal(await namesIn(organiser, { capturedBy }), 'Morrow Dawn');
  assert.equal(await namesIn(organiser, { capturedBy, capturedTo }), 'Dawn');
});
