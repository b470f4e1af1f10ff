import { hostOf, isWhole, mendMailHost, readDomain } from './domains.js';
import { lineAbove, lineBelow } from './layout.js';
import { fold, isLowerCase, isOneEditApart } from './text.js';
import { MAIL_HOSTS } from './vocabulary/internet.js';
import { isKnownAs } from './words.js';

const LABEL =
  /(?<![a-z])(?:e[ .-]{0,2}ma[il1]{2}(?: ?-?id\b)?|ma[il1]{2}(?: ?id)?(?=[ :;])|courriel|correo|e-?posta?(?![a-z]))[ :;.-]*(?=[a-z0-9])/;
const MAILBOX = /[a-z0-9][\w.+'-]*$/;
const PIECE_OF_MAILBOX = /(?<![^ :])([a-z][\w.-]*[a-z0-9]|[a-z])(?: ?([._,-]) ?| )$/;
const MAIL_HOST = `(?:${[...MAIL_HOSTS].filter((host) => host.length > 5).join('|')}|gmail|yahoo)\\.[a-z]{2}`;
const BEFORE_MAIL_HOST = new RegExp(`([a-z0-9]) ?(?:[(©&QO]|(?<=\\d)[ae])? ?(${MAIL_HOST})`);
const BEFORE_DOMAIN = /(?: ?[[(]at?[\])] ?|(?<=[a-z0-9])©)(?=[a-z0-9-]+\.[a-z])/i;

/** Puts back an "@" that was spelt out or read as something else. */
function restoreAtSign(printed, siteHosts) {
  const text = printed.replace(BEFORE_DOMAIN, '@');
  if (/@|www|http|web/i.test(text)) return text;
  for (const host of siteHosts) {
    const [owner] = host.split('.');
    const start = fold(text).lastIndexOf(owner);
    const mailbox = start > 0 && /^(.*[a-z0-9]{2}) ?[aegoq&(] ?$/i.exec(text.slice(0, start))?.[1];
    const domain = fold(text.slice(start)).split(' ')[0];
    if (mailbox && isOneEditApart(domain, host))
      return `${mailbox}@${host}${text.slice(start + domain.length)}`;
  }
  return text.replace(BEFORE_MAIL_HOST, '$1@$2');
}

/** Whether the word before a mailbox is part of it. A dot is often read with, or as, a space. */
function isPartOfMailbox(piece, printed, isLabelled) {
  const [, word, mark] = piece;
  if (/^[em]$|www|\.(?:com|org|net|[a-z]{2})$/.test(word)) return false;
  if (isLabelled) return true;
  if (isKnownAs(word, 'label', 'patter', 'connector')) return false;
  const isAloneOnLine = piece.index === 0 && (mark === '.' || mark === '_');
  return isAloneOnLine || isLowerCase(printed.slice(piece.index, piece.index + word.length));
}

/** The mailbox at the end of the text before an "@", and where it or its label starts. */
function readMailbox(before) {
  const label = LABEL.exec(fold(before));
  const offset = label ? label.index + label[0].length : 0;
  const printed = before.slice(offset).trimEnd();
  const text = fold(printed);
  const end = MAILBOX.exec(text);
  if (!end) return undefined;

  const gluedLead =
    /^[\d.-]{7,}(?=[a-z]{3})|^E[.-](?=[a-z])/.exec(printed.slice(end.index))?.[0] ?? '';
  let start = end.index + gluedLead.length;
  let mailbox = text.slice(start);
  for (;;) {
    const piece = !gluedLead && PIECE_OF_MAILBOX.exec(text.slice(0, start));
    if (!piece || !isPartOfMailbox(piece, printed, Boolean(label))) break;
    mailbox = piece[1] + (piece[2] ?? '.').replace(',', '.') + mailbox;
    start = piece.index;
  }
  return { mailbox, start: label ? label.index : start, isLabelled: Boolean(label) };
}

function cutEmails(text) {
  const at = text.indexOf('@');
  if (at < 0) return { emails: [], rest: text };
  const found = readMailbox(text.slice(0, at));
  const { domain, rest } = readDomain(text.slice(at + 1).replace(/^[ @.]+/, ''));
  // Without an ending it may be a social handle, or "Lunch @ noon".
  const isJoined = text[at - 1] !== ' ' || /[._]/.test(found?.mailbox ?? '');
  const isSetAsOne = domain.length > 3 && isJoined && text[at + 1] !== ' ';
  const isAddress =
    found && domain && (/\.[a-z]{2}/i.test(domain) || found.isLabelled || isSetAsOne);
  const next = cutEmails(isAddress ? rest : text.slice(at + 1).replace(/^[\w.]*/, ''));
  if (!isAddress) return { emails: next.emails, rest: `${text.slice(0, at)} | ${next.rest}` };
  return {
    emails: [`${found.mailbox}@${mendMailHost(domain.toLowerCase())}`, ...next.emails],
    rest: `${text.slice(0, found.start)} | ${next.rest}`,
  };
}

/** Moves the halves of an address that runs over two lines onto the upper one. */
function rejoin(lines) {
  for (const line of lines) {
    const startsLate = /^@[\w-]+\.[a-z]/i.test(line.text);
    const breaksOff = /@[a-z0-9-]*\.?$/i.test(line.text);
    if (!startsLate && !breaksOff) continue;
    const upper = startsLate ? lineAbove(line, lines, 1) : line;
    const lower = startsLate ? line : lineBelow(line, lines, 1);
    const isFirstHalf = /(?:^|[ :])[a-z][\w.@-]+$/.test(upper?.text ?? '');
    const isSecondHalf = /^(?!www)@?[\w.-]*\.[a-z]{2,7}$|^com$/i.test(lower?.text ?? '');
    if (!isFirstHalf || !isSecondHalf || !isWhole(upper.text + lower.text)) continue;
    Object.assign(upper, { text: upper.text + lower.text, runsOnto: lower });
    lower.text = '';
  }
}

/** Finds the e-mail addresses, and gives the lines back with them cut out. */
export function takeEmails(cardLines) {
  const lines = cardLines.map((line) => ({ ...line }));
  rejoin(lines);
  const siteHosts = lines.flatMap(({ text }) => text.match(/www\.[\w.-]{5,}/gi) ?? []).map(hostOf);
  const cuts = lines.map(({ text }) => cutEmails(restoreAtSign(text, siteHosts)));
  return {
    emails: cuts.flatMap(({ emails }, index) =>
      emails.map((text) => ({ text, lines: [lines[index], lines[index].runsOnto ?? []].flat() })),
    ),
    lines: lines.map((line, index) => ({ ...line, text: cuts[index].rest })),
  };
}
