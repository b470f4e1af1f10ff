import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findDuplicates } from '../../src/index.js';

/** From "First Last, Company, address or number". */
function person(description) {
  const [name, company, ...ways] = description.split(/, ?/);
  const [first_name, ...rest] = name.split(' ');
  const email = ways.find((way) => way.includes('@'));
  const phone = ways.find((way) => !way.includes('@'));
  return { first_name, last_name: rest.join(' '), company, email, phone };
}

/** Checks each `[a, b]` both ways round. */
function expectAll(expected, pairs, country = 'GB') {
  const verdict = (a, b) =>
    findDuplicates(person(a), [person(b)], { country }).map((c) => `${c.tier} ${c.reason}`)[0];
  const wrong = pairs.filter(([a, b]) => verdict(a, b) !== expected || verdict(b, a) !== expected);
  assert.deepEqual(wrong, []);
}

test('an equal e-mail address, phone number, or name and company is a match', () => {
  expectAll('match email', [['Suvi,,suvi@tarn.example', 'Other,, SUVI@Tarn.example ']]);
  expectAll('match phone', [['Jorin,,+49 30 23125 456', 'J.,,030 / 23125456']], 'DE');
  expectAll('match phone', [['Ann Lee,Tarn,020 7946 0123 x1', 'Bo Ek,Tarn,+442079460123 x2']]);
  expectAll('match name', [['Émile Zola,Tarn Ltd', 'ÉMILE ZOLA,tarn  ltd']]);
});

test('blank never matches blank, and namesakes are two people', () => {
  const ilka = { ...person('Ilka Brandvold,,+442079460111'), email: '' };
  const tomo = { ...person('Tomo Aldana,,+442079460222'), email: '  ' };
  assert.deepEqual(findDuplicates(ilka, [tomo]), []);
  expectAll(undefined, [
    ['Alex Marrow,,a@one.example', 'Alex Marrow, ,marrow@two.example'],
    ['Alex Marrow,Keldan Ltd', 'Alex Marrow,'],
    ['Alex Marrow,Keldan Ltd,alex@keldan.example', 'Alex Marrow,Ovrin GmbH,am@ovrin.example'],
  ]);
});

test('accents, legal forms, punctuation and swapped names are similar', () => {
  const companies = ['Tarn Ltd.', 'TARN GmbH & Co. KG', 'Tarn S.p.A.', 'Tarn Sp. z o.o.'];
  companies.push('Tarn Pvt.Ltd', 'Tarn A/S', 'Tarn Sdn Bhd', 'Tarn S.A. de C.V.', 'PT Tarn');
  companies.push('The Tarn Company', 'Tarn Pte. Ltd.', '株式会社Tarn', 'Tarn d.o.o.');
  expectAll('similar similar_name', [
    ...companies.map((company) => ['Ann Lee,Tarn', `Ann Lee,${company}`]),
    ['Jörg Müller,Tarn', 'Joerg Mueller,Tarn'],
    ['Jörg Müller,Tarn', 'Jorg Muller,Tarn'],
    ['Łukasz Straße,Tarn', 'Lukasz Strasse,Tarn'],
    ['Ann Lee,Tarn', 'Lee Ann,Tarn'],
    ['Ann Lee,Tarn', 'Dr. Ann Lee,Tarn'],
    ['Anne-Marie O’Neil,Tarn & Holm', 'Anne Marie ONeil,Tarn and Holm'],
  ]);
});

test('one misread character in an e-mail address is similar', () => {
  const noor = 'Noor Halvorsen,Brightkeel,noor@brightkeel.example';
  expectAll('similar similar_email', [
    [noor, 'Noor,,n0or@brightkeel.example'],
    [noor, 'N. Halvorsen,,nor@brightkeel.example'],
    [noor, 'Noor Ha1vorsen,,noor@brightkeel.exarnple'],
    [noor, 'Noor Halversen,Brightkeel,noor@brihgtkeel.example'],
    [noor, ',,noor@brightkeal.example'],
    [noor, 'Sales Director,,noor@brightkeal.example'],
    [noor, 'Sales Director,Hall 4,noor@brightkee1.example'],
  ]);
});

test('a number typed nationally abroad is similar to its international spelling', () => {
  expectAll('similar similar_phone', [
    ['Jorin Vale,,+49 30 23125456', 'J.,,030 23125456'],
    ['Jorin Vale,Tarn,+49 30 23125456', 'Yorin Vail,Holm,030 23125456'],
    ['Ivan,,+7 912 345 67 89', 'Ivan,,8 912 345-67-89'],
    ['Bence,,+36 20 123 4567', 'Bence,,06 20 123 4567'],
  ]);
  expectAll(undefined, [['Ann,,+1 202 555 0123', 'Ann,,+41 202 555 0123']]);
});

test('colleagues with different names are never similar', () => {
  const colleagues = [
    ['Jan Berg', 'jan', 'Jon Berg', 'jon'],
    ['Mario Rossi', 'mario.rossi', 'Maria Rossi', 'maria.rossi'],
    ['Daniel Roth', 'droth', 'Daniela Roth', 'droth2'],
    ['Karin Berg', 'kberg', 'Katrin Berg', 'kaberg'],
    ['Anna Meier', 'anna.meier', 'Anna Meyer', 'anna.meyer'],
    ['Max Weber', 'm.weber', 'Kim Weber', 'k.weber'],
    ['A. Berg', 'ab', 'B. Adams', 'ba'],
    ['Li Wei', 'liwei', 'Li Lei', 'lilei'],
    ['Ann Lee', 'sales1', 'Bo Ek', 'sales2'],
    ['Mr Berg', 'mr.berg', 'Mrs Berg', 'mrs.berg'],
  ];
  for (const [company, other] of [
    ['Tarn', 'Tarn'],
    ['Tarn', 'Tarn Ltd'],
    ['Tarn', ''],
    ['', ''],
  ]) {
    const pairs = colleagues.map(([a, mailOfA, b, mailOfB]) => [
      `${a},${company},${mailOfA}@tarn.example,+49 30 23125456`,
      `${b},${other},${mailOfB}@tarn.example,030 23125456`,
    ]);
    expectAll(undefined, pairs);
  }
  expectAll(undefined, [['Ann Lee,Acme,info@acme.example', 'Bo Ek,Acne,info@acne.example']]);
});

test('one mailbox or one phone is a match however it is spelt', () => {
  expectAll('match email', [
    ['Uta,,uta@bücher.example', 'Uta,,uta@xn--bcher-kva.example'],
    ['Selin,,SELİN@DERMAK.EXAMPLE', 'Selin,,selin@dermak.example'],
    ['Rory,,mailto:rory%2Bexpo@fen.example', 'Rory,,rory+expo@fen.example'],
  ]);
  expectAll('match phone', [
    ['Ximena,,+52 55 5012 3478', 'Ximena,,+52 1 55 5012 3478'],
    ['Ximena,,+54 9 11 5012 3478', 'Ximena,,+54 11 5012 3478'],
    ['Ximena,,+55 11 98012-3478', 'Ximena,,+55 11 8012-3478'],
  ]);
  expectAll(undefined, [['Ximena,,+55 11 93012-3478', 'Ximena,,+55 11 3012-3478']]);
  expectAll('similar similar_phone', [['Ann,,(415) 555-0134', 'Ann,,+1 415 555 0134']]);
});

test('a name is found with or without its middle name, second surname or spaces', () => {
  expectAll('match name', [
    ['晓岚 欧阳,Hanrui', '欧阳晓岚,Hanrui'],
    ['서윤 한,Hanrui', '한서윤,Hanrui'],
  ]);
  expectAll('similar similar_name', [
    ['欧阳 晓岚,Hanrui', '欧阳晓岚,Hanrui'],
    ['Lucía Ferrán Ortega,Solmar SL,lf@solmar.example', 'Lucia Ferran,Solmar,+34612345678'],
    ['Hedda Marie Brunvoll,Tessaro,hb@tessaro.example', 'Hedda Brunvoll,Tessaro,h@holm.example'],
    ['Hedda Brunvoll PhD,Tessaro', 'Brunvoll Hedda,Tessaro Nord GmbH'],
    ['Jürgen Weiß,Kranbau GmbH,jw@kranbau.example', 'J. Weiss,Kranbau,+49 30 23125456'],
  ]);
  expectAll(undefined, [
    ['伟 王,Hanrui', '伟明 王,Hanrui'],
    ['明华 王,Hanrui', '华明 王,Hanrui'],
    ['Lucía Ferrán Ortega,Solmar', 'Lucía Ferrán Soler,Solmar'],
    ['Jürgen Weiß,Kranbau,juergen@kranbau.example', 'J. Weiß,Kranbau,jana@kranbau.example'],
    ['Ann Lee,Nord Bank', 'Ann Lee,Nord Bahn'],
  ]);
});

test('two people at like addresses of two companies are not similar', () => {
  expectAll(undefined, [
    ['Jane Doe,,info@alpha.example', 'Mark Evans,,info@alphb.example'],
    ['Jane Doe,,sales@alpha.example', 'Mark Evans,Alpha,sales@a1pha.example'],
    ['Jo Ek,Tarn,jo.ek@post.example', 'Jo Ek,Holm,jo.ek2@post.example'],
    ['John Doe,,john@alpha.example', 'John Evans,,john@alphb.example'],
  ]);
  expectAll('similar similar_email', [
    ['Jane Doe,,info@alpha.example', 'Jane Doe,,info@alphb.example'],
  ]);
});

test('a further number or address raises only someone whose name does not differ', () => {
  const stored = {
    ...person('Ann Lee,,ann@tarn.example,020 7946 0111'),
    other_phones: ['07400 123456'],
    other_emails: ['Lee@holm.example'],
  };
  const reasons = (typed) =>
    [
      [person(typed), stored],
      [stored, person(typed)],
    ].map(([one, other]) => findDuplicates(one, [other], { country: 'GB' })[0]?.reason);
  assert.deepEqual(reasons('Ann,,+44 7400 123456'), ['phone', 'phone']);
  assert.deepEqual(reasons('A. Lee,,lee@holm.example'), ['email', 'email']);
  assert.deepEqual(reasons('Bo Ek,,07400 123456,lee@holm.example'), [undefined, undefined]);
});

test('a record never matches itself, a gone record, a linked one or one told apart', () => {
  const suvi = (id, values) => ({ ...person('Suvi,,suvi@tarn.example'), id, ...values });
  const records = [
    suvi('self'),
    suvi('deleted', { deleted_at: '2027-01-01T00:00:00.000Z' }),
    suvi('its contact', { converted_from: 'self' }),
    suvi('linked'),
    suvi('seen'),
    suvi('contact of seen', { converted_from: 'seen' }),
    suvi('saw it', { distinct_from: ['self'] }),
    suvi('last year', { contact_id: 'linked', status: 'won' }),
    suvi('this year', { contact_id: 'linked', status: 'new' }),
  ];
  const self = suvi('self', { contact_id: 'linked', distinct_from: ['seen'], status: 'new' });
  assert.deepEqual(
    findDuplicates(self, records).map(({ record }) => record.id),
    ['this year'],
  );
});

test('matches come before similar records, and the person before others on their address', () => {
  const records = ['Lee Ann,Tarn', 'Ann Lee,Tarn', 'Bo,,ann@tarn.example'].map(person);
  const found = findDuplicates(person('Ann Lee,Tarn,ann@tarn.example'), records);
  assert.deepEqual(
    found.map(({ reason }) => reason),
    ['name', 'similar_name', 'email'],
  );
});
