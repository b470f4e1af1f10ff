import { askReader, startReader } from './browser/reader';

export const prepareRecognition = startReader;

/** The photo's lines as `{text, area, confidence, confidences}`, whichever way the card lies. */
export const recognise = ({ uri }) => askReader('recognise', uri);
