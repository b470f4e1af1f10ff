import { isEmail, wouldBounce } from '../../schemas/email.js';
import { confidenceIn } from '../confidence.js';
import { hostOf, isMailHost, isWhole, ownerLabels } from '../domains.js';
import { brandMatch, brandsIn } from '../resemblance.js';
import { blur, lastOf, squash } from '../text.js';
import { wordsOf } from '../words.js';
import { isConfirmed, isForAnotherName } from './confirmation.js';
import { joinsNames, nearlyMatchesDomain, nearlyMatchesName } from './expected.js';

const CERTAIN = 0.95;
// A digit among letters, or a letter among digits, that has a look-alike.
const MIXED_UP = /^[015][a-z]{3}|[a-z][01][a-z]|\d[lo](?![a-z])/;
const BROKEN_MAILBOX = /[_-]$|^.$/;
// A label, with its dot or colon lost.
const GLUED_LABEL = /^(?:e-?)?mail[a-z]{4}/;

/** Whether letters or a dot had to be guessed, where the usual mending only drops spaces. */
function isGuessed({ text, lines }) {
  const printed = lines
    .map(({ source }) => source.text)
    .join('')
    .toLowerCase()
    .replace(/\s/g, '');
  // A mail host's name is never in doubt, so a slip in it shows that the line was hard to read.
  const asLetters = (each) =>
    (isMailHost(text) ? each.replace(/0/g, 'o') : blur(each)).replace(/,/g, '.');
  return !asLetters(printed).includes(asLetters(text));
}

/** Whether the company's name, or any other print, bears out the domain. */
function isBorneOut(address, { company, website }, card) {
  if (website && hostOf(website.text) === hostOf(address)) return true;
  if (isMailHost(address) || isConfirmed(squash(lastOf(ownerLabels(address))), card)) return true;
  return Boolean(company) && brandMatch(wordsOf(company.text), brandsIn([], [address])) >= 0.6;
}

export function doubtAboutEmail(email, card, values) {
  const { text } = email;
  const [mailbox] = text.split('@');
  if (
    !isEmail(text) ||
    !isWhole(hostOf(text)) ||
    wouldBounce(text) ||
    BROKEN_MAILBOX.test(mailbox) ||
    GLUED_LABEL.test(mailbox)
  ) {
    return 'This does not look like a whole address.';
  }
  if (isGuessed(email)) return 'Part of this was unclear, and is a guess.';
  if (MIXED_UP.test(text)) return 'A letter and a digit may be mixed up.';
  if (nearlyMatchesDomain(text, values))
    return 'The rest of the card spells the part after the @ differently.';
  // Without the engine's word for it, an address needs the rest of the card's.
  const { confidences } = email.lines[0].source;
  const isCertain = confidences && confidenceIn(mailbox, email.lines) > CERTAIN;
  if (!isCertain && nearlyMatchesName(text, values))
    return 'A letter before the @ may be missing or wrong.';
  if (confidences)
    return !isCertain && joinsNames(mailbox, values) && 'A dot before the @ may be missing.';
  if (!isBorneOut(text, values, card))
    return 'Nothing else on the card confirms the part after the @.';
  const isStrange = isForAnotherName(text, values) && !isMailHost(text);
  return isStrange && 'The part before the @ does not match the name.';
}

export const doubtAboutWebsite = ({ text, isCompleted }) =>
  (isCompleted || !isWhole(hostOf(text))) && 'The end of this could not be read.';

export const hasLostEmail = ({ lines }) =>
  lines.some(
    ({ text, source }) =>
      /\be-?mail\b\W*\w{3}/i.test(text) || /\w@|\w\.\w+ @\w|@[\w-]+\.[a-z]/i.test(source.text),
  );
