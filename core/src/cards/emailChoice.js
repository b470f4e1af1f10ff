import { hostOf, withWholeEnding } from './domains.js';
import { ranked, weigh } from './evidence.js';
import { mailboxMatch } from './resemblance.js';
import { blur, fold, squash } from './text.js';
import { SHARED_MAILBOXES } from './vocabulary/internet.js';

/** Drops an icon or a label "E" that was read as a first letter, unless it is the person's initial. */
function withoutIcon({ text, lines }, name) {
  const parts = fold(name)
    .split(/[ .-]+/)
    .filter(Boolean);
  const [, letter, rest] = /^(.)\.?(.*)$/.exec(text);
  if (parts.some((part) => part.startsWith(letter))) return text;
  const initial = parts.map((part) => part[0]).find((each) => blur(each) === blur(letter));
  const [first, second] = rest.split(/[._@-]/);
  const startsWithName = first.length > 2 && parts.includes(first);
  // The initial itself may be misread, as I for l.
  if (initial) return startsWithName ? initial + text.slice(1) : text;
  const standsOut = lines[0].text.includes(letter.toUpperCase() + first);
  const isLabel = letter === 'e' && name && squash(rest).startsWith(squash(name).slice(0, 3));
  const isIcon = startsWithName
    ? parts.includes(second) || standsOut
    : SHARED_MAILBOXES.has(first) && standsOut && !SHARED_MAILBOXES.has(letter + first);
  return isLabel || isIcon ? rest : text;
}

/** The addresses with the person's own first. */
export function rankEmails(emails, name = '', sites, countries) {
  const scoreOf = ({ text: email }) =>
    weigh([
      [4, true],
      [2, mailboxMatch(name, [email])],
      [-1, SHARED_MAILBOXES.has(email.split('@')[0])],
      [-2, !/@.+\./.test(email)],
    ]);
  return ranked(emails, scoreOf).map((email) => ({
    ...email,
    text: withoutIcon(email, name).replace(/(?<=@).+/, (host) =>
      withWholeEnding(host, sites.map(hostOf), countries),
    ),
  }));
}
