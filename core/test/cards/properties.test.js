import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseCard, parseContactCode, readScan } from '../../src/cards/index.js';
import { sampleCards } from './sampleCard.js';

const FIELDS = ['first_name', 'last_name', 'company', 'job_title', 'email', 'phone', 'website'];
const SEED = 20931;
const PIECES = [
  ...'@.,:;|/\\()+-&"= \n0aA',
  'www.',
  '.com',
  'Dr. ',
  ' Ltd',
  'CEO ',
  'Fax',
  '555 ',
  'İ',
  '😀',
  'a.',
  'A ',
  'E-mail',
];

const sampleTexts = sampleCards.flatMap(({ lines }) => lines.map(({ text }) => text));
const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 60 }),
  fc
    .array(fc.constantFrom(...PIECES), { maxLength: 30, size: 'max' })
    .map((pieces) => pieces.join('')),
  fc.array(fc.constantFrom(...sampleTexts), { maxLength: 2 }).map((texts) => texts.join(' ')),
);
const boxOf = (number) => fc.record({ x: number, y: number, w: number, h: number });
const usualLine = fc.record({ text, box: boxOf(fc.integer({ min: 1, max: 300 })) });
const oddLine = fc.record({ text, box: fc.option(boxOf(fc.double())) }, { requiredKeys: [] });
const lines = fc.oneof(
  ...[usualLine, oddLine].map((line) => fc.array(line, { maxLength: 20, size: 'max' })),
);

function assertFields(fields) {
  for (const [name, value] of Object.entries(fields)) {
    assert.ok(FIELDS.includes(name));
    assert.match(value, /\S/);
  }
}

test('any lines give only filled fields, and are left unchanged', () => {
  const country = fc.constantFrom(undefined, null, 'DE', 'IN', 'ZZ');
  fc.assert(
    fc.property(lines, country, (card, code) => {
      const before = JSON.stringify(card);
      assertFields(parseCard(card, { country: code }));
      assert.equal(JSON.stringify(card), before);
    }),
    { seed: SEED, numRuns: 400 },
  );
});

test('any code gives fields or is reported', () => {
  const property = fc.tuple(
    fc.constantFrom('N:', 'FN:', 'ORG:', 'TEL:', 'N;QUOTED-PRINTABLE:=C3', ''),
    text,
  );
  const code = fc
    .tuple(fc.constantFrom('BEGIN:VCARD\n', 'MECARD:', 'id'), fc.array(property))
    .map(([start, properties]) => start + properties.map((parts) => parts.join('')).join(';\n'));
  fc.assert(
    fc.property(code, (raw) => {
      assertFields(parseContactCode(raw));
      const { fields, unknownCodes } = readScan({ codes: [raw] });
      assert.equal(unknownCodes.length, Object.keys(fields).length > 0 ? 0 : 1);
    }),
    { seed: SEED, numRuns: 400 },
  );
});

// A pattern that backtracks without bound would never come back from these.
test('long repeats of any two pieces come back', () => {
  for (const first of PIECES) {
    const repeats = PIECES.map((second) => `${(first + second).repeat(500)}!`);
    assertFields(parseCard(repeats.map((repeat) => ({ text: repeat }))));
    assertFields(parseContactCode(`BEGIN:VCARD\nN;${repeats.join('')}`));
    assertFields(parseContactCode(`BEGIN:VCARD\nFN:${repeats.join('')}`));
  }
});

test('a full page of short phrases comes back', () => {
  const page = Array.from({ length: 80 }, () => ({ text: 'Ab | Cd · '.repeat(20) }));
  assert.ok(readScan({ lines: page }).unusedLines.length <= 2);
});

test('only the first lines of a page of text are read', () => {
  const page = Array.from({ length: 20000 }, () => ({ text: 'lorem ipsum 1' }));
  assert.equal(parseCard([...page, { text: 'ann@torvane.example' }]).email, undefined);
});
