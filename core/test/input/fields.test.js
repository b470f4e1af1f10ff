import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as core from '../../src/index.js';

const VALID = { first_name: 'Noor', email: 'noor@brightkeel.example' };

const read = (input, kind = 'lead') =>
  core.readPerson({ ...VALID, ...input }, { current: { kind }, country: 'GB' });
const problems = (reading) => Object.keys(core.attempt(reading).refusal?.fields ?? {});

test('a pasted e-mail address gives the bare address', () => {
  for (const email of [
    '  Noor@Brightkeel.EXAMPLE\n',
    'mailto:noor@brightkeel.example?subject=Hello',
    'MAILTO:noor%40brightkeel.example',
    'Noor Halvorsen <noor@brightkeel.example>',
    '"Halvorsen, Noor" <noor@brightkeel.example>;',
    'Noor [mailto:noor@brightkeel.example]',
    'noor@brightkeel.example (Noor)',
    'E-Mail: noor@brightkeel.example.',
    "'noor@brightkeel.example'",
    'noor @ brightkeel.example',
    'noor＠brightkeel．example',
    '\u200enoor@bright\u00adkeel.example\u200b',
  ]) {
    assert.equal(read({ email }).email_norm, VALID.email, email);
  }
  assert.equal(read({ email: 'O’Neil+fair@müller.example' }).email, "O'Neil+fair@müller.example");
});

test('an address is stored in a form that can be delivered', () => {
  assert.equal(read({ email: 'mailto:rory%2Bexpo@fen.example' }).email, 'rory+expo@fen.example');
  assert.equal(read({ email: 'mailto:100%@fen.example' }).email, '100%@fen.example');
  assert.equal(read({ email: 'SELİN@DERMAK.EXAMPLE' }).email_norm, 'selin@dermak.example');
});

test('an address that would bounce is refused, unless it is saved already', () => {
  const locals = ['rory..keane', '.rory', 'rory.'].map((local) => `${local}@fen.example`);
  for (const email of [...locals, 'rory@-fen.example', 'rory@mail.fen-.example']) {
    assert.deepEqual(
      problems(() => read({ email })),
      ['email'],
      email,
    );
    assert.deepEqual(
      problems(() => read({ other_emails: [email] })),
      ['other_emails'],
      email,
    );
    const readSaved = (options) => core.readPerson({ ...VALID, email }, options).email;
    assert.equal(readSaved({ current: { kind: 'lead', email } }), email);
    assert.equal(readSaved({ current: { kind: 'lead' }, wasAccepted: true }), email);
  }
  assert.equal(read({ email: 'r.-k-@xn--bcher-kva.example' }).email, 'r.-k-@xn--bcher-kva.example');
});

test('further numbers and addresses are read like the first, and kept as typed', () => {
  const values = read({
    other_phones: [' 020 7946 0123', '', '020 7946 0123'],
    other_emails: ['Noor <Noor@holm.example>', 'noor@holm.example'],
  });
  assert.deepEqual(values.other_phones, ['020 7946 0123']);
  assert.deepEqual(values.other_emails, ['Noor@holm.example']);
  assert.deepEqual(
    problems(() => read({ other_phones: ['12345'], other_emails: ['noor'] })).sort(),
    ['other_emails', 'other_phones'],
  );
});

test('Chinese, Japanese and Korean names are shown family name first', () => {
  const names = [
    ['晓岚', '欧阳'],
    ['さくら', '森川'],
    ['서윤', '한'],
    ['ジョン', 'スミス'],
    ['Lin', '王'],
  ];
  assert.deepEqual(
    names.map(([first_name, last_name]) => core.fullName({ first_name, last_name })),
    ['欧阳晓岚', '森川さくら', '한서윤', 'ジョン スミス', 'Lin 王'],
  );
});

test('what is not one address is refused, not guessed', () => {
  for (const email of [
    'noor',
    'noor@brightkeel',
    'noor@brightkeel,example',
    'noor@@brightkeel.example',
    'noor h@brightkeel.example',
    "noor@brightkeel.example'",
    'a@one.example, b@two.example',
    'A <a@one.example>, B <b@two.example>',
    'a@one.example; B <b@two.example>',
    42,
  ]) {
    assert.deepEqual(
      problems(() => read({ email })),
      ['email'],
      String(email),
    );
  }
});

test('a person needs a first name, and an e-mail address or a phone number', () => {
  assert.deepEqual(
    problems(() => read({ first_name: ' \u200b ' })),
    ['first_name'],
  );
  assert.deepEqual(
    problems(() => read({ email: '  ', phone: '' })),
    ['email'],
  );
  assert.deepEqual(
    problems(() => read({ phone: '12345' })),
    ['phone'],
  );
  const { email_norm, phone, phone_norm } = read({ email: ' ', phone: '020 7946 0123' });
  assert.deepEqual([email_norm, phone, phone_norm], [null, '020 7946 0123', '+442079460123']);
});

test('text is tidied, and its limits are exact', () => {
  const values = read({ last_name: ' Mu\u0308ller\t\0Berg ', tags: ['VIP', ' vip ', '', 'Été'] });
  assert.deepEqual([values.last_name, values.tags], ['Müller Berg', ['VIP', 'Été']]);
  assert.equal(read({ notes: 'one\r\ntwo\r\n' }).notes, 'one\ntwo');
  assert.equal(read({ notes: 'n'.repeat(4000) }).notes.length, 4000);
  assert.deepEqual(
    problems(() => read({ notes: 'n'.repeat(4001) })),
    ['notes'],
  );
  for (const outcome of [' ', 'o'.repeat(2001)]) {
    assert.deepEqual(
      problems(() => core.readFollowUp({ type: 'call', outcome })),
      ['outcome'],
    );
  }
});

test('a day must be in the calendar, and carries no time', () => {
  assert.equal(read({ next_follow_up: '2028-02-29' }).next_follow_up, '2028-02-29');
  for (const day of ['2027-02-29', '2027-13-01', '01/02/2027', '2027-03-01T23:00:00Z']) {
    assert.deepEqual(
      problems(() => read({ next_follow_up: day })),
      ['next_follow_up'],
      day,
    );
  }
});

test('an event may last one day but cannot end before it starts', () => {
  const fair = { name: 'Fair', start_date: '2027-03-02', end_date: '2027-03-02', currency: 'eur' };
  assert.equal(core.readEvent(fair).currency, 'EUR');
  assert.deepEqual(
    problems(() => core.readEvent({ ...fair, end_date: '2027-03-01' })),
    ['end_date'],
  );
  assert.deepEqual(
    problems(() => core.readEvent({ ...fair, cost_cents: -1 })),
    ['cost_cents'],
  );
});

test('a website opens only as http or https', () => {
  assert.equal(core.websiteLink('www.tarn.example/a?b'), 'https://www.tarn.example/a?b');
  assert.equal(core.websiteLink('HTTP://tarn.example'), 'http://tarn.example');
  for (const website of ['javascript:alert(1.5)', 'file:///a.txt', 'tel:1.2', 'see card', null]) {
    assert.equal(core.websiteLink(website), null);
  }
});

test('any value in any field is read or refused, and reading it again changes nothing', () => {
  const name = fc.constantFrom(...Object.keys(core.personFields));
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.emailAddress());
  const property = fc.property(name, value, (field, typed) => {
    const { value: once } = core.attempt(() => read({ [field]: typed }));
    if (once) assert.deepEqual(read(once), once);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

// A pattern that backtracks would not finish these within the runner's time limit.
test('very long input is refused or ignored by every reader', () => {
  for (const unit of ['1', '1 ', '1,', 'a.', '<', '<>,', ' ', '(', 'l', '@a', 'x1', '/1']) {
    const text = `${unit.repeat(200_000)}!`;
    assert.equal(core.normalisePhone(text, 'GB'), null);
    assert.equal(core.parseAmount(text), null);
    assert.equal(core.websiteLink(`${text} x`), null);
    const person = { first_name: text, company: text, email: text, phone: text };
    assert.deepEqual(core.findDuplicates(person, [{ ...VALID, company: 'Brightkeel' }]), []);
    assert.equal(problems(() => read(person)).length, 4);
  }
});
