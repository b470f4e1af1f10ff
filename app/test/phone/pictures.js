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

function resized(picture, { width, height }) {
  const scale = width ? width / picture.width : height / picture.height;
  const [newWidth, newHeight] = [picture.width, picture.height].map((it) => Math.round(it * scale));
  return { ...picture, width: newWidth, height: newHeight };
}

function rotated(picture, degrees) {
  const size = degrees % 180 ? { width: picture.height, height: picture.width } : {};
  return { ...picture, ...size, turn: (picture.turn + degrees) % 360 };
}

function editing(load) {
  return {
    resize: (size) => editing(() => resized(load(), size)),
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

export const nitroImage = {
  Images: {
    loadFromFileAsync: async (path) => ({ picture: phone.openPicture(path), dispose() {} }),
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
