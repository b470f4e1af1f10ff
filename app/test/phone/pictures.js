// The image libraries, over pictures that are descriptions instead of pixels.
import { phone } from '.';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

function encode(picture, quality) {
  const { width, height, bytesPerPixel = 0.01 } = picture;
  const padding = ' '.repeat(width * height * bytesPerPixel * quality);
  return Buffer.concat([JPEG_START, Buffer.from(JSON.stringify(picture) + padding)]);
}

/** The description inside a base64 image that the manipulator saved. */
export function describeImage(base64) {
  return JSON.parse(Buffer.from(base64, 'base64').subarray(JPEG_START.length).toString());
}

function imageRef(picture) {
  return {
    picture,
    width: picture.width,
    height: picture.height,
    release() {},
    saveAsync: async ({ compress, base64 }) => ({
      uri: phone.savePicture(picture),
      width: picture.width,
      height: picture.height,
      base64: base64 ? encode(picture, compress).toString('base64') : null,
    }),
  };
}

function rotated(picture, degrees) {
  const [sin, cos] = [Math.sin, Math.cos].map((of) => Math.abs(of((degrees * Math.PI) / 180)));
  const width = Math.round(picture.width * cos + picture.height * sin);
  const height = Math.round(picture.width * sin + picture.height * cos);
  return { ...picture, width, height, turn: (Math.round(picture.turn + degrees) + 720) % 360 };
}

function cropped(picture, { originX, originY, width, height }) {
  const fits = originX + width <= picture.width && originY + height <= picture.height;
  if (originX < 0 || originY < 0 || !fits) throw new Error('Invalid crop options');
  return { ...picture, width, height };
}

function editing(load) {
  return {
    resize: (size) => editing(() => ({ ...load(), ...size })),
    crop: (rectangle) => editing(() => cropped(load(), rectangle)),
    rotate: (degrees) => editing(() => rotated(load(), degrees)),
    renderAsync: async () => imageRef(load()),
    release() {},
  };
}

function pictureOf(source) {
  if (source.picture) return source.picture;
  const [, base64] = source.split('data:image/jpeg;base64,');
  return base64 ? describeImage(base64) : phone.openPicture(source);
}

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (source) => editing(() => pictureOf(source)),
  },
};

/** Its pixels are all one colour, so nothing but the text shows where the card is. */
const plainImage = (picture) => ({
  picture,
  resizeAsync: async (width, height) => plainImage({ width, height }),
  toRawPixelDataAsync: async () => ({
    ...picture,
    buffer: new ArrayBuffer(picture.width * picture.height * 4),
  }),
  dispose() {},
});

export const nitroImage = {
  Images: {
    loadFromFileAsync: async (path) => plainImage(phone.openPicture(path)),
  },
};

export const fileSystem = {
  File: class {
    constructor(uri) {
      this.uri = uri;
    }

    delete() {
      if (!phone.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
  },
};
