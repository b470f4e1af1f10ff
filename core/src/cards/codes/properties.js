import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-browser.js';
import { isSuffix } from '../credentials.js';
import { lastOf } from '../text.js';

// A QR code holds 7,089 characters at most.
const MAX_CODE_LENGTH = 8000;
const VCARD_PROPERTY = /^(?:([\w-]+)\.)?([\w-]+)((?:;(?:"[^"]*"|[^:"])*)?) ?:([\s\S]*)$/;
const KNOWN_PROPERTY =
  /^\s+(?:\w+\.)?(?:VERSION|F?N|ORG|TITLE|ROLE|TEL|EMAIL|URL|ADR|NOTE|END|X-[\w-]+) ?[;:]/i;
const QUOTED_PRINTABLE = /^[^:]*quoted-printable/i;
const BIZCARD_PROPERTIES = {
  T: ['TITLE'],
  C: ['ORG'],
  A: ['ADR'],
  E: ['EMAIL'],
  B: ['TEL', 'work'],
  M: ['TEL', 'cell'],
  F: ['TEL', 'fax'],
};

/** Splits at the separators that no backslash escapes. */
export function splitAt(separator, text) {
  const parts = [''];
  for (const [piece] of text.matchAll(/\\[\s\S]|[\s\S]/g)) {
    if (piece === separator) parts.push('');
    else parts[parts.length - 1] += piece;
  }
  return parts;
}

function decodeQuotedPrintable(value, parameters) {
  const charset = normalizeEncoding(/charset="?([\w-]+)/i.exec(parameters)?.[1] ?? '') ?? 'utf-8';
  // Plain characters count as bytes too: in Shift JIS one can be the second half of a letter.
  return value.replace(/[ -~]+/g, (ascii) => {
    const bytes = Uint8Array.from(ascii.match(/=[0-9a-f]{2}|./gi), (byte) =>
      byte.length > 1 ? parseInt(byte.slice(1), 16) : byte.charCodeAt(0),
    );
    return legacyHookDecode(bytes, charset);
  });
}

function unfold(text) {
  const rows = text.split(/\r\n|\r|\n/);
  // A card written by hand may be indented, which a fold must be told from.
  const isIndented = rows.some((row) => /^\s+(?:VERSION:\d|END:VCARD)/i.test(row));
  const startsProperty = (row) => KNOWN_PROPERTY.test(row) && (isIndented || /^\s\s/.test(row));
  const lines = [];
  for (const row of rows) {
    const previous = lastOf(lines) ?? '';
    if (previous.endsWith('=') && QUOTED_PRINTABLE.test(previous)) {
      lines[lines.length - 1] = previous.slice(0, -1) + row;
    } else if (previous && /^[ \t]/.test(row) && !startsProperty(row)) {
      lines[lines.length - 1] += row.slice(1);
    } else {
      lines.push(row.trimStart());
    }
  }
  return lines;
}

function vCardProperties(text) {
  const [firstCard] = text.split(/(?<=END:VCARD)/i);
  const properties = unfold(firstCard).flatMap((line) => {
    const [, group, name, parameters, value] = VCARD_PROPERTY.exec(line) ?? [];
    if (!name) return [];
    const decoded = QUOTED_PRINTABLE.test(line) ? decodeQuotedPrintable(value, parameters) : value;
    return [{ group: group?.toLowerCase(), name: name.toUpperCase(), parameters, value: decoded }];
  });
  // Apple and Google give a value's label as another property of its group.
  const labelOf = (group) =>
    properties.find((each) => group && each.group === group && each.name === 'X-ABLABEL')?.value;
  return properties.map((each) => ({
    ...each,
    parameters: `${each.parameters};${labelOf(each.group) ?? ''}`,
  }));
}

const entriesOf = (text) =>
  splitAt(';', text.replace(/^\w+:/, '')).flatMap((entry) => {
    const [, name, value] = /^\s*([\w-]+):([\s\S]*)$/.exec(entry) ?? [];
    return name ? [{ name: name.toUpperCase(), parameters: '', value }] : [];
  });

function meCardProperty(entry) {
  if (entry.name !== 'N') return entry;
  // "Last,First" is the rule, but many generators write the name as it is spoken.
  const parts = splitAt(',', entry.value).filter((part, index) => index === 0 || !isSuffix(part));
  return parts.length === 2 ? { ...entry, value: parts.join(';') } : { ...entry, name: 'FN' };
}

function bizCardProperties(text) {
  const entries = entriesOf(text);
  const valueOf = (wanted) => entries.find(({ name }) => name === wanted)?.value ?? '';
  const others = entries.flatMap(({ name: letter, value }) => {
    const [name, parameters = ''] = BIZCARD_PROPERTIES[letter] ?? [];
    return name ? [{ name, parameters, value }] : [];
  });
  return [{ name: 'N', parameters: '', value: `${valueOf('X')};${valueOf('N')}` }, ...others];
}

/** The `{name, parameters, value}` of a vCard, MECARD or BIZCARD, all under the vCard's names. */
export function propertiesOf(code) {
  const text = code.slice(0, MAX_CODE_LENGTH).trim();
  if (/^BEGIN ?: ?VCARD/i.test(text)) return vCardProperties(text);
  if (/^MECARD:/i.test(text)) return entriesOf(text).map(meCardProperty);
  return /^BIZCARD:/i.test(text) ? bizCardProperties(text) : [];
}
