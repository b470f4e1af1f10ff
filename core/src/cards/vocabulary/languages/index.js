import { czech } from './czech.js';
import { danish } from './danish.js';
import { dutch } from './dutch.js';
import { finnish } from './finnish.js';
import { french } from './french.js';
import { german } from './german.js';
import { italian } from './italian.js';
import { polish } from './polish.js';
import { portuguese } from './portuguese.js';
import { spanish } from './spanish.js';
import { swedish } from './swedish.js';
import { turkish } from './turkish.js';
import { vietnamese } from './vietnamese.js';

/**
 * A language has its `countries`, its `words` by tag and with
 * their accents, and `spellings`: the accents that follow from the shape of a word. An underscore
 * joins the words of one term. `transcribes` says how an e-mail address writes a letter.
 */
export const LANGUAGES = [
  czech,
  danish,
  dutch,
  finnish,
  french,
  german,
  italian,
  polish,
  portuguese,
  spanish,
  swedish,
  turkish,
  vietnamese,
];
