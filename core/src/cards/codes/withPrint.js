import { mapValues } from '../../objects.js';
import { found, holds, squash } from '../text.js';

const UNDECODED = '\ufffd';

const nameOf = ({ first_name = '', last_name = '' }) => `${first_name} ${last_name}`;
const sharesWord = (a, b) =>
  a
    .split(' ')
    .map(squash)
    .some((word) => word.length > 1 && holds(squash(b), word));

/** The printed fields that stand. A code that names no person only fills their gaps. */
function keptFromPrint(printed, coded) {
  if (!coded.first_name) return printed;
  const isAnotherName = squash(coded.first_name) !== squash(printed.first_name ?? '');
  return found(
    mapValues(
      printed,
      (value, field) => !coded[field] && !(isAnotherName && field === 'last_name') && value,
    ),
  );
}

/** The `fields`, `doubts` and `boxes` of a card that has both print and the fields of a code. */
export function combine(print, coded) {
  const printed = keptFromPrint(print.fields, coded);
  const fields = { ...coded, ...printed };
  const ofPrint = (marks) =>
    found(
      mapValues(
        marks,
        (mark, field) => (printed[field] || !(fields[field] || print.fields[field])) && mark,
      ),
    );
  const doubts = {
    ...found(
      mapValues(fields, (value) => value.includes(UNDECODED) && 'Some letters could not be read.'),
    ),
    ...ofPrint(print.doubts),
  };
  const namesBoth = coded.first_name && print.fields.last_name && !print.doubts.first_name;
  if (namesBoth && !sharesWord(nameOf(print.fields), nameOf(coded))) {
    doubts.first_name = 'The QR code and the print name different people.';
  }
  return { fields, doubts, boxes: ofPrint(print.boxes) };
}
