import { startReader } from './browser/reader';

/** The text of each QR code in the image. The first worker is busy finding its lines. */
export const readCodes = async ({ uri }) => (await startReader()).at(-1)('readCodes', uri);
