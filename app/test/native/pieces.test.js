import { joinPieces } from '../../src/native/reader/pieces';

const area = (left, right, changes) => ({
  x: (left + right) / 2,
  y: 100,
  w: right - left,
  h: 40,
  angle: 0,
  ...changes,
});

test('pieces that overlap in a row become one line', () => {
  expect(joinPieces([area(0, 100), area(390, 500), area(90, 400)])).toEqual([area(0, 500)]);
});

test.each([
  ['the next column', area(320, 600)],
  ['the next row', area(0, 280, { y: 130 })],
  ['a logo', area(290, 400, { h: 90 })],
  ['a slanted stamp', area(290, 400, { angle: 0.4 })],
])('%s stays apart', (_, other) => {
  expect(joinPieces([area(0, 300), other])).toHaveLength(2);
});
