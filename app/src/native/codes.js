import { Images } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';

let scanner = null;

/** The text of each QR code in the image. */
export async function readCodes({ uri }) {
  scanner ??= createBarcodeScanner({ barcodeFormats: ['qr-code'] });
  const image = await Images.loadFromFileAsync(uri);
  try {
    const codes = await scanner.scanCodesInImageAsync(image);
    return codes.map((code) => code.rawValue).filter(Boolean);
  } finally {
    image.dispose();
  }
}
