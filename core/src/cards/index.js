import { readContactCode } from './contactCode.js';
import { readPrint } from './print.js';
import { squash } from './text.js';
import { isSocialSite } from './websites.js';

// A home page, or a page under it with a plain name. A badge's link carries an id.
const PLAIN_URL = /^(?:https?:\/\/|www\.)[a-z0-9.-]+(?:\/[a-z-]{2,12})?\/?$/i;
const BADGE_WORDS = /badge|attendee|visitor|ticket|checkin|\bqr|\bbit\.ly|\btinyurl/i;

const found = (fields) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value));
const isWebsiteCode = (code) =>
  PLAIN_URL.test(code) &&
  !BADGE_WORDS.test(code) &&
  !isSocialSite(code) &&
  !/[^/]\/[a-z]*[A-Z]/.test(code);

/** The fields that the recognised `lines` (`[{text, box: {x, y, w, h}}]`) of a card hold. */
export function parseCard(lines, { country } = {}) {
  return found(readPrint(lines, country).fields);
}

/** The fields of a vCard or MECARD; none for any other text. */
export function parseContactCode(text) {
  return found(readContactCode(text).fields);
}

/**
 * Reads a whole photo. A contact code wins over the print, which fills its gaps. `unusedLines` are
 * the values that no field took, and `unknownCodes` the codes that gave no field.
 */
export function readScan({ lines = [], codes = [] }, { country } = {}) {
  const print = readPrint(lines, country);
  const texts = [...new Set(codes.map((code) => code.trim()).filter(Boolean))];
  const readings = texts.map((text) => ({ text, ...readContactCode(text) }));
  const contacts = readings.filter(({ fields }) => Object.keys(found(fields)).length > 0);
  const otherCodes = readings.filter((code) => !contacts.includes(code)).map(({ text }) => text);

  // Two contact codes may be two people, so only the first fills fields.
  const coded = found(contacts[0]?.fields ?? {});
  const printed = found(print.fields);
  const isAnotherName =
    coded.first_name && squash(coded.first_name) !== squash(printed.first_name ?? '');
  const fields = found({ ...printed, ...(isAnotherName && { last_name: '' }), ...coded });
  const websiteCode = fields.website ? undefined : otherCodes.find(isWebsiteCode);
  if (websiteCode) fields.website = websiteCode;

  const seen = new Set(Object.values(fields).map(squash));
  const isNew = (value) => !seen.has(squash(value)) && Boolean(seen.add(squash(value)));
  const offers = [...contacts, print].flatMap((source) => [
    ...Object.values(found(source.fields)),
    ...source.spare,
  ]);
  return {
    fields,
    unusedLines: offers.filter(isNew),
    unknownCodes: otherCodes.filter((code) => code !== websiteCode),
  };
}
