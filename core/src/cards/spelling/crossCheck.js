import { isMailHost, ownerLabels } from '../domains.js';
import { blur, fold, lastOf, LETTER, mailboxOf } from '../text.js';
import { isKnownAs } from '../words.js';
import { inCaseOf } from './lookalikes.js';
import { findSlip, marginOf } from './slips.js';

const WORD = new RegExp(`[${LETTER}0-9]+`, 'g');
const LIKELY = 1;
const CLEAR = 2;
const NAMES = {
  first_name: 'name',
  last_name: 'name',
  company: 'company',
  email: 'e-mail address',
  website: 'website',
};

const ownerOf = (address) => lastOf(ownerLabels(address));
const companyPartOf = (address) =>
  isMailHost(address) && address.includes('@') ? mailboxOf(address) : ownerOf(address);
const wordsIn = (text) => text.match(WORD) ?? [];

/** Each field's words, the address that should repeat them, and the part of it that would. */
const PAIRS = [
  ['website', (site) => [ownerOf(site)], 'email', ownerOf],
  ['company', wordsIn, 'email', companyPartOf],
  ['company', wordsIn, 'website', ownerOf],
  ['first_name', wordsIn, 'email', mailboxOf],
  ['last_name', wordsIn, 'email', mailboxOf],
];

/** Whether the two differ only as an address writes "Müller" or "Großmann". */
const isTranscription = (key, stretch) => {
  const plain = (word) =>
    word
      .replace(/([aou])e/g, '$1')
      .replace(/aa/g, 'a')
      .replace(/ss/g, 'b');
  return plain(key) === plain(stretch);
};

/** `word` with the letters of `key`, keeping the accents of the letters that stay. */
function respelt(word, key) {
  const old = fold(word);
  const shift = old.length - key.length;
  const firstChange = [...key].findIndex((letter, index) => letter !== old[index]);
  return [...inCaseOf(word, key)]
    .map((letter, index) => {
      const place = index < firstChange ? index : index + shift;
      return old[place] === key[index] && /[^ -~]/.test(word[place]) ? word[place] : letter;
    })
    .join('');
}

/**
 * Lets the name, company, e-mail and website mend each other's slips. A value that may still be the
 * wrong one of two gets the `rival` that it disagrees with.
 */
export function crossCheck(read, cardText) {
  const values = { ...read };
  const change = (field, changes) =>
    Object.assign(values, { [field]: { ...values[field], ...changes } });
  for (const [field, wordsOf, addressField, partOf] of PAIRS) {
    if (!values[field] || !values[addressField]) continue;
    for (const word of wordsOf(values[field].text)) {
      const [value, address] = [values[field], values[addressField]];
      const [key, part] = [fold(word), partOf(address.text)];
      const stretch = findSlip(key, part);
      if (!stretch || isTranscription(key, stretch) || isKnownAs(key, 'legal')) continue;
      const margin = marginOf(
        { key, lines: value.lines, mayBeLogo: field === 'company' },
        { key: stretch, lines: address.lines, isAddress: true },
        cardText,
      );
      if (margin >= LIKELY) {
        const at = partOf === mailboxOf ? 0 : address.text.lastIndexOf(part);
        change(addressField, {
          text: address.text.slice(0, at) + address.text.slice(at).replace(stretch, key),
        });
      } else if (margin <= (field === 'website' ? 0 : -LIKELY)) {
        change(field, {
          text: value.text.replace(word, field === 'website' ? stretch : respelt(word, stretch)),
        });
      }
      // An address is never changed in silence but for a look-alike.
      const isGuess = margin >= LIKELY && blur(key) !== blur(stretch);
      if (Math.abs(margin) < CLEAR) change(field, { rival: NAMES[addressField] });
      if (isGuess || Math.abs(margin) < CLEAR) change(addressField, { rival: NAMES[field] });
    }
  }
  return values;
}
