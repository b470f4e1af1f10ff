import { IDENTITY_FIELDS } from '@lead-capture/core';

/**
 * What the form knows of a scan: the values that it `read`, the fields still `unreviewed`, the
 * `spareLines` that no field took, and the `codeNote` that it added to the notes.
 */
export const NO_REVIEW = { read: {}, unreviewed: [], spareLines: [], codeNote: '' };

export const withLine = (notes, line) => [notes.trim(), line].filter(Boolean).join('\n');

/** `draft` with core's reading of a photo. A retake replaces what was read, never what was typed. */
export function withReading(draft, { fields, unusedLines, unknownCodes }) {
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
