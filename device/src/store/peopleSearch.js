// A search as SQL over the `words` and `digits` columns. Each piece is `[text, ...params]`.
import { numberPatterns, wordPatterns } from '@lead-capture/core';
import { joinSql } from './sql.js';

// instr has no wildcards, so % and _ are only characters.
const holds = (column, patterns) => patterns.map((pattern) => [`instr(${column}, ?)`, pattern]);
const anyOf = (pieces) => joinSql(pieces, 'OR');

/** `words` and `numbers` are the patterns of one term. */
const matches = ({ words, numbers }) =>
  anyOf([...holds('digits', numbers), ...holds('words', words)]);

/** 0 for a whole word or the end of a number, 1 for the start of a word, and otherwise 2. */
function distance({ words, numbers }) {
  const starts = words.map((word) => ` ${word}`);
  const wholes = starts.map((start) => `${start.trimEnd()} `);
  const endings = numbers.map((number) => `${number} `);
  const [isWhole, ...wholeParams] = anyOf([...holds('digits', endings), ...holds('words', wholes)]);
  const [isStart, ...startParams] = anyOf(holds('words', starts));
  return [
    `CASE WHEN ${isWhole} THEN 0 WHEN ${isStart} THEN 1 ELSE 2 END`,
    ...wholeParams,
    ...startParams,
  ];
}

/** `{condition, rank}`, the best matches having the lowest rank. Null when nothing was typed. */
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
    condition: anyOf([...holds('digits', numbers), joinSql(terms.map(matches), 'AND')]),
    rank: joinSql(
      terms.map((term) => distance({ ...term, numbers: [...numbers, ...term.numbers] })),
      '+',
    ),
  };
}
