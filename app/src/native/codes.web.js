import jsQR from 'jsqr';
import { loadPixels } from './browser/canvas';

/** The text of the QR code in the image. jsQR finds one at most. */
export async function readCodes({ uri }) {
  const { data, width, height } = await loadPixels(uri);
  const text = jsQR(data, width, height)?.data;
  return text ? [text] : [];
}
