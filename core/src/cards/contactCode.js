import { readName, splitName } from './personName.js';

// A QR code holds 7,089 characters at most.
const MAX_CODE_LENGTH = 8000;
const VCARD_PROPERTY = /^(?:[\w-]+\.)?([\w-]+)((?:;(?:"[^"]*"|[^:"])*)?):([\s\S]*)$/;
const QUOTED_PRINTABLE = /^[^:]*quoted-printable/i;

const unescape = (text) =>
  text
    .replace(/\\(.)/g, (_, escaped) => (/n/i.test(escaped) ? ' ' : escaped))
    .replace(/\s+/g, ' ')
    .trim();

/** Splits at the separators that no backslash escapes. */
function splitAt(separator, text) {
  const parts = [''];
  for (const [piece] of text.matchAll(/\\[\s\S]|[\s\S]/g)) {
    if (piece === separator) parts.push('');
    else parts[parts.length - 1] += piece;
  }
  return parts;
}

function decodeQuotedPrintable(value) {
  return value.replace(/(?:=[0-9a-f]{2})+/gi, (bytes) => {
    try {
      return decodeURIComponent(bytes.replace(/=/g, '%'));
    } catch {
      // Not UTF-8: version 2.1 cards from Outlook are in Latin-1.
      return String.fromCharCode(
        ...bytes
          .slice(1)
          .split('=')
          .map((byte) => parseInt(byte, 16)),
      );
    }
  });
}

function unfold(text) {
  const lines = [];
  for (const line of text.split(/\r\n|\r|\n/)) {
    const previous = lines[lines.length - 1] ?? '';
    if (previous.endsWith('=') && QUOTED_PRINTABLE.test(previous)) {
      lines[lines.length - 1] = previous.slice(0, -1) + line;
    } else if (previous && /^[ \t]/.test(line)) {
      lines[lines.length - 1] += line.slice(1);
    } else {
      lines.push(line);
    }
  }
  return lines;
}

function vCardProperties(text) {
  const [firstCard] = text.split(/^END:VCARD/im);
  return unfold(firstCard).flatMap((line) => {
    const [, name, parameters, value] = VCARD_PROPERTY.exec(line) ?? [];
    if (!name) return [];
    const decoded = QUOTED_PRINTABLE.test(line) ? decodeQuotedPrintable(value) : value;
    return [{ name: name.toUpperCase(), parameters, value: decoded }];
  });
}

function meCardProperties(text) {
  return splitAt(';', text.slice('MECARD:'.length)).flatMap((entry) => {
    const [, name, value] = /^\s*([\w-]+):([\s\S]*)$/.exec(entry) ?? [];
    if (!name) return [];
    if (name.toUpperCase() !== 'N') return [{ name: name.toUpperCase(), parameters: '', value }];
    // "Last,First" is the rule, but many generators write the name as it is spoken.
    const parts = splitAt(',', value);
    return [{ name: parts.length > 1 ? 'N' : 'FN', parameters: '', value: parts.join(';') }];
  });
}

function preference({ parameters }) {
  const weights = [
    [/cell|mobile|iphone/i, 4],
    [/work/i, 2],
    [/pref/i, 1],
    [/home/i, -1],
  ];
  return weights.reduce((sum, [type, weight]) => sum + (type.test(parameters) ? weight : 0), 0);
}

function nameFrom(structured = '', formatted = '') {
  const [last, first, middle] = splitAt(';', structured).map(unescape);
  if (first) return { first_name: [first, middle].filter(Boolean).join(' '), last_name: last };
  const spoken = unescape(formatted) || last;
  return spoken ? splitName(readName(spoken, [])?.tokens ?? spoken.split(' ')) : {};
}

/** Reads a vCard or MECARD. Gives the fields, and as `spare` its further numbers and addresses. */
export function readContactCode(code) {
  const text = code.slice(0, MAX_CODE_LENGTH).trim();
  const isMeCard = /^MECARD:/i.test(text);
  if (!isMeCard && !/^BEGIN:VCARD/i.test(text)) return { fields: {}, spare: [] };
  const properties = (isMeCard ? meCardProperties(text) : vCardProperties(text))
    .filter(({ parameters, value }) => value.trim() && !/fax|pager/i.test(parameters))
    .sort((a, b) => preference(b) - preference(a));
  const raw = (wanted) =>
    properties.filter(({ name }) => name === wanted).map(({ value }) => value);
  const values = (wanted) => raw(wanted).map(unescape);

  const [phone, ...otherPhones] = values('TEL').map(
    (tel) => tel.replace(/^tel:/i, '').replace(/;ext=/i, ' ext. ').split(';')[0],
  );
  const [email, ...otherEmails] = values('EMAIL').map((address) =>
    address.replace(/^mailto:/i, ''),
  );
  const company = unescape(splitAt(';', raw('ORG')[0] ?? '')[0]);
  const formatted = raw('FN').find((name) => unescape(name) !== company);
  return {
    fields: {
      ...nameFrom(raw('N')[0], formatted),
      company,
      job_title: values('TITLE')[0] ?? values('ROLE')[0],
      email,
      phone,
      website: values('URL')[0],
    },
    spare: [...otherPhones, ...otherEmails],
  };
}
