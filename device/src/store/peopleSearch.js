// A search as SQL over the `words` and `digits` columns. Each piece is `[text, ...params]`.
import { numberPatterns, wordPatterns } from '@lead-capture/core';
import { joinSql } from './sql.js';

// GLOB finds text faster than instr does. In brackets, its wildcards are only characters.
const holds = (column, texts) =>
  texts.map((text) => [`${column} GLOB ?`, `*${text.replace(/[*?[]/g, '[$&]')}*`]);
const anyOf = (pieces) => joinSql(pieces, 'OR');

/** `words` and `numbers` are the patterns of one term. */
const matches = ({ words, numbers }) =>
  anyOf([...holds('digits', numbers), ...holds('words', words)]);

const isInitial = ([word]) => /^[a-z\d]$/.test(word);

/** 0 for a whole word, an initial or the end of a number, 1 for the start of a word, and otherwise 2. */
function distance({ words, numbers }) {
  const starts = words.map((word) => ` ${word}`);
  const wholes = isInitial(words) ? starts : starts.map((start) => `${start.trimEnd()} `);
  const endings = numbers.map((number) => `${number} `);
  const [isWhole, ...wholeParams] = anyOf([...holds('digits', endings), ...holds('words', wholes)]);
  const [isEdge, ...edgeParams] = anyOf([...holds('digits', endings), ...holds('words', starts)]);
  // Most matches of a short search are inside a word, and take one look.
  return [
    `CASE WHEN NOT ${isEdge} THEN 2 WHEN ${isWhole} THEN 0 ELSE 1 END`,
    ...edgeParams,
    ...wholeParams,
  ];
}

/** `{condition, rank, isInitials}`. The best matches have rank 0. Null when nothing was typed. */
export function searchFor(typed, country) {
  const spellings = wordPatterns(typed);
  if (spellings.length === 0) return null;
  // A number's groups are read together. Beside a name, each is a number of its own.
  const numbers = numberPatterns(typed, country);
  const terms = spellings.map((words) => ({
    words,
    numbers: numbers.length > 0 ? [] : numberPatterns(words[0], country),
  }));
  return {
    isInitials: spellings.every(isInitial),
    condition: anyOf([...holds('digits', numbers), joinSql(terms.map(matches), 'AND')]),
    rank: joinSql(
      terms.map((term) => distance({ ...term, numbers: [...numbers, ...term.numbers] })),
      '+',
    ),
  };
}
