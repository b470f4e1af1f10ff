import { findCompany } from './companies.js';
import { rankNames } from './names.js';
import { givenAndFamily } from './nameParts.js';
import { found } from './text.js';
import { findTitle } from './titles.js';

const NAMES_TRIED = 3;

const except = (phrases, field) => phrases.filter((phrase) => !field?.phrases.includes(phrase));
const valueOf = (choice, text = choice?.text) =>
  text && {
    text,
    score: choice.score,
    lines: [...new Set(choice.phrases.map(({ line }) => line))],
  };

/**
 * A logo can pass for a name and a name for a company, so these and the title are chosen together.
 * Gives them as the fields of `identity`, with the `name` whole and the `unused` phrases.
 */
export function chooseIdentity(phrases, clues) {
  const readings = [...rankNames(phrases, clues).slice(0, NAMES_TRIED), undefined].map((name) => {
    const unnamed = except(phrases, name);
    const title = findTitle(unnamed, name, clues);
    const untitled = except(unnamed, title);
    const company = findCompany(untitled, name, clues);
    const score = (name?.score ?? 0) + 0.2 * (title?.score ?? 0) + 0.6 * (company?.score ?? 0);
    return { name, title, company, unused: except(untitled, company), score };
  });
  const [{ name, title, company, unused }] = readings.sort((a, b) => b.score - a.score);
  const { first_name = '', last_name = '' } = name ? givenAndFamily(name) : {};
  const identity = found({
    first_name: valueOf(name, first_name),
    last_name: valueOf(name, last_name),
    company: valueOf(company),
    job_title: valueOf(title),
  });
  return { identity, name, unused };
}
