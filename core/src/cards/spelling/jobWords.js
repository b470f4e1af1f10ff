import { fold, isOneEditApart, listOf } from '../text.js';
import { tagsByWord } from '../vocabulary/index.js';
import { FUNCTIONS, RANKS, ROLES } from '../vocabulary/jobs.js';
import { inCaseOf } from './lookalikes.js';

const JOB_WORDS = [ROLES, RANKS, FUNCTIONS].flatMap(listOf).filter((word) => word.length > 6);

/** Puts back the letter that an English job word lost, as in "Sales Managr". */
export const restoreJobWords = (title) =>
  title.replace(/(?<![^ (/-])[A-Za-z]{6,}(?![^ ,)/-])/g, (word) => {
    const key = fold(word);
    const isWhole = (whole) =>
      whole.length > key.length && whole !== `${key}s` && isOneEditApart(whole, key);
    const whole = !tagsByWord.has(key) && JOB_WORDS.find(isWhole);
    return whole ? inCaseOf(word, whole) : word;
  });
