import { COUNTRY_ENDINGS, GENERIC_ENDINGS, MAIL_HOSTS } from './vocabulary/internet.js';

const SECOND_LEVEL = ['co', 'com', 'ac', 'org', 'net', 'edu', 'gov', 'go', 'ad', 'ne', 'or', 'nic'];

export const isEnding = (label) => GENERIC_ENDINGS.has(label) || COUNTRY_ENDINGS.has(label);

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

export const isMailHost = (address) => ownerLabels(address).some((label) => MAIL_HOSTS.has(label));

/** Mends the end of a domain: "acme. c0m", "acme,com", "acme .co.in", "acme com". */
export function mendEndings(text) {
  return text
    .replace(/([.,] ?)(?:c0m|corn|c0rn|con|cam)(?![a-z0-9.])/gi, '$1com')
    .replace(/\.c0\./gi, '.co.')
    .replace(/\.0rg/gi, '.org')
    .replace(/\.p[I1]\b/g, '.pl')
    .replace(
      /([a-z0-9])(?: ?[.,:;] ?| )(com|org|net|edu|gov|co(?= ?[.,] ?[a-z]{2}\b))\b/gi,
      '$1.$2',
    )
    .replace(
      /(\.(?:co|com|org|net|edu|gov|ac))(?: ?[.,] ?| )(in|uk|pl|au|jp|za|nz|br|tr|sg|cn)\b(?![.@])/gi,
      '$1.$2',
    );
}

/**
 * Reads the domain at the start of `text`, bridging the spaces that recognition leaves beside dots
 * and stopping where a neighbour was glued on. Gives the domain and how much of the text it took.
 */
export function readDomain(text) {
  const closed = /^[a-z0-9-]+(?:\.[a-z0-9-]+)*/i.exec(text)?.[0] ?? '';
  const glued =
    /^(.+?\.(?:com|org|net|edu|info|biz|example|[a-z]{2}))[.-]?(?:www|http|(?:web(?:site)?|e-?mail|tel|phone|mobile|fax)(?![a-z.-]))/i.exec(
      closed,
    );
  if (glued) return { domain: glued[1], length: glued[1].length };

  const labels = closed.toLowerCase().split('.');
  if (labels.length === 1 || !isEnding(labels[labels.length - 1])) {
    const spaced =
      /^(?:[a-z0-9-]+(?: ?[.,] ?| )){1,3}?(?:com|org|net|edu|[a-z]{2,4})\b(?:\.[a-z]{2,3}\b)*(?![@:-])/i.exec(
        text,
      )?.[0];
    const domain = spaced?.replace(/ ?[.,] ?| (?=[a-z]{2,3}$)/gi, '.').replace(/ /g, '');
    if (
      domain &&
      spaced.length > closed.length &&
      isEnding(domain.toLowerCase().split('.').pop())
    ) {
      return { domain, length: spaced.length };
    }
  }
  const withDot = labels.length === 1 ? closed.replace(/(.{3})(com|org|net)$/i, '$1.$2') : closed;
  return { domain: withDot.replace(/(\.(?:com|org|net))[\d-]+$/i, '$1'), length: closed.length };
}
