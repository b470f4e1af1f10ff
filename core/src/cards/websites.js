import {
  hostOf,
  isEnding,
  isMailHost,
  ownerLabels,
  readDomain,
  withWholeEnding,
} from './domains.js';
import { ranked, weigh } from './evidence.js';
import { lineBelow } from './layout.js';
import { fold, isCapitals } from './text.js';
import { GENERIC_ENDINGS, SOCIAL_SITES } from './vocabulary/internet.js';
import { endOfLegalForm } from './vocabulary/legalForms.js';
import { isKnownAs } from './words.js';

const PREFIX =
  /(https?)[ :;.]{0,3}(?:\/\/|\/l(?=www)|l?\/) ?(w{3}[ .,:]{0,3})?|(w ?w ?w{1,2}[ .,:-]{0,3}|\b[wv]{2,4}\. ?)/i;
const BARE = /(?:^|[^\w.@-])((?:[a-z0-9][a-z0-9-]*\.)+)([a-z0-9]{2,7})(?![\w-])/i;
const PATH = /^\/[\w~./?=&%#-]*/;

function findPrefixed(text) {
  const prefix = PREFIX.exec(text);
  if (!prefix) return undefined;
  const { domain, rest } = readDomain(text.slice(prefix.index + prefix[0].length));
  if (domain.length < 3) return undefined;
  const path = PATH.exec(rest)?.[0] ?? '';
  const scheme = prefix[1] ? `${prefix[1]}://` : '';
  const www = prefix[2] || prefix[3] ? 'www.' : '';
  return {
    value: `${scheme}${www}${domain}`.toLowerCase() + path.replace(/[./]+$/, ''),
    rest: `${text.slice(0, prefix.index)} | ${rest.slice(path.length)}`,
  };
}

/** A domain without "www". Abbreviations such as "B.Com" and "Dipl.-Ing" must not pass for one. */
function findBare(line) {
  const text = line.replace(/\.c0m\b/i, '.com').replace(/\b(web(?:site)?|url)\.(?=\S+\.)/i, '$1: ');
  const match = BARE.exec(text);
  if (!match) return undefined;
  const domain = match[1] + match[2];
  const ending = match[2].toLowerCase();
  const end = match.index + match[0].length;
  const isWrittenAsDomain =
    ['com', 'org', 'net'].includes(ending) ||
    match[2] === ending ||
    (isCapitals(domain) && (GENERIC_ENDINGS.has(ending) || /\.(?:CO|COM)\.$/.test(match[1])));
  const owner = ownerLabels(domain).pop();
  const isNamed = /[a-z]/.test(owner) && owner.length > (text === domain ? 1 : 2);
  if (!isEnding(ending) || !isWrittenAsDomain || !isNamed) return undefined;
  if (isKnownAs(owner, 'label', 'honorific', 'landmark', 'street')) return undefined;
  if (/e-?mail\W*$/i.test(text.slice(0, end - domain.length))) return undefined;
  if (endOfLegalForm(fold(text)) > end) return undefined;
  const path = PATH.exec(text.slice(end))?.[0] ?? '';
  return {
    value: domain.toLowerCase() + path.replace(/[./]+$/, ''),
    isBare: true,
    rest: `${text.slice(0, end - domain.length)} | ${text.slice(end + path.length)}`,
  };
}

/** Finds the web addresses, and gives the lines back with them cut out. */
export function takeWebsites(cardLines) {
  const lines = cardLines.map((line) => ({ ...line }));
  const websites = [];
  const find = (text) => findPrefixed(text) ?? findBare(text);
  for (const line of lines) {
    const below = /www\.[\w-]*\.?$/i.test(line.text) && lineBelow(line, lines, 1);
    if (below && /^[\w-]*\.[a-z.]{2,7}$/.test(below.text)) {
      line.text += below.text;
      below.text = '';
    }
    const printed = line.text;
    for (let found = find(line.text); found; found = find(line.text)) {
      websites.push({ text: found.value, isBare: found.isBare, lines: [line] });
      line.text = found.rest;
    }
    // A bare domain in large type is the company's name too.
    if (line.size > 1.35 && /^[a-z0-9-]+\.com$/i.test(printed) && !/^ww/i.test(printed))
      line.text = printed;
  }
  return { websites, lines };
}

export const isSocialSite = (address) => SOCIAL_SITES.has(ownerLabels(address).pop());

/** An address whose ending was misread gets it from the e-mail, or the likeliest one. */
function completed(site, mailHosts, countries) {
  const host = hostOf(site.text);
  const whole = site.text.endsWith(host) ? withWholeEnding(host, mailHosts, countries) : host;
  const isCompleted = whole !== host && !mailHosts.includes(whole);
  return { ...site, text: site.text.replace(host, whole), printed: site.text, isCompleted };
}

/** The addresses that can be the company's site, likeliest first. */
export function rankWebsites(websites, emails, countries) {
  const mailHosts = emails.map(hostOf);
  const scoreOf = ({ text, isBare }) =>
    weigh([
      [3, true],
      [1, !isBare],
      [2, mailHosts.includes(hostOf(text))],
      [-4, isSocialSite(text)],
      [-6, isBare && isMailHost(text)],
    ]);
  return ranked(websites, scoreOf).map((site) => completed(site, mailHosts, countries));
}
