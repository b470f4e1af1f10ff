// The fake recogniser: answers in the shape of the ML Kit plugins with what a picture says it shows.
import { useEffect, useRef } from 'react';
import { phone } from '.';

function turnAbout([centreX, centreY], degrees, [x, y]) {
  const [sin, cos] = [Math.sin, Math.cos].map((of) => of((degrees * Math.PI) / 180));
  return { x: centreX + x * cos - y * sin, y: centreY + x * sin + y * cos };
}

function textLine(lineText, index, degrees) {
  const halfHeight = index === 0 ? 30 : 15;
  const halfWidth = (lineText.length * halfHeight) / 2;
  const centre = [100 + halfWidth, 200 + index * 80];
  const lineCornerPoints = [
    [-halfWidth, -halfHeight],
    [halfWidth, -halfHeight],
    [halfWidth, halfHeight],
    [-halfWidth, halfHeight],
  ].map((corner) => turnAbout(centre, degrees, corner));
  return { lineText, lineCornerPoints };
}

function read({ lines, turn }) {
  return {
    resultText: lines.join('\n'),
    blocks: lines.map((line, index) => ({ lines: [textLine(line, index, turn)] })),
  };
}

const livePlugin = {
  scanText(frame) {
    if (!frame.hasNativeBuffer) throw new Error('This frame has no native buffer');
    return read(phone.card);
  },
};

export const text = {
  useTextRecognition: () => livePlugin,
  async PhotoRecognizer({ uri }) {
    if (phone.recognitionFails) throw new Error('Text recognition failed');
    return read(phone.openPicture(uri));
  },
};

const toBarcode = (code) =>
  Array.isArray(code) ? { rawBytes: Uint8Array.from(code).buffer } : { rawValue: code };

export const codes = {
  useBarcodeScannerOutput({ onBarcodeScanned }) {
    const output = useRef({ running: false }).current;
    useEffect(() => {
      const scan = () =>
        output.running && onBarcodeScanned(phone.card.codes.map((rawValue) => ({ rawValue })));
      phone.events.on('frame', scan);
      return () => phone.events.off('frame', scan);
    });
    return output;
  },
  createBarcodeScanner: () => ({
    scanCodesInImageAsync: async ({ picture }) => picture.codes.map(toBarcode),
  }),
};
