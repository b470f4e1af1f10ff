// Pixels in native memory, which their user must release.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Images } from 'react-native-nitro-image';
import { areaAround, cornersOf, intoPicture, wholeOf } from './reader/areas';

async function render(source, edit = (context) => context) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await edit(context).renderAsync();
  } finally {
    context.release();
  }
}

/** The manipulator refuses a rectangle that passes the picture's border by even a pixel. */
function rectangleWithin({ width, height }, { x, y, w, h }) {
  const [originX, originY] = [x - w / 2, y - h / 2].map((it) => Math.max(0, Math.round(it)));
  const size = {
    width: Math.min(Math.round(w), width - originX),
    height: Math.min(Math.round(h), height - originY),
  };
  return { originX, originY, ...size };
}

async function draw(pixels, area, scale) {
  // Turning grows the picture to the upright rectangle around it.
  const around = areaAround(cornersOf(wholeOf(pixels)), area.angle);
  const turned = area.angle
    ? await render(pixels, (context) => context.rotate((-area.angle * 180) / Math.PI))
    : pixels;
  const rectangle = rectangleWithin(turned, intoPicture(area, around));
  const size = {
    width: Math.round(rectangle.width * scale),
    height: Math.round(rectangle.height * scale),
  };
  try {
    return toPicture(await render(turned, (context) => context.crop(rectangle).resize(size)));
  } finally {
    if (turned !== pixels) turned.release();
  }
}

function toPicture(pixels) {
  return {
    width: pixels.width,
    height: pixels.height,
    draw: (area, scale) => draw(pixels, area, scale),
    toJpeg: (compress) => pixels.saveAsync({ format: SaveFormat.JPEG, compress, base64: true }),
    release: () => pixels.release(),
  };
}

/** Opening applies the photo's EXIF orientation and leaves its other tags, such as the location. */
export const openPicture = async (uri) => toPicture(await render(uri));

/** The image as `{data, width, height}` with a long `side`, and four bytes a pixel in any order. */
export async function thumbnailOf({ uri, width, height }, side) {
  const scale = side / Math.max(width, height);
  const image = await Images.loadFromFileAsync(uri);
  const small = await image
    .resizeAsync(Math.round(width * scale), Math.round(height * scale))
    .finally(() => image.dispose());
  const raw = await small.toRawPixelDataAsync().finally(() => small.dispose());
  return { data: new Uint8Array(raw.buffer), width: raw.width, height: raw.height };
}
