import { scanPhoto } from '../../src/native/scan';
import { phone } from '../phone';
import { describeImage } from '../phone/pictures';

const LINES = ['Noor Halvorsen', 'Brightkeel Ltd', 'noor@brightkeel.example'];
const scan = (details) => scanPhoto({ uri: phone.savePhoto(details) });

test.each([0, 90, 180, 270])('a card turned %d° is read and stored upright', async (turn) => {
  phone.showCard(LINES, { turn });
  const { image, lines } = await scan();
  expect(lines.map((line) => line.text)).toEqual(LINES);
  expect(lines[0].box).toEqual({ x: 100, y: 170, w: 420, h: 60 });
  expect(describeImage(image).turn).toBe(0);
  expect(phone.files.size).toBe(0);
});

test('on a tilted card, a long line does not outgrow the name', async () => {
  phone.showCard(['Li Wu', 'Head of International Purchasing and Logistics'], { turn: 10 });
  const { lines } = await scan();
  expect(lines.map((line) => Math.round(line.box.h))).toEqual([60, 30]);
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
])('a grainy photo of %j is stored as %j within 500 KB', async (taken, stored) => {
  const { image } = await scan({ ...taken, bytesPerPixel: 0.6 });
  expect(describeImage(image)).toMatchObject(stored);
  expect(Buffer.byteLength(image, 'base64')).toBeLessThanOrEqual(500_000);
  expect(phone.files.size).toBe(0);
});

test('a photo with no text is kept as it was taken', async () => {
  const { image, lines } = await scan();
  expect(lines).toEqual([]);
  expect(describeImage(image).turn).toBe(0);
});

test('when recognition fails, the image and the codes that hold text still come back', async () => {
  phone.showCard(LINES, { codes: ['BADGE-17', undefined] });
  phone.recognitionFails = true;
  const { image, lines, codes } = await scan();
  expect({ lines, codes }).toEqual({ lines: [], codes: ['BADGE-17'] });
  expect(describeImage(image).lines).toEqual(LINES);
  expect(phone.files.size).toBe(0);
});
