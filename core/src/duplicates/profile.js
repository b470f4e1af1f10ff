// What the duplicate check reads of a person, worked out once.
import punycode from 'punycode/punycode.js';
import { SHARED_MAILBOXES } from '../cards/vocabulary/internet.js';
import { deliverableForm, normaliseEmail } from '../schemas/email.js';
import { dialledDigits, lineOf, normalisePhone } from '../schemas/phone.js';
import { cleanLine, fullName } from '../schemas/text.js';
import { companyWords } from './companies.js';
import { printedShape } from './misreadings.js';
import { readName } from './names.js';

const TAIL_DIGITS = 7;
const SHARED_SHAPES = new Set([...SHARED_MAILBOXES].map(printedShape));

/** Equal for the spellings of an address that reach one mailbox. */
export const mailboxOf = (address) => punycode.toASCII(deliverableForm(address).toLowerCase());

function readAddress(address) {
  const text = mailboxOf(address);
  const [local, domain = ''] = text.split('@');
  const shape = printedShape(text);
  const [localShape, domainShape = ''] = shape.split('@');
  const isShared = SHARED_SHAPES.has(localShape);
  return { text, local, domain, shape, localShape, domainShape, isShared };
}

/** `person` is a stored record, or values as typed. */
export function profileOf(person, country) {
  const { phone, phone_norm, other_phones = [], other_emails = [] } = person;
  const mainAddress = person.email_norm || normaliseEmail(person.email);
  const address = mainAddress ? readAddress(mainAddress) : null;
  const dialled = [
    phone_norm || (phone && dialledDigits(phone)),
    ...other_phones.map(dialledDigits),
  ];
  let numbers;

  function readNumbers() {
    const norm = phone_norm || normalisePhone(phone, country);
    const norms = [norm, ...other_phones.map((typed) => normalisePhone(typed, country))];
    return { norm, line: norm && lineOf(norm), lines: norms.filter(Boolean).map(lineOf) };
  }

  return {
    person,
    name: readName(person),
    company: companyWords(person.company),
    address,
    addresses: [...(address ? [address] : []), ...other_emails.map(readAddress)],
    dialled: dialled.filter(Boolean),
    /** Placing a number is costly, and most pairs are told apart without it. */
    numbers: () => (numbers ??= readNumbers()),
  };
}

/** Every spelling of one number shares it. */
export const tailOf = (number) => number.slice(-TAIL_DIGITS);

/** The name and company as the exact rule reads them. */
export const exactName = (person) =>
  `${cleanLine(fullName(person))}|${cleanLine(person.company)}`.toLowerCase();

export const identityOf = (person) =>
  JSON.stringify([
    exactName(person),
    person.email_norm,
    person.phone_norm,
    person.other_emails,
    person.other_phones,
  ]);
