import { Images } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';

let scanner = null;

// ML Kit gives no text for bytes that are not UTF-8. The standard's own charset is Latin-1.
const textOf = ({ rawValue, rawBytes }) =>
  rawValue ?? String.fromCharCode(...new Uint8Array(rawBytes));

/** The text of each QR code in the image. */
export async function readCodes({ uri }) {
  scanner ??= createBarcodeScanner({ barcodeFormats: ['qr-code'] });
  const image = await Images.loadFromFileAsync(uri);
  try {
    const codes = await scanner.scanCodesInImageAsync(image);
    return codes.map(textOf).filter(Boolean);
  } finally {
    image.dispose();
  }
}
