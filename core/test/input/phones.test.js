import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCountries, getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { needsCountryCode, normalisePhone, phoneLink } from '../../src/index.js';

const LONDON = '+442079460123';

function readsAll(cases) {
  const read = cases.map(([typed, country]) => [typed, country, normalisePhone(typed, country)]);
  assert.deepEqual(read, cases);
}

test('every spelling of one number gives one E.164 number', () => {
  const spellings = [
    '+44 (0)20 7946 0123',
    '+44(0) 20-7946-0123',
    '+44 [0] 20 7946 0123',
    '+44 020 7946 0123',
    '(+44) 20.7946.0123',
    '0044 20 7946 0123',
    '00 44 (0) 20 7946 0123',
    '44 20 7946 0123',
    '020 7946 0123',
    '(020) 7946–0123',
    '020·7946·0123',
    "'+442079460123",
    '\u202a+44\u00a020\u00a07946\u20110123\u202c',
    '＋４４ ２０ ７９４６ ０１２３',
    '٠٢٠ ٧٩٤٦ ٠١٢٣',
    '۰۲۰ ۷۹۴۶ ۰۱۲۳',
    '०२० ७९४६ ०१२३',
    'Tel. 020 7946 0123',
    'Phone 2: 020 7946 0123',
    'tel:+44-20-7946-0123',
    '020 7946 0123 (office)',
    '020 7946 0123 M',
  ];
  readsAll(spellings.map((typed) => [typed, 'GB', LONDON]));
});

test('an extension or a remark is no part of the number, in any language', () => {
  const tails = [' x12', 'x12', ' ext. 12', ' (ext 12)', ';ext=12', ',12', ' #12', ' DW 12'];
  tails.push(
    ' poste 12',
    ' ramal 12',
    ' доб. 12',
    ' 内線12',
    ' after 5',
    ' (24h)',
    ' or 0124',
    ' / 0124',
  );
  readsAll(tails.map((tail) => [`+44 20 7946 0123${tail}`, 'DE', LONDON]));
});

test('numbers are read as each country writes and dials them', () => {
  readsAll([
    ['+44 (0)20 7946 0321', undefined, '+442079460321'],
    ['030 / 23125456', 'DE', '+493023125456'],
    ['+49 30 23125 456', 'DE', '+493023125456'],
    ['030/23125/456', 'de', '+493023125456'],
    ['+49 (0) 30 / 23125-456', 'US', '+493023125456'],
    ['+39 (0)2 1234 5678', 'GB', '+390212345678'],
    ['01.99.00.12.34', 'FR', '+33199001234'],
    ['1 (202) 555-0123', 'US', '+12025550123'],
    ['011 44 20 7946 0123', 'US', LONDON],
    ['0044 20 7946 0123', 'US', LONDON],
    ['0011 44 20 7946 0123', 'AU', LONDON],
    ['010 44 20 7946 0123', 'JP', LONDON],
    ['8 10 44 20 7946 0123', 'RU', LONDON],
    ['8 (912) 345-67-89', 'RU', '+79123456789'],
    ['(555) 123-4567', 'US', '+15551234567'],
    ['06221/123456/78', 'DE', '+49622112345678'],
    ['91 98765 43210', 'IN', '+919876543210'],
    ['022 2345 6789/90', 'IN', '+912223456789'],
    ['03ー1234ー5678', 'JP', '+81312345678'],
  ]);
});

test("each country's sample mobile number is read in all its usual forms", () => {
  for (const country of getCountries()) {
    const example = getExampleNumber(country, examples);
    if (example.nationalNumber.length < 7) continue;
    const abroad = example.formatInternational();
    readsAll([
      [example.formatNational(), country, example.number],
      [abroad, 'GB', example.number],
      [abroad.replace('+', '00'), 'DE', example.number],
    ]);
  }
});

test('a number that fits no plan is accepted with 7 to 15 digits', () => {
  readsAll([
    ['123 4567', undefined, '+1234567'],
    ['+999 1234 5678 9012', 'GB', '+999123456789012'],
    ['123456', 'DE', null],
    ['+999 1234 5678 90123', 'GB', null],
  ]);
});

test('what is not one whole number is refused, not guessed', () => {
  const unreadable = ['', null, 'call me', '1-800-FLOWERS', '4.42079E+11', '020 794O 0123'];
  unreadable.push('020 7946,0123', '020 7946 O123', '020 7946 012O', '555-0123 or 555-0124');
  unreadable.push('020 7946 0123 / 020 7946 0124', '020 7946 0123, +44 7700 900123');
  readsAll(unreadable.map((typed) => [typed, 'GB', null]));
});

test('a country code without its plus gets no second one', () => {
  readsAll([
    ['49 171 3920045', 'DE', '+491713920045'],
    ['491713920045', 'GB', '+491713920045'],
    ['44 (0)20 7946 0812', 'DE', '+442079460812'],
    ['447700900123', 'GB', '+447700900123'],
    ['1-212-555-0147', 'DE', '+12125550147'],
    ['33 1 99 00 12 34', 'US', '+33199001234'],
    ['49 99123-4567', 'BR', '+5549991234567'],
    ['171 3920045', 'DE', '+491713920045'],
    ['98765 43210', 'IN', '+919876543210'],
  ]);
});

test("a country's own exit code is read before the usual one", () => {
  readsAll([
    ['0011 353 22 12345', 'AU', '+3532212345'],
    ['001 415 555 0134', 'AU', '+14155550134'],
    ['001 44 20 7946 0123', 'TH', LONDON],
    ['0081 90 1234 5678', 'KR', '+819012345678'],
  ]);
});

test("another country's national number gets a hint and no code, and is dialled as typed", () => {
  const outcome = (phone, country) => [
    phoneLink({ phone, phone_norm: normalisePhone(phone, country) }),
    needsCountryCode(phone, country),
  ];
  for (const [phone, country, link, hint] of [
    ['(415) 555-0134', 'GB', 'tel:4155550134', true],
    ['(207) 555-0134', 'GB', 'tel:2075550134', true],
    ['(212) 555-0147', 'DE', 'tel:2125550147', true],
    ['352-555-0147', 'FR', 'tel:3525550147', true],
    ['06 12 34 56 78', 'GB', 'tel:0612345678', true],
    ['98765 43210', 'US', 'tel:9876543210', true],
    ['9098790123', 'GB', 'tel:9098790123', true],
    ['9098790123', 'IN', 'tel:+919098790123', false],
    ['555 0123', 'GB', 'tel:5550123', true],
    ['020 7946 0123 x4', 'GB', `tel:${LONDON}`, false],
    ['07700 900123', 'GB', 'tel:+447700900123', false],
    ['44 20 7946 0123', 'GB', `tel:${LONDON}`, false],
    ['+999 1234 5678', 'GB', 'tel:+99912345678', false],
  ]) {
    assert.deepEqual(outcome(phone, country), [link, hint], phone);
  }
  assert.equal(phoneLink({ phone: '020 7946 0123' }, 'GB'), `tel:${LONDON}`);
});
