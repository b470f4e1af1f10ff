import { isAddress } from './addresses.js';
import { fold, isLowerCase, trimMarks } from './text.js';
import { endOfLegalForm } from './vocabulary/legalForms.js';
import { count, is, wordsOf } from './words.js';

export function isSlogan(text, words) {
  const isPatter = (word) =>
    is(word, 'patter') && word.key.length > 1 && !is(word, 'given', 'connector');
  const patter = words.filter(isPatter).length;
  const isDedication = / for /i.test(text) && count(words, 'organisation', 'role', 'unit') === 0;
  return (
    isDedication || patter > 1 || (patter === 1 && words.length > 2) || /^["“]|!$|\.\.\./.test(text)
  );
}

/** A stretch of text with what can be said of it on its own. */
export function describe(printed) {
  const text = trimMarks(printed);
  const words = wordsOf(text);
  const readsAsAddress = isAddress(printed, words);
  const hasLegalForm = endOfLegalForm(fold(text)) > 0 && !(readsAsAddress && /\d{3}/.test(text));
  return {
    text,
    words,
    hasLegalForm,
    isAddress: readsAsAddress && !hasLegalForm,
    isSlogan: !hasLegalForm && isSlogan(text, words),
    runsOn: /([,/-])\s*$/.exec(printed)?.[1],
  };
}

/** Whether a text starts in the middle of a name or title, with "and" or "of" in any language. */
export const startsWithConnector = (text) =>
  /^(?:&|(?:[Aa]nd|AND|[Oo]f|OF|[Ff]or|FOR|für|und|d[aeo]s?|e|y|et|ve|và|i|w) |ds\.)/.test(text);

/** The text of phrases that are the lines of one name or title. */
export function joined(phrases) {
  return phrases.reduce((text, phrase, index) => {
    const mark = phrases[index - 1]?.runsOn;
    if (!text) return phrase.text;
    const isBrokenWord =
      mark === '-' && isLowerCase(phrase.text[0]) && !is(phrase.words[0], 'connector');
    // A logo's edge beside the second line reads as a bar.
    const rest = phrase.text.replace(/^[Il] (?=[A-Z][a-z])/, '');
    return isBrokenWord ? text + rest : `${text}${mark === ',' ? ',' : ''} ${rest}`;
  }, '');
}

/** Whether a phrase is only a label, or an icon that was read as a letter. */
export function saysNothing({ text, words }) {
  const isStray = (word) => word.key.length < 2 && (text.length < 3 || count(words, 'label') > 0);
  return words.every((word) => is(word, 'label') || isStray(word));
}
