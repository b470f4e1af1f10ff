// A reading is stored with its picture, and never written into the draft: the form may be storing
// what is typed at the same moment. Whoever opens a draft takes in the readings that it lacks.
import { digitsOf, IDENTITY_FIELDS } from '@lead-capture/core';
import {
  declineOffer,
  FURTHER,
  NO_REVIEW,
  reviewed,
  without,
  withSighting,
  withSpare,
  withValue,
} from './review.js';

const NOTHING_READ = {
  doubts: {},
  boxes: {},
  other_phones: [],
  other_emails: [],
  unusedLines: [],
  unknownCodes: [],
};
// Enough to tell two numbers apart, with or without a country code.
const TAIL_DIGITS = 8;

const bare = (text = '') => text.toLowerCase().replace(/[\s(),-]/g, '');
const FURTHER_KEYS = { phone: (text) => digitsOf(text).slice(-TAIL_DIGITS), email: bare };

const hasFurther = ({ values }, name, value) =>
  [values[name], ...values[FURTHER[name]]]
    .map(FURTHER_KEYS[name])
    .includes(FURTHER_KEYS[name](value));

function withFurther(draft, name, value) {
  if (hasFurther(draft, name, value)) return draft;
  const list = FURTHER[name];
  const unreviewed = [...new Set([...draft.review.unreviewed, list])];
  return reviewed(withValue(draft, list, [...draft.values[list], value]), { unreviewed });
}

function withDoubt(draft, name, sighting) {
  return reviewed(draft, { doubts: { ...draft.review.doubts, [name]: sighting } });
}

function withField(draft, name, sighting, { isBack, typingIn }) {
  const { value, reason } = sighting;
  const { read, doubts } = draft.review;
  const present = draft.values[name].trim();
  if (!value) return reason && !present && !isBack ? withDoubt(draft, name, sighting) : draft;
  if (bare(value) === bare(present)) {
    return reason ? draft : reviewed(draft, { doubts: without(doubts, name) });
  }
  // The user has already corrected or cleared this very value.
  if (value === read[name]) return draft;
  if (!present && name !== typingIn) return withSighting(draft, name, sighting);
  if (!isBack || !present || name in doubts) {
    const cleared = declineOffer(draft, name);
    return reviewed(cleared, { offers: { ...cleared.review.offers, [name]: sighting } });
  }
  return FURTHER[name] && !reason ? withFurther(draft, name, value) : withSpare(draft, value);
}

function withReading(start, picture, { isRetake, typingIn }) {
  const reading = { ...NOTHING_READ, ...picture.reading };
  const { fields, doubts, boxes, address } = reading;
  const isBack = picture.side === 'back';
  const firstName = start.values.first_name;
  // A back's largest line is often a slogan, which must not complete the name on the front.
  const namesAnother = isBack && firstName && bare(firstName) !== bare(fields.first_name);

  let draft = start;
  for (const name of IDENTITY_FIELDS) {
    const value = fields[name] ?? '';
    const sighting = { value, reason: doubts[name], pictureId: picture.id, box: boxes[name] };
    draft =
      namesAnother && name.endsWith('_name')
        ? withSpare(draft, value)
        : withField(draft, name, sighting, { isBack, typingIn });
  }
  for (const [name, list] of Object.entries(FURTHER)) {
    // A second photo of the same print adds no number, only another reading of one.
    const isSettled = isRetake && start.values[list].length > 0;
    for (const value of reading[list].filter((one) => !hasFurther(start, name, one))) {
      draft = isSettled ? withSpare(draft, value) : withFurther(draft, name, value);
    }
  }

  const placed = [...reading.other_phones, ...reading.other_emails].map(bare);
  const isSpare = (line) => !placed.includes(bare(line)) && !bare(address).includes(bare(line));
  const { review } = draft;
  const isAnotherAddress = review.address && bare(address) !== bare(review.address);
  return reviewed(
    withSpare(draft, ...reading.unusedLines.filter(isSpare), isAnotherAddress && address),
    {
      address: review.address || (address ?? ''),
      codes: [...new Set([...review.codes, ...reading.unknownCodes])],
      applied: [...review.applied, picture.id],
      chosen: without(review.chosen, picture.side),
    },
  );
}

/**
 * `draft` with the readings of `pictures` that it has not taken in. They fill gaps and offer the
 * rest. The field that the user is `typingIn` is no gap.
 */
export function withReadings(draft, pictures, typingIn) {
  let result = {
    ...draft,
    values: { other_phones: [], other_emails: [], ...draft.values },
    review: { ...NO_REVIEW, ...draft.review },
  };
  for (const picture of pictures.filter(({ reading }) => reading?.fields)) {
    const { applied } = result.review;
    if (applied.includes(picture.id)) continue;
    const isRetake = pictures.some(({ id, side }) => side === picture.side && applied.includes(id));
    result = withReading(result, picture, { isRetake, typingIn });
  }
  return result;
}

function legibility({ reading }) {
  if (!reading) return Infinity;
  const { fields = {}, doubts = {} } = reading;
  return 2 * Object.keys(fields).length - Object.keys(doubts).length;
}

/** The picture of one `side` that the record gets: the latest, unless an earlier one read better. */
export function keptPicture(pictures, review, side) {
  const taken = pictures.filter((picture) => picture.side === side);
  const best = taken.reduce((a, b) => (legibility(b) >= legibility(a) ? b : a), taken[0]);
  return (best?.reading && taken.find(({ id }) => id === review.chosen[side])) || best;
}
