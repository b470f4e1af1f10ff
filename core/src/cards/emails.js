import { hostOf, mendEndings, readDomain } from './domains.js';
import { ranked, weigh } from './evidence.js';
import { lineAbove, lineBelow } from './layout.js';
import { mailboxMatch } from './resemblance.js';
import { fold, isLowerCase, squash } from './text.js';
import { SHARED_MAILBOXES } from './vocabulary/internet.js';
import { isKnownAs } from './words.js';

const LABEL =
  /(?<![a-z])(?:e[ .-]{0,2}ma[il1]{2}(?: ?-?id\b)?|mail(?: ?id)?(?= ?[:;.] ?| )|courriel|e-?post[a]?(?![a-z]))[ :;.-]*/i;
const BIG_MAIL_HOST = '(?:gmail|yahoo|hotmail|rediffmail|outlook)';
const MISREAD_AT = new RegExp(`([a-z0-9]) ?[(©&QO]? ?(${BIG_MAIL_HOST}\\.[a-z]{2})`);

/** Puts back an "@" that was spelt out or read as something else. */
function restoreAtSign(text, siteHosts) {
  const spelt = text.replace(/ ?[[(](?:at|a)[\])] ?(?=[a-z0-9-]+\.[a-z])/i, '@');
  if (spelt.includes('@')) return spelt;
  if (MISREAD_AT.test(spelt) && !/www|http/i.test(spelt)) return spelt.replace(MISREAD_AT, '$1@$2');
  for (const host of siteHosts) {
    const start = spelt.toLowerCase().indexOf(host);
    const mailbox = /^(.*[a-z0-9]{2}) ?[aeo©q&(] ?$/i.exec(spelt.slice(0, Math.max(0, start)))?.[1];
    if (mailbox && !/www|http|web/i.test(mailbox)) return `${mailbox}@${spelt.slice(start)}`;
  }
  return spelt.replace(/([a-z0-9])©(?=[a-z0-9-]+\.[a-z])/i, '$1@');
}

/** The mailbox at the end of the text before an "@", and where it or its label starts. */
function readMailbox(before) {
  const label = LABEL.exec(before);
  const labelEnd = label ? label.index + label[0].length : 0;
  const text = before.slice(labelEnd).trimEnd();
  let mailbox = /[a-z0-9][\w.+'-]*$/i.exec(text)?.[0];
  if (!mailbox) return undefined;

  // A dot or underscore within the mailbox is often read with, or as, a space.
  const lead = text.slice(0, -mailbox.length);
  const piece = /(?:^|[ :])([a-z][\w.-]*[a-z0-9]|[a-z])( ?[._,-] ?| )$/i.exec(lead);
  const isPiece =
    piece &&
    (label
      ? piece.index === 0
      : isLowerCase(piece[1]) && !/^[em]$|www|\.[a-z]{2,3}$/.test(piece[1])) &&
    (label || !isKnownAs(piece[1], 'label', 'patter', 'connector'));
  if (isPiece) mailbox = piece[1] + (piece[2].trim().replace(',', '.') || '.') + mailbox;

  const start = label ? label.index : isPiece ? piece.index : lead.length;
  const gluedNumber = /^[\d.-]{7,}(?=[a-z]{3})/i.exec(mailbox)?.[0] ?? '';
  return {
    mailbox: mailbox.slice(gluedNumber.length).replace(/^E[.-](?=[a-z])/, ''),
    start: start + gluedNumber.length,
    isLabelled: Boolean(label),
  };
}

function cutEmails(text) {
  const emails = [];
  let rest = '';
  let unread = text;
  for (let at = unread.indexOf('@'); at >= 0; at = unread.indexOf('@')) {
    const found = readMailbox(
      fold(unread.slice(0, at)).replace(/[a-z]/g, (letter, index) =>
        /[A-Z]/.test(unread[index]) ? unread[index] : letter,
      ),
    );
    const after = mendEndings(unread.slice(at + 1).replace(/^[ @.]+/, ''));
    const { domain, length } = readDomain(after);
    const isJoined = unread[at - 1] !== ' ' && unread[at + 1] !== ' ';
    if (
      found &&
      domain &&
      (/\.[a-z]{2}/i.test(domain) || found.isLabelled || (isJoined && domain.length > 3))
    ) {
      emails.push(`${found.mailbox}@${domain}`.toLowerCase());
      rest += `${unread.slice(0, found.start)} | `;
      unread = after.slice(length);
    } else {
      // A word right after a lone "@" is a social handle.
      rest += `${unread.slice(0, at)} | `;
      unread = unread.slice(at + 1).replace(/^\S*/, '');
    }
  }
  return { emails, rest: rest + unread };
}

/** Moves the halves of an address that runs over two lines onto the upper one. */
function rejoin(lines) {
  for (const line of lines.filter(({ text }) => text.includes('@'))) {
    const breaksOff = /@(?:[a-z0-9-]*|[a-z0-9-]+[.-])$/i.test(line.text);
    const [upper, lower] = /^@[\w-]+\.[a-z]/i.test(line.text)
      ? [lineAbove(line, lines, 1), line]
      : [line, breaksOff ? lineBelow(line, lines, 1) : undefined];
    if (
      upper &&
      lower &&
      /^(?!www)@?[\w.-]*(?:\.[a-z]{2,7}|^com)$/i.test(lower.text) &&
      /(?:^|[ :])[a-z][\w.@-]+$/.test(upper.text)
    ) {
      upper.text += lower.text;
      lower.text = '';
    }
  }
}

/** Finds the e-mail addresses, and gives the lines back with them cut out. */
export function takeEmails(cardLines) {
  const lines = cardLines.map((line) => ({ ...line }));
  rejoin(lines);
  const siteHosts = lines.flatMap(({ text }) => text.match(/www\.[\w.-]{5,}/gi) ?? []).map(hostOf);
  const emails = [];
  for (const line of lines) {
    const cut = cutEmails(restoreAtSign(line.text, siteHosts));
    emails.push(...cut.emails.map((value) => ({ value, line })));
    line.text = cut.rest;
  }
  return { emails, lines };
}

/** Mends what the printed name shows to be a misreading: a zero for an "o", a glued "E" label. */
function mendMailbox(email, name) {
  const [mailbox, domain] = email.split('@');
  const nameKey = squash(name);
  const withLetters = mailbox.replace(/[a-z]*0[a-z0]*/g, (part) => {
    const mended = part.replace(/0/g, 'o');
    return part.length > 2 && nameKey.includes(mended) ? mended : part;
  });
  const hasGluedLabel =
    nameKey.length > 4 && nameKey[0] !== 'e' && withLetters.startsWith(`e${nameKey.slice(0, 4)}`);
  return `${withLetters.slice(hasGluedLabel ? 1 : 0)}@${domain}`;
}

/** The addresses with the person's own first. */
export function rankEmails(emails, name = '') {
  const scoreOf = ({ value }) =>
    weigh([
      [3, true],
      [2, mailboxMatch(name, [value])],
      [-1, SHARED_MAILBOXES.has(value.split('@')[0])],
      [-2, !/@.+\./.test(value)],
    ]) + 1;
  return ranked(emails, scoreOf).map(({ value }) => mendMailbox(value, name));
}
