import { IDENTITY_FIELDS, readScan } from '@lead-capture/core';
import { scanImage } from '../../native/scan';

/**
 * What the form knows of a scan: the values that it `read`, the fields still `unreviewed`, the
 * `spareLines` that no field took, and the `codeNote` that it added to the notes.
 */
export const NO_REVIEW = { read: {}, unreviewed: [], spareLines: [], codeNote: '' };

export const withLine = (notes, line) => [notes.trim(), line].filter(Boolean).join('\n');

/** `draft` with core's reading of a photo. A retake replaces what was read, never what was typed. */
function withReading(draft, { fields, unusedLines, unknownCodes }) {
  const { values, review } = draft;
  const wasTyped = (name) => Boolean(values[name]) && values[name] !== review.read[name];
  const free = IDENTITY_FIELDS.filter((name) => !wasTyped(name));
  const outranked = IDENTITY_FIELDS.filter(
    (name) => wasTyped(name) && fields[name] && fields[name] !== values[name],
  );
  const codeNote = unknownCodes.map((code) => `Badge code: ${code}`).join('\n');
  return {
    ...draft,
    values: {
      ...values,
      ...Object.fromEntries(free.map((name) => [name, fields[name] ?? ''])),
      notes: withLine(values.notes.replace(review.codeNote, ''), codeNote),
    },
    review: {
      read: fields,
      unreviewed: free.filter((name) => fields[name]),
      spareLines: [...new Set([...outranked.map((name) => fields[name]), ...unusedLines])],
      codeNote,
    },
  };
}

/** Stores `draft` with what was seen in its photo, and gives it. */
export async function saveReading(device, draft, { image, ...seen }) {
  const { country } = (await device.team()).organisation;
  const read = { ...withReading(draft, readScan(seen, { country })), image, isUnread: false };
  await device.drafts.save(read);
  return read;
}

/** Reads the photo of a draft whose first reading was cut off. */
export async function finishReading(device, { image, ...draft }) {
  // One more try only: if this photo is what ends the app, its draft must still open.
  await device.drafts.save({ ...draft, isUnread: false });
  const scan = await scanImage(image).catch(() => ({ image }));
  return saveReading(device, draft, scan);
}
