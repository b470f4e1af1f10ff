import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseCard } from '../../src/cards/index.js';
import { linesOf, sampleCards, withFullName } from './sampleCard.js';

const LAYOUTS = {
  'as printed': (lines) => lines,
  'with equal boxes': (lines) =>
    lines.map(({ text }) => ({ text, box: { x: 0, y: 0, w: 100, h: 20 } })),
  'with empty boxes': (lines) =>
    lines.map(({ text }) => ({ text, box: { x: 0, y: 0, w: 0, h: 0 } })),
  'without boxes': (lines) => lines.map(({ text }) => ({ text })),
  'turned clockwise': (lines) =>
    lines.map(({ text, box: { x, y, w, h } }) => ({
      text,
      box: { x: 2000 - y - h, y: x, w: h, h: w },
    })),
  'turned anticlockwise': (lines) =>
    lines.map(({ text, box: { x, y, w, h } }) => ({
      text,
      box: { x: y, y: 2000 - x - w, w: h, h: w },
    })),
};

describe('sample cards', () => {
  for (const { about, lines, expected } of sampleCards) {
    test(about, () => assert.deepEqual(withFullName(parseCard(lines)), expected));
  }
});

for (const [layout, arrange] of Object.entries(LAYOUTS)) {
  describe(`simple cards ${layout}`, () => {
    test('unlabelled values', () => {
      const lines = linesOf(
        '1.6x Noor Halvorsen\nBrightkeel Ltd\nnoor@brightkeel.example\n+44 20 7946 0555',
      );
      assert.deepEqual(parseCard(arrange(lines)), {
        first_name: 'Noor',
        last_name: 'Halvorsen',
        company: 'Brightkeel Ltd',
        email: 'noor@brightkeel.example',
        phone: '+44 20 7946 0555',
      });
    });

    test('labelled values and an address that is no phone number', () => {
      const lines = linesOf(`1.6x Emeka Lindqvist
        Torvane GmbH
        Hafenweg 12, 20457 Hamburg
        E: emeka@torvane.example
        T: +49 30 23125 789`);
      assert.deepEqual(parseCard(arrange(lines)), {
        first_name: 'Emeka',
        last_name: 'Lindqvist',
        company: 'Torvane GmbH',
        email: 'emeka@torvane.example',
        phone: '+49 30 23125 789',
      });
    });

    test('with no other clue, the largest line is the name and the next the company', () => {
      for (const name of ['Jorin Vask', 'ILKA BRANDVOLD', 'Suvi Aldana Renske']) {
        for (const company of ['Ovrin', 'Keldan Tarn', 'Orla Inc', 'HOLM LLC', 'Verlin Labs']) {
          for (const sizes of [
            [1.5, 1.2],
            [2, 1.5],
            [3, 1.3],
          ]) {
            const lines = linesOf(
              `${sizes[0]}x ${name}\n${sizes[1]}x ${company}\ninfo@post.example\n555 010 0100\nwww.site.example`,
            );
            const card = withFullName(parseCard(arrange(lines)));
            assert.deepEqual(
              [card.name?.toUpperCase(), card.company, sizes],
              [name.toUpperCase(), company, sizes],
            );
          }
        }
      }
    });
  });
}

test('a lone word in the largest type is the name when the company is plain', () => {
  assert.deepEqual(parseCard(linesOf('1.6x Davit\nOrla Inc')), {
    first_name: 'Davit',
    company: 'Orla Inc',
  });
});

test('a card on which nothing was read gives no fields', () => {
  assert.deepEqual(parseCard([]), {});
  assert.deepEqual(parseCard(linesOf('~ ~\n8\n|')), {});
});
