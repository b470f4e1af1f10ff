// A draft's `review` is what its form knows of the scan. These functions take a draft's
// `{values, review}` and give new ones. None of them drops a value: it becomes a spare line.
import { IDENTITY_FIELDS } from '@lead-capture/core';

export const NO_REVIEW = {
  // By field: what a picture put there, and the names of those that nobody has visited since.
  read: {},
  unreviewed: [],
  // By field, as `{value, reason, pictureId, box}`: a doubtful value, and one that a picture
  // would have put in a field that was taken.
  doubts: {},
  offers: {},
  spareLines: [],
  address: '',
  // Codes that name nobody. They are saved with the notes.
  codes: [],
  // The pictures whose readings are in, and by side the one that the user chose to keep.
  applied: [],
  chosen: {},
};

export const FURTHER = { phone: 'other_phones', email: 'other_emails' };

export const withLine = (notes, line) => [notes.trim(), line].filter(Boolean).join('\n');

export const without = (object, name) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => key !== name));

export const reviewed = (draft, changes) => ({ ...draft, review: { ...draft.review, ...changes } });

export const withValue = (draft, name, value) => ({
  ...draft,
  values: { ...draft.values, [name]: value },
});

export const withSpare = (draft, ...lines) =>
  reviewed(draft, {
    spareLines: [...new Set([...draft.review.spareLines, ...lines])].filter(Boolean),
  });

export const markVisited = (draft, name) =>
  reviewed(draft, { unreviewed: draft.review.unreviewed.filter((other) => other !== name) });

export const dropDoubt = (draft, name) =>
  reviewed(markVisited(draft, name), { doubts: without(draft.review.doubts, name) });

const dropOffer = (draft, name) => reviewed(draft, { offers: without(draft.review.offers, name) });

export const declineOffer = (draft, name) =>
  withSpare(dropOffer(draft, name), draft.review.offers[name]?.value);

/** Puts what a picture says of a field into it, highlighted. */
export function withSighting(draft, name, sighting) {
  const { read, unreviewed, doubts } = dropDoubt(draft, name).review;
  const spared = withSpare(dropOffer(draft, name), draft.values[name].trim());
  return reviewed(withValue(spared, name, sighting.value), {
    read: { ...read, [name]: sighting.value },
    unreviewed: [...unreviewed, name],
    doubts: sighting.reason ? { ...doubts, [name]: sighting } : doubts,
  });
}

export const acceptOffer = (draft, name) => withSighting(draft, name, draft.review.offers[name]);

/** Moves a spare line to a field, to the notes or to a list of further values. */
export function placeLine(draft, line, name) {
  const spareLines = draft.review.spareLines.filter((other) => other !== line);
  const rest = reviewed(draft, { spareLines });
  const value = draft.values[name];
  if (name === 'notes') return withValue(rest, name, withLine(value, line));
  if (Array.isArray(value)) return withValue(rest, name, [...value, line]);
  return withSpare(withValue(dropDoubt(rest, name), name, line), value.trim());
}

/** A doubt stands until its field is changed or confirmed, and an offer while it differs. */
export const isDoubtful = ({ values, review }, name) => review.doubts[name]?.value === values[name];

export const isOffered = ({ values, review }, name) =>
  name in review.offers && review.offers[name].value !== values[name];

export const fieldsToCheck = (draft) =>
  IDENTITY_FIELDS.filter((name) => isDoubtful(draft, name) || isOffered(draft, name));
