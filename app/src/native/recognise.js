import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

/** The model ships inside the app, and the camera's frame processing has already loaded it. */
export async function prepareRecognition() {}

const hasCorners = (line) => line.lineCornerPoints.length === 4;

// Corners go clockwise from the top left of the writing itself, however it lies in the image.
function runsLeftToRight({ lineCornerPoints: [start, end] }) {
  return end.x - start.x > Math.abs(end.y - start.y);
}

function toLine({ lineText, lineFrame, lineCornerPoints: [topLeft, , , bottomLeft] }) {
  // The frame's own `x` and `y` are miscalculated on both platforms, and its height grows with a
  // line's tilt, which would make the longest line look like the largest.
  const { boundingCenterX, boundingCenterY, width: w } = lineFrame;
  const h = Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y);
  return { text: lineText, box: { x: boundingCenterX - w / 2, y: boundingCenterY - h / 2, w, h } };
}

const textLength = (lines) => lines.map((line) => line.lineText).join('').length;

/** The lines of an image whose text is upright, and none if it lies another way. */
export async function recognise({ uri }) {
  // The plugin opens the path without decoding it.
  const { blocks } = await PhotoRecognizer({ uri: decodeURI(uri) });
  const lines = blocks.flatMap((block) => block.lines).filter(hasCorners);
  const upright = lines.filter(runsLeftToRight);
  if (textLength(upright) * 2 < textLength(lines)) return [];
  return lines.map(toLine);
}
