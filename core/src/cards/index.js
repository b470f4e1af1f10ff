import { readContactCode } from './codes/contactCode.js';
import { isWebsiteCode } from './codes/links.js';
import { combine } from './codes/withPrint.js';
import { furtherValues, unusedValues } from './spareValues.js';
import { readPrint } from './print.js';

/** The fields that the recognised `lines` (`[{text, box: {x, y, w, h}}]`) of a card hold. */
export const parseCard = (lines, { country } = {}) => readPrint(lines, country).fields;

/** The fields of a vCard, MECARD or BIZCARD; none for any other text. */
export const parseContactCode = (text) => readContactCode(text).fields;

/**
 * Reads a whole photo: its recognised `lines` and the text of its QR `codes`. `doubts` says why to
 * check a field, and `boxes` where it is printed. `unusedLines` are all the values that no field
 * took, and `unknownCodes` the codes that gave no field.
 */
export function readScan({ lines = [], codes = [] }, { country } = {}) {
  const print = readPrint(lines, country);
  const texts = [...new Set(codes.map((code) => code.trim()).filter(Boolean))];
  const readings = texts.map((text) => ({ text, ...readContactCode(text) }));
  const contacts = readings.filter(({ fields }) => Object.keys(fields).length > 0);
  const otherCodes = readings.filter((code) => !contacts.includes(code)).map(({ text }) => text);

  // Two contact codes may be two people, so only one fills fields.
  const contact = contacts.find(({ fields }) => fields.first_name) ?? contacts[0];
  const { fields, doubts, boxes } = combine(print, contact?.fields ?? {});
  const websiteCode = fields.website ? undefined : otherCodes.find(isWebsiteCode);
  if (websiteCode) fields.website = websiteCode;

  const sources = contact ? [contact, print] : [print];
  return {
    fields,
    doubts,
    boxes,
    ...furtherValues(fields, sources, country),
    address: sources.find(({ address }) => address)?.address ?? '',
    unusedLines: unusedValues(fields, [...contacts, print]),
    unknownCodes: otherCodes.filter((code) => code !== websiteCode),
  };
}
