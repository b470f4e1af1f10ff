import { gapBelow } from './layout.js';
import { fold, trimMarks } from './text.js';
import { NUMBER_LABELS } from './vocabulary/labels.js';

const LABEL = /^(?:a|add|address|adresse?|adres|morada|endereço|địa chỉ|đc)\.? ?: ?/i;
const OPENING_HOURS = /\d ?[ap]\.?m\b|\d[:.][03]0 ?- ?\d|\b(?:mon|pn|pon|sob|seg)\b\W.*\d/i;
const BOX_OR_POSTCODE = /\b(?:box|postfach|plot|pin|pincode|zip|bp)\b/;
const [, REFERENCE] = NUMBER_LABELS.find(([kind]) => kind === 'reference');
const MAX_GAP = 1.6;

function isPostal({ isAddress, text }) {
  const label = fold(text).split(/\d/)[0];
  const isReference =
    REFERENCE.test(label) && !BOX_OR_POSTCODE.test(label) && !/office|,/.test(label);
  return isAddress && !isReference && !OPENING_HOURS.test(text);
}

/** The postal address among the phrases that no field took, on one line. Of two, the longer. */
export function postalAddress(phrases) {
  const blocks = [];
  for (const phrase of phrases.filter(isPostal)) {
    const continues = ({ line }) => line === phrase.line || gapBelow(line, phrase.line) < MAX_GAP;
    const block = blocks.find((parts) => parts.some(continues));
    if (block) block.push(phrase);
    else blocks.push([phrase]);
  }
  const texts = blocks.map((parts) =>
    parts.map(({ text }) => trimMarks(text.replace(LABEL, ''))).join(', '),
  );
  return texts.sort((a, b) => b.length - a.length)[0] ?? '';
}
