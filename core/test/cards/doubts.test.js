import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readScan } from '../../src/cards/index.js';
import { linesOf, sampleCards, vCard } from './sampleCard.js';

const CARD = {
  name: '1.4x Noor Halvorsen',
  title: 'Buyer',
  company: 'Brightkeel Ltd',
  email: 'noor.halvorsen@brightkeel.com',
  phone: 'Tel +44 20 7946 0555',
};
const cardWith = (changes) => linesOf(Object.values({ ...CARD, ...changes }).join('\n'));
const doubted = (scan, options) => Object.keys(readScan(scan, options).doubts).sort();

describe('without a confidence from the engine', () => {
  const cases = [
    ['a clean card', {}, []],
    ['a number that lost a digit', { phone: '+44 20 7946 055' }, ['phone']],
    ['a number with a digit too many', { phone: 'London EC1A 4JQ\n020 7946 05555' }, ['phone']],
    ['a number without its area code', { phone: 'Tel 794 6055' }, ['phone']],
    ['a short number that a plan allows', { phone: '61-820 Poznań\n355 50 10' }, ['phone']],
    ['a letter among the digits', { phone: '+44 20 7946 0S55' }, ['phone']],
    ['a number that could not be read', { phone: 'Tel +44 20' }, ['phone']],
    ['an address without its ending', { email: 'noor.halvorsen@brightkeel' }, ['email']],
    ['an address without its @', { email: 'E-mail: nhe-bright.com' }, ['email']],
    ['a dot that is a guess', { email: 'Email: nh sales@brightkeel.com' }, ['email']],
    ['a domain that nothing confirms', { email: 'noor.halvorsen@bigtkel.com' }, ['email']],
    [
      'a mailbox that is not the name',
      { email: 'nor.hlvrsen@brightkeel.com' },
      ['email', 'first_name', 'last_name'],
    ],
    ['a mailbox one letter short', { email: 'nhalvorse@brightkeel.com' }, ['email']],
    ['a shared mailbox with a slip', { email: 'inf@brightkeel.com' }, ['email']],
    [
      'an ending that the website contradicts',
      { email: 'noor@brightkeel.co www.brightkeel.com' },
      ['email'],
    ],
    ['a number grouped as none is', { phone: '650-55-0100' }, ['phone']],
    ['a name and a mailbox that differ', { name: '1.4x Noor Halvorzen' }, ['email', 'last_name']],
    ['a company and a domain that differ', { company: 'Brighfkeel Ltd' }, ['company', 'email']],
    ['a website whose ending is a guess', { site: 'www.tarnworks.c' }, ['website']],
  ];
  for (const [about, changes, expected] of cases) {
    test(about, () => assert.deepEqual(doubted({ lines: cardWith(changes) }), expected));
  }

  test("a national number is judged in the card's country, not only the organisation's", () => {
    const lines = cardWith({ phone: 'Palo Alto, CA 94301\n(650) 555-0100' });
    assert.deepEqual(doubted({ lines }, { country: 'PL' }), []);
  });

  test('few of the right addresses and numbers on the sample cards are marked', () => {
    const marks = sampleCards.flatMap(({ lines, expected }) => {
      const { doubts } = readScan({ lines });
      return ['email', 'phone'].filter((field) => expected[field]).map((field) => doubts[field]);
    });
    assert.ok(marks.filter(Boolean).length < 0.15 * marks.length);
  });
});

describe('with confidences', () => {
  /** The card, with the engine unsure of the characters of `faint` alone. */
  const unsureOf = (faint, changes) =>
    cardWith(changes).map((line) => {
      const start = line.text.indexOf(faint);
      const isFaint = (index) => start >= 0 && index >= start && index < start + faint.length;
      return {
        ...line,
        confidences: [...line.text].map((_, index) => (isFaint(index) ? 0.4 : 0.99)),
      };
    });

  test('one faint digit marks its number, and a faint label does not', () => {
    assert.deepEqual(doubted({ lines: unsureOf('9') }), ['phone']);
    assert.deepEqual(doubted({ lines: unsureOf('Tel') }), []);
  });

  test('the name does not confirm that no dot stands between its parts', () => {
    const lines = unsureOf('noor', { email: 'noorhalvorsen@brightkeel.com' });
    assert.deepEqual(doubted({ lines }), ['email']);
    assert.deepEqual(doubted({ lines: unsureOf('noor') }), []);
  });

  test('faint letters count only where the rest of the card does not confirm them', () => {
    assert.deepEqual(doubted({ lines: unsureOf('@bright') }), []);
    assert.deepEqual(doubted({ lines: unsureOf('nh77', { email: 'nh77@brightkeel.com' }) }), [
      'email',
    ]);
  });

  test('a short word is not confirmed by the same misreading elsewhere', () => {
    const lines = unsureOf('mwv', { company: 'MWV Ltd', email: 'mwv@gmail.com' });
    assert.deepEqual(doubted({ lines }), ['email']);
  });

  test('a faint i in an address gives way to a clear l in the name', () => {
    const lines = unsureOf('ivorsen', { email: 'noor.haivorsen@brightkeel.com' });
    assert.equal(readScan({ lines }).fields.email, CARD.email);
  });

  test('of two spellings, the surer one is taken', () => {
    const { fields } = readScan({ lines: unsureOf('z', { name: '1.4x Noor Halvorzen' }) });
    assert.equal(fields.last_name, 'Halvorsen');
  });

  test('a garbled logo gives way to a name that was read clearly', () => {
    const lines = linesOf('2.5x XRVNE\n\n1.2x Torvane\n\n1.4x Noor Halvorsen\nBuyer').map(
      (line) => ({
        ...line,
        confidence: line.text === 'XRVNE' ? 0.6 : 0.98,
      }),
    );
    assert.equal(readScan({ lines }).fields.company, 'Torvane');
  });

  test('a confidence for the whole line is enough', () => {
    const lines = cardWith().map((line) => ({
      ...line,
      confidence: /^Tel/.test(line.text) ? 0.6 : 0.98,
    }));
    assert.deepEqual(doubted({ lines }), ['phone']);
  });
});

describe('beside a contact code', () => {
  test('what the code gives is not in doubt', () => {
    const codes = [vCard('3.0', 'N:Halvorsen;Noor', 'TEL:+442079460555')];
    assert.deepEqual(doubted({ lines: cardWith({ phone: '+44 20 7946 055' }), codes }), []);
  });

  test('a code that names someone else is', () => {
    assert.deepEqual(doubted({ lines: cardWith(), codes: ['MECARD:N:Vask,Jorin;;'] }), [
      'first_name',
    ]);
  });

  test('so are bytes in a charset that the code does not name', () => {
    const codes = [vCard('2.1', 'N;QUOTED-PRINTABLE:M=FCller;Ann')];
    assert.deepEqual(doubted({ codes }), ['last_name']);
  });
});
