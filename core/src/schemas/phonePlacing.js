// Which country a typed number belongs to. None is given to a number that does not fit it.
import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { digitsOf } from './text.js';

const DIGITS_WITH_A_CODE = 10;
const NORTH_AMERICAN = /^\d{3}\D+\d{3}\D+\d{4}\D*$/;

export const parse = (digits, options) =>
  parsePhoneNumberFromString(digits, { ...options, extract: false });

const firstGroup = (text) => /\d+/.exec(text)[0];

// The length is checked first, because that is far cheaper and nearly always enough.
const ifPlausible = (number) => (number?.isPossible() || number?.isValid() ? number : undefined);

export const placeInternational = (dialled) => ifPlausible(parse(dialled));

/** A leading 00 may be part of the country's own way to dial abroad, such as Australia's 0011. */
export function placeAfterExitCode(typed, dialled, defaultCountry) {
  const usual = parse(dialled);
  if (usual?.number === dialled && usual.isValid()) return usual;
  const asDialledThere = parse(digitsOf(typed), { defaultCountry });
  return asDialledThere?.isValid() ? asDialledThere : ifPlausible(usual);
}

/** A number such as "49 171 3920045", which lacks only its plus. */
function placeByBareCode(typed) {
  const digits = digitsOf(typed);
  if (digits.length < DIGITS_WITH_A_CODE || NORTH_AMERICAN.test(typed)) return undefined;
  const number = parse(`+${digits}`);
  const first = firstGroup(typed);
  if (first === number?.countryCallingCode) return ifPlausible(number);
  const isUngrouped = first === digits && digits.length > DIGITS_WITH_A_CODE;
  return isUngrouped && number?.isValid() ? number : undefined;
}

/** With the trunk prefix where the country needs one. An unallocated number must be grouped so too. */
function isWrittenAsAtHome(typed, home) {
  const digits = digitsOf(typed);
  const isValid = home.isValid();
  if (isValid && digits.startsWith('0')) return true;
  const form = [true, false]
    .map((nationalPrefix) => home.format('NATIONAL', { nationalPrefix }))
    .find((text) => digitsOf(text) === digits && text !== digits);
  if (!form) return false;
  return isValid || (home.isPossible() && [digits, firstGroup(form)].includes(firstGroup(typed)));
}

export function placeWithoutPlus(typed, defaultCountry) {
  const digits = digitsOf(typed);
  const home = parse(digits, { defaultCountry });
  if (home && isWrittenAsAtHome(typed, home)) return home;
  if (home?.number === `+${digits}` && home.isPossible()) return home;
  const abroad = placeByBareCode(typed);
  if (abroad || !home?.isValid()) return abroad;
  // People drop the trunk zero, but India's 9098790123 is not Britain's 0909 879 0123,
  // nor is (212) 555-0147 Germany's 0212 5550147.
  if (firstGroup(typed) === digits && digitsOf(home.formatNational()) !== digits) return undefined;
  return NORTH_AMERICAN.test(typed) && parse(`+1${digits}`)?.isValid() ? undefined : home;
}
