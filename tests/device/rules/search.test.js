import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CONTACTS, LEADS, openLonePhone, settableClock } from './phones.js';

/** Saves `people` in order, and gives the function that lists the keys of those that a search finds. */
async function searchAmong(t, people, country = 'GB') {
  const clock = settableClock(0);
  const phone = await openLonePhone(t, { clock, organisation: { id: 'org', country } });
  for (const [notes, values] of Object.entries(people)) {
    clock.time += 1000;
    await phone.people.create({ ...LEADS, first_name: 'X', email: 'x@x.xx', notes, ...values });
  }
  return async (search, limit = 500) =>
    (await phone.people.list({ ...LEADS, search }, { limit })).map(({ notes }) => notes);
}

async function assertFinds(find, searches) {
  for (const [expected, typed] of Object.entries(searches)) {
    for (const search of typed) assert.equal((await find(search)).join(' '), expected, search);
  }
}

test('search finds a name however it is spelt, and a number however it is spaced', async (t) => {
  const find = await searchAmong(t, {
    Jo: {
      first_name: 'Jo',
      last_name: 'Müller',
      company: 'EcoEnergy',
      phone: '+44 (0)20 7946 0123',
    },
    Kai: { last_name: 'O’Neil Straße', company: '100% Wool', phone: '07700 900456' },
    Lev: { last_name: 'Жуков', company: 'Hall 1000', email: 'lev_z@tarn.example', tags: ['Été'] },
    Max: { ...CONTACTS, last_name: 'Müller' },
    Ute: { last_name: 'Schroeder', company: 'Malmö Hamn', tags: ['Pump™'] },
  });
  await assertFinds(find, {
    Jo: [
      ...['muller', 'MUELLER', 'Mu\u0308ller', 'müller, jo', 'J. Müller', 'energy', 'jo 0123'],
      ...['02079460123', '020', '7946-01', '+44 20 79', '0044 20 7946 0123', '٧٩٤٦'],
      '\u202a020\u00a07946\u202c',
    ],
    Kai: ['%', '100%', "o'neil", 'o´neil', 'oneil-strasse', '+447700900456', '(07700) 900 456'],
    Lev: ['_', 'жуков', 'LEV_Z@TARN', '1000', ' hall  lev ', 'ete'],
    Ute: ['schröder', 'malmoe', 'pump™', 'pump'],
    'Ute Lev Kai Jo': ['  ', ','],
    '': [
      'm%r',
      'm*r',
      'm?ller',
      '[jk]',
      'x'.repeat(60_000),
      'm_ller',
      "' OR 1=1 --",
      '\\',
      'jo wool',
      'null',
      'jo 0456',
      '+1',
    ],
  });
});

test('further numbers and addresses are found too', async (t) => {
  const find = await searchAmong(t, {
    Ida: {
      other_phones: ['020 7946 0999', '+49 30 2312 5000'],
      other_emails: ['ida@Home.example'],
    },
    Other: { company: 'A* [Labs]?' },
  });
  await assertFinds(find, {
    Ida: ['0999', '+44 20 7946 0999', '0044 2079460999', '030 23125000', 'ida@home'],
    Other: ['a*', '[labs]?'],
  });
});

test('a short name or the end of a number finds no strangers', async (t) => {
  const names = ['Joe', 'John', 'Jörg', 'Sue', 'Susan', 'Süleyman', 'Zoë', 'Zoran', 'Zöller'];
  const find = await searchAmong(t, {
    ...Object.fromEntries(names.map((first_name) => [first_name, { first_name }])),
    Ending: { phone: '020 7946 0042' },
    Inside: { phone: '020 7942 4242' },
    Czech: { phone: '+420 601 123 456' },
  });
  await assertFinds(find, {
    Joe: ['Joe'],
    Sue: ['Sue'],
    Zoë: ['Zoe'],
    Jörg: ['Joerg', 'jorg'],
    Ending: ['0042'],
    Czech: ['00420 601'],
  });
});

test('whole words come first, then starts of words, then the rest', async (t) => {
  const find = await searchAmong(t, {
    Ann: { first_name: 'Ann', phone: '020 7946 0123' },
    Annika: { first_name: 'Annika', phone: '020 7012 3555' },
    Joanna: { first_name: 'Joanna' },
  });
  await assertFinds(find, { 'Ann Annika Joanna': ['ann'], 'Ann Annika': ['0123'] });
});

test('names in other scripts are found as people type them', async (t) => {
  const named = (first_name, last_name) => ({ first_name, last_name });
  const find = await searchAmong(t, {
    Greek: named('Νίκος', 'Κωστάκης'),
    Arabic: named('أَحمد', 'الفارس'),
    Persian: named('کیان'),
    Hebrew: named('שָׂרָה'),
    Turkish: named('İpek', 'Işık'),
    Vietnamese: named('Đức', 'Nguyễn'),
    Chinese: named('晓岚', '欧阳'),
    Japanese: named('花子', '森川'),
    Kana: named('ハナコ ヤマダ'),
    Korean: named('서윤', '한'),
  });
  await assertFinds(find, {
    Greek: ['ΚΩΣ', 'νικοσ', 'ΝΙΚΟΣ'],
    Arabic: ['احمد', 'أحمد'],
    Persian: ['كيان'],
    Hebrew: ['שרה'],
    Turkish: ['ipek', 'IŞIK', 'İPEK isik'],
    Vietnamese: ['nguyen duc'],
    Chinese: ['欧阳晓岚', '欧阳 晓岚', '晓岚欧阳', '阳晓'],
    Japanese: ['森川花子', '森川\u3000花子'],
    Kana: ['はなこやまだ', 'ﾔﾏﾀﾞ'],
    Korean: ['한서윤', '서윤', '한서윤'.normalize('NFD')],
    '': ['ヤマタ', '유'],
  });
});

test('a number is found by its national form, at home and from abroad', async (t) => {
  const numbers = {
    KZ: ['+7 771 000 9998', '8 771 000 9998', '8 (771) 000'],
    BY: ['+375 29 491 1911', '8 029 491-19-11'],
    HU: ['+36 20 123 4567', '06 20 123 4567'],
    DE: ['+49 30 2312 5000', '030 / 2312 5000'],
    IT: ['+39 02 1234 5678', '02 1234 5678'],
    US: ['+1 415 555 0134', '1 (415) 555-0134', '415.555.0134'],
  };
  const entries = Object.entries(numbers);
  const people = Object.fromEntries(entries.map(([key, [phone]]) => [key, { phone }]));
  const searches = Object.fromEntries(entries.map(([key, [, ...typed]]) => [key, typed]));
  for (const country of ['GB', ...Object.keys(numbers)]) {
    await assertFinds(await searchAmong(t, people, country), searches);
  }
  await assertFinds(await searchAmong(t, people, 'AU'), { DE: ['0011 49 30 2312'] });
});

// The rules again, word by word and with no SQL.
const plain = (word) => word.toLowerCase().replace(/ö/g, 'o').replace(/ü/g, 'u').replace(/é/g, 'e');
const speltOut = (word) => plain(word.toLowerCase().replace(/ö/g, 'oe').replace(/ü/g, 'ue'));

function distance(term, word) {
  const pairs = [
    [plain(term), plain(word)],
    [speltOut(term), plain(word)],
  ];
  if (/[ou]e/.test(plain(term)) && /[öü]/i.test(word)) {
    const end = /[ou]e$/.test(plain(term)) ? '$' : '';
    pairs.push([plain(term) + end, speltOut(word)]);
  }
  const holds = (before, after) =>
    pairs.some(([part, whole]) => new RegExp(before + part + after).test(whole));
  return holds('^', term.length === 1 ? '' : '$')
    ? 0
    : holds('^', '')
      ? 1
      : holds('', '')
        ? 2
        : Infinity;
}

function reference(people, terms) {
  const rankOf = ({ first_name, last_name, company, tags }) =>
    terms
      .map((term) => [first_name, last_name, company, ...tags].map((word) => distance(term, word)))
      .reduce((sum, distances) => sum + Math.min(...distances), 0);
  return people
    .map((person, index) => ({ key: String(index), rank: rankOf(person) }))
    .filter(({ rank }) => rank < Infinity)
    .reverse()
    .sort((a, b) => a.rank - b.rank)
    .map(({ key }) => key);
}

test('search finds, leaves out and orders what a plain reference does', async (t) => {
  const word = (maxLength) =>
    fc.string({ unit: fc.constantFrom(...'JjsoOueeöüé'), minLength: 1, maxLength });
  const person = fc.record({
    first_name: word(4),
    last_name: word(6),
    company: word(6),
    tags: fc.array(word(3), { maxLength: 1 }),
  });
  const people = fc.sample(person, { seed: 15, numRuns: 150 });
  const find = await searchAmong(t, { ...people });
  await fc.assert(
    fc.asyncProperty(fc.array(word(4), { minLength: 1, maxLength: 2 }), async (terms) => {
      const expected = reference(people, terms);
      assert.deepEqual(await find(terms.join(' ')), expected);
      assert.deepEqual(await find(terms.join(' '), 5), expected.slice(0, 5));
    }),
    { seed: 15, numRuns: 400 },
  );
});

test('digits find the numbers that hold them, and no others', async (t) => {
  const digits = (length) =>
    fc.string({ unit: fc.constantFrom(...'0012'), minLength: length, maxLength: length });
  const endings = fc.sample(digits(6), { seed: 15, numRuns: 100 });
  const find = await searchAmong(t, { ...endings.map((end) => ({ phone: `+44 7799 ${end}` })) });
  await fc.assert(
    fc.asyncProperty(fc.oneof(digits(4), digits(5)), async (typed) => {
      const holders = Object.keys(endings).filter((key) => endings[key].includes(typed));
      assert.deepEqual((await find(typed)).sort(), holders.sort());
    }),
    { seed: 15, numRuns: 200 },
  );
});
