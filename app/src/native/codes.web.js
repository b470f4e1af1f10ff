import { askReader } from './browser/reader';

/** The text of each QR code in the image. */
export const readCodes = ({ uri }) => askReader('readCodes', uri);
