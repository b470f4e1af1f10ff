import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';
import { cutOut } from './cardImage';
import { discardPhoto } from './photoFiles';
import { areaAround, cornersOf, outOfPicture, wholeOf } from './reader/areas';

// The plugin reads upright text best, and the camera cannot know which way the card lies.
const QUARTER_TURNS = [0, -1, 1, 2];
// About a name and a phone number: a card read the wrong way up gives less.
const CONVINCING_CHARACTERS = 20;

/** The model ships inside the app, and the camera's frame processing has already loaded it. */
export async function prepareRecognition() {}

// Corners go clockwise from the top left of the writing itself, however it lies in the image. The
// plugin's `lineFrame` is miscalculated on both platforms.
function toLine({ lineText, lineCornerPoints: corners }) {
  const [start, end] = corners;
  return {
    text: lineText,
    area: areaAround(corners, Math.atan2(end.y - start.y, end.x - start.x)),
  };
}

const characterCount = (lines) => lines.reduce((sum, line) => sum + line.text.length, 0);

/** The lines of an image whose text is upright, and none if it lies another way. */
async function readUpright({ uri }) {
  // The plugin opens the path without decoding it.
  const { blocks } = await PhotoRecognizer({ uri: decodeURI(uri) });
  const lines = blocks
    .flatMap((block) => block.lines)
    .filter((line) => line.lineCornerPoints.length === 4)
    .map(toLine);
  const upright = lines.filter(({ area }) => Math.abs(area.angle) <= Math.PI / 4);
  return characterCount(upright) * 2 < characterCount(lines) ? [] : lines;
}

async function readTurned(photo, quarters) {
  if (quarters === 0) return readUpright(photo);
  const view = areaAround(cornersOf(wholeOf(photo)), (quarters * Math.PI) / 2);
  const turned = await cutOut(photo, view);
  const lines = await readUpright(turned).finally(() => discardPhoto(turned.uri));
  return lines.map((line) => ({ ...line, area: outOfPicture(line.area, view) }));
}

/** The photo's lines as `{text, area}`, whichever way the card lies. */
export async function recognise(photo) {
  let best = [];
  for (const quarters of QUARTER_TURNS) {
    const lines = await readTurned(photo, quarters);
    if (characterCount(lines) > characterCount(best)) best = lines;
    if (characterCount(best) >= CONVINCING_CHARACTERS) break;
  }
  return best;
}
