import { blur, isOneEditApart, lastOf } from './text.js';
import { COUNTRY_ENDINGS, GENERIC_ENDINGS, MAIL_HOSTS } from './vocabulary/internet.js';

const SECOND_LEVEL = ['co', 'com', 'ac', 'org', 'net', 'edu', 'gov', 'go', 'ad', 'ne', 'or', 'nic'];
const COMMONEST_MAIL_HOSTS = ['gmail', 'yahoo', 'hotmail', 'outlook', 'rediffmail'];
const UNBROKEN_DOMAIN = /^[a-z0-9-]+(?:\.[a-z0-9-]+)*/i;
const BROKEN_DOMAIN =
  /^(?:[a-z0-9-]+(?: ?[.,] ?| )){1,3}?[a-z]{2,4}\b(?:\.[a-z]{2,3}\b)*(?![@:-])/i;
const GLUED_LABEL =
  /^(.+?\.(?:com|org|net|edu|info|biz|example|[a-z]{2}))[.-]?(?:www|http|(?:web(?:site)?|e-?mail|tel|phone|mobile|fax)(?![a-z.-]))/i;
const GLUED_WORD = /^(.+\.(?:com|org|net))(?:\.?[A-Z][a-z]{2,}|[\d.-]+)$/;
const MISREAD_ENDINGS = [
  [/[.,] ?(?:c0m|c[o0]rn|con)(?![a-z0-9.])/gi, '.com'],
  [/\.(?:cam|cem|cm|oom|eom|comm|cor)$/gi, '.com'],
  [/^([^.]+)\.om$/i, '$1.com'],
  [/^(gmail)\.c[a-z]?$/i, '$1.com'],
  [/\.c0\./gi, '.co.'],
  [/(?<=\.(?:co|ne|or|ac|ad|go)\.?)ip\b/gi, 'jp'],
  [/\.i0\b/g, '.io'],
  [/\.0rg/gi, '.org'],
  [/\.([pn])[I1i]\b/g, '.$1l'],
  [/([a-z0-9])(?: ?[.,:;] ?| )(com|org|net|edu|gov|co(?= ?[.,] ?[a-z]{2}\b))\b/gi, '$1.$2'],
  [
    /(\.(?:com?|org?|net?|edu|gov?|ac|ad))(?: ?[.,] ?| (?=..$)|)(in|uk|pl|au|jp|za|nz|br|tr|sg|cn|vn|mx|ar|pt|my|hk|tw)\b(?![.@])/gi,
    '$1.$2',
  ],
  // These countries give firms no domain directly under their ending.
  [/([a-z0-9]{2})(com\.(?:br|ar))\b/gi, '$1.$2'],
  [/(\.(?:co|ac)) (in|uk|jp|za|nz)\b/gi, '$1.$2'],
];

export const isEnding = (label) => GENERIC_ENDINGS.has(label) || COUNTRY_ENDINGS.has(label);
export const isWhole = (domain) =>
  domain.includes('.') && isEnding(lastOf(domain.toLowerCase().split('.')));

/** The host of a website or e-mail address, in lower case and without "www". */
export const hostOf = (address) =>
  address
    .toLowerCase()
    .replace(/^.*@|^https?:\/\//, '')
    .replace(/^www\./, '')
    .split(/[/?#]/)[0];

/** The labels of a host that name its owner: "shop.acme.co.uk" gives "shop" and "acme". */
export function ownerLabels(address) {
  const labels = hostOf(address).split('.');
  const named = labels.length > 1 ? labels.slice(0, -1) : labels;
  return named.filter((label, index) => index === 0 || !SECOND_LEVEL.includes(label));
}

export const isMailHost = (address) => MAIL_HOSTS.has(lastOf(ownerLabels(address)));

/** A host whose ending is cut short, misread or without its dot, as the card's other `hosts` or `countries` have it. */
export function withWholeEnding(host, hosts, countries) {
  if (isWhole(host)) return host;
  const endings = ['com', ...countries.map((country) => country.toLowerCase())];
  const stem = host.replace(/\.[a-z0-9]*$/, '');
  const guesses = endings.flatMap((ending) => [
    host.replace(new RegExp(`(?<=[a-z]{2})${ending}$`), `.${ending}`),
    `${stem}.${ending}`,
  ]);
  const candidates = [...hosts, ...guesses].filter(isWhole);
  return (
    candidates.find((each) => each.replace(/\./g, '') === host.replace(/\./g, '')) ??
    candidates.find(
      (each) => (host.includes('.') || hosts.includes(each)) && each.startsWith(host),
    ) ??
    candidates.find((each) => isOneEditApart(each, host)) ??
    host
  );
}

/** Mends "gmall.com". These hosts are so common that a near miss is one of them. */
export function mendMailHost(domain) {
  const [label, ...endings] = domain.split('.');
  const isNear = (host) =>
    blur(label) === blur(host) ||
    (label.length > 3 && !MAIL_HOSTS.has(label) && isOneEditApart(label, host));
  return [COMMONEST_MAIL_HOSTS.find(isNear) ?? label, ...endings].join('.');
}

/**
 * Reads the domain at the start of a text, and gives it with the `rest` of the text. It bridges the
 * spaces that recognition leaves beside dots, and stops where a neighbour was glued on.
 */
export function readDomain(printed) {
  const text = MISREAD_ENDINGS.reduce((mended, fix) => mended.replace(...fix), printed);
  const taking = (read, domain = read) => ({ domain, rest: text.slice(read.length) });
  const unbroken = UNBROKEN_DOMAIN.exec(text)?.[0] ?? '';
  const glued = GLUED_LABEL.exec(unbroken) ?? GLUED_WORD.exec(unbroken);
  if (glued) return taking(glued[1]);
  if (isWhole(unbroken)) return taking(unbroken);

  const broken = BROKEN_DOMAIN.exec(text)?.[0] ?? '';
  const bridged = broken.replace(/ ?[.,] ?| (?=[a-z]{2,3}$)/gi, '.').replace(/ /g, '');
  if (broken.length > unbroken.length && isWhole(bridged)) return taking(broken, bridged);
  return taking(unbroken, unbroken.replace(/^([^.]{3,})(com|org|net)$/i, '$1.$2'));
}
