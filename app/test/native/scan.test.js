import { keepPhoto, scanImage } from '../../src/native/scan';
import { phone } from '../phone';
import { describeImage } from '../phone/pictures';

const LINES = ['Noor Halvorsen', 'Brightkeel Ltd', 'noor@brightkeel.example'];
const keep = (details) => keepPhoto({ uri: phone.savePhoto(details) });
const scan = async (details) => scanImage(await keep(details));

test.each([0, 90, 180, 270])(
  'a card turned %d° is read, cropped and stored upright',
  async (turn) => {
    phone.showCard(LINES, { turn });
    const { image, width, height, lines } = await scan();
    expect(lines.map((line) => line.text)).toEqual(LINES);
    // The writing measures 420 by 205, and keeps a margin of 24.
    expect(lines[0].box).toEqual({ x: 24, y: 24, w: 420, h: 60 });
    expect({ width, height }).toEqual({ width: 468, height: 253 });
    expect(describeImage(image)).toMatchObject({ width, height, turn: 0 });
    expect(phone.files.size).toBe(0);
  },
);

test('a tilted card is levelled, and a long line does not outgrow the name', async () => {
  phone.showCard(['Li Wu', 'Head of International Purchasing and Logistics'], { turn: 10 });
  const { image, lines } = await scan();
  expect(lines.map((line) => line.box.h)).toEqual([60, 30]);
  expect(describeImage(image).turn).toBe(0);
});

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 4032, height: 3024 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('a grainy photo of %j is kept as %j within 500 KB', async (taken, stored) => {
  const image = await keep({ ...taken, bytesPerPixel: 0.6 });
  expect(describeImage(image)).toMatchObject(stored);
  expect(Buffer.byteLength(image, 'base64')).toBeLessThanOrEqual(500_000);
  expect(phone.files.size).toBe(0);
});

test('a photo with no text is kept whole, with the codes that hold text', async () => {
  const latin1 = [...Buffer.from('MECARD:N:Rößler;;', 'latin1')];
  phone.showCard([], { codes: ['BADGE-17', undefined, latin1] });
  const { image, lines, codes } = await scan();
  expect({ lines, codes }).toEqual({ lines: [], codes: ['BADGE-17', 'MECARD:N:Rößler;;'] });
  expect(describeImage(image)).toMatchObject({ width: 1200, height: 1600, turn: 0 });
});

test('a failed reading leaves no file, and does not hold up the next', async () => {
  phone.showCard(LINES);
  const image = await keep();
  phone.recognitionFails = true;
  await expect(scanImage(image)).rejects.toThrow('Text recognition failed');
  expect(phone.files.size).toBe(0);
  phone.recognitionFails = false;
  expect((await scanImage(image)).lines).toHaveLength(3);
});
