import { brandMatch, brandsIn, mailboxMatch } from '../resemblance.js';
import { wordsOf } from '../words.js';
import { isForAnotherName } from './confirmation.js';

// Scores as names.js and companies.js give them.
const WEAK_NAME = 2;
const WEAK_COMPANY = 1.5;
const SURE_COMPANY = 3;
const ODD_CASE = /[a-z][A-Z]{2}[a-z]|[A-Z]{3}[a-z]{1,2}\b|[a-z]\d[a-z]|\b[a-z][A-Z][a-z]{3,}[A-Z]/;

export function doubtAboutName({ text, score }, card, values) {
  if (score < WEAK_NAME) return 'This may not be a person’s name.';
  const { email } = values;
  const isStrange =
    email && isForAnotherName(email.text, values) && mailboxMatch(text, [email.text]) < 0.5;
  return isStrange && 'The e-mail address spells another name.';
}

export function doubtAboutCompany({ text, score }, card, { email, website }) {
  if (score < WEAK_COMPANY) return 'This may not be the company.';
  if (ODD_CASE.test(text)) return 'Some letters look misread.';
  const brands = brandsIn(email ? [email.text] : [], website ? [website.text] : []);
  const isStrange =
    score < SURE_COMPANY && brands.length > 0 && brandMatch(wordsOf(text), brands) < 0.5;
  return isStrange && 'The card’s addresses do not mention this company.';
}
