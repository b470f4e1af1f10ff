import { foldSpelling } from '../../schemas/text.js';
import { hostOf, isMailHost, ownerLabels } from '../domains.js';
import { isOneEditApart, lastOf } from '../text.js';
import { SHARED_MAILBOXES } from '../vocabulary/internet.js';

const MOST_NAME_PARTS = 4;

const partsOf = (...values) =>
  foldSpelling(values.map((value) => value?.text ?? '').join(' '))
    .replace(/'/g, '')
    .match(/[a-z]+/g) ?? [];
const lettersOf = (text) => foldSpelling(text).replace(/[^a-z]/g, '');

/** Every way to string up to `most` of some names together, each whole or as its initial. */
function arrangements(names, most) {
  if (most === 0) return [''];
  const startingWith = (name, index) =>
    arrangements(
      names.filter((_, other) => other !== index),
      most - 1,
    ).flatMap((rest) => [name + rest, name[0] + rest]);
  return ['', ...names.flatMap(startingWith)];
}

/** "Acme Tool Works" gives "acme", "acmetool" and "acmetoolworks". */
const beginnings = (words) => words.map((_, index) => words.slice(0, index + 1).join(''));

/** Whether `key` is one slip from something that the card leads one to expect, and is no such thing. */
const isNearMiss = (key, expected) =>
  !expected.includes(key) && expected.some((each) => each.length > 3 && isOneEditApart(each, key));

export function nearlyMatchesName(email, { first_name, last_name, company }) {
  const names = partsOf(first_name, last_name).slice(-MOST_NAME_PARTS);
  const firm = [...beginnings(partsOf(company)), lettersOf(lastOf(ownerLabels(email)))];
  return isNearMiss(lettersOf(email.split('@')[0]), [
    ...arrangements(names, 3),
    ...firm,
    ...SHARED_MAILBOXES,
  ]);
}

/** Whether a mailbox is parts of the name with nothing between them. */
export function joinsNames(mailbox, { first_name, last_name }) {
  const names = partsOf(first_name, last_name).slice(-MOST_NAME_PARTS);
  return !names.includes(mailbox) && arrangements(names, 3).includes(mailbox);
}

export function nearlyMatchesDomain(email, { company, website }) {
  if (isMailHost(email)) return false;
  if (website && hostOf(website.text) === hostOf(email)) return false;
  if (website && isOneEditApart(hostOf(website.text), hostOf(email))) return true;
  const owners = website ? ownerLabels(website.text).map(lettersOf) : [];
  return isNearMiss(lettersOf(lastOf(ownerLabels(email))), [
    ...owners,
    ...beginnings(partsOf(company)),
  ]);
}
