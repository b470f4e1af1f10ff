import { readContactCode } from './codes/contactCode.js';
import { isWebsiteCode } from './codes/links.js';
import { readPrint } from './print.js';
import { digitsOf, found, squash } from './text.js';

// Enough to tell two numbers apart, whether or not they carry a country code.
const tailOf = (phone) => digitsOf(phone.replace(/ ext\..*/, '')).slice(-8);

/** The fields that the recognised `lines` (`[{text, box: {x, y, w, h}}]`) of a card hold. */
export const parseCard = (lines, { country } = {}) => readPrint(lines, country).fields;

/** The fields of a vCard, MECARD or BIZCARD; none for any other text. */
export const parseContactCode = (text) => readContactCode(text).fields;

/** The `values` that are not among those `taken`, each once. */
function others(taken, values, keyOf) {
  const seen = new Set(taken.filter(Boolean).map(keyOf));
  return values.filter((value) => !seen.has(keyOf(value)) && seen.add(keyOf(value)));
}

/** The printed fields that stand beside a code's. A code that names no person only fills gaps. */
function keptFromPrint(printed, coded) {
  if (!coded.first_name) return printed;
  const isAnotherName = squash(coded.first_name) !== squash(printed.first_name ?? '');
  const isKept = ([field]) => !coded[field] && !(isAnotherName && field === 'last_name');
  return Object.fromEntries(Object.entries(printed).filter(isKept));
}

/**
 * Reads a whole photo: its recognised `lines` and the text of its QR `codes`. `doubts` and `boxes`
 * are of the fields that came from the print, `unusedLines` are all the values that no field took,
 * and `unknownCodes` the codes that gave no field.
 */
export function readScan({ lines = [], codes = [] }, { country } = {}) {
  const print = readPrint(lines, country);
  const texts = [...new Set(codes.map((code) => code.trim()).filter(Boolean))];
  const readings = texts.map((text) => ({ text, ...readContactCode(text) }));
  const contacts = readings.filter(({ fields }) => Object.keys(fields).length > 0);
  const otherCodes = readings.filter((code) => !contacts.includes(code)).map(({ text }) => text);

  // Two contact codes may be two people, so only one fills fields.
  const contact = contacts.find(({ fields }) => fields.first_name) ?? contacts[0];
  const printed = keptFromPrint(print.fields, contact?.fields ?? {});
  const fields = { ...contact?.fields, ...printed };
  const websiteCode = fields.website ? undefined : otherCodes.find(isWebsiteCode);
  if (websiteCode) fields.website = websiteCode;

  const ofPrinted = (marks) =>
    found(Object.fromEntries(Object.keys(printed).map((field) => [field, marks[field]])));
  const sources = contact ? [contact, print] : [print];
  const offers = [...contacts, print].flatMap((source) => [
    ...Object.values(source.fields),
    ...source.phones,
    ...source.emails,
    ...source.spare,
  ]);
  return {
    fields,
    doubts: ofPrinted(print.doubts),
    boxes: ofPrinted(print.boxes),
    other_phones: others(
      [fields.phone],
      sources.flatMap(({ phones }) => phones),
      tailOf,
    ),
    other_emails: others(
      [fields.email],
      sources.flatMap(({ emails }) => emails),
      squash,
    ),
    address: sources.find(({ address }) => address)?.address ?? '',
    unusedLines: others(Object.values(fields), offers, squash),
    unknownCodes: otherCodes.filter((code) => code !== websiteCode),
  };
}
