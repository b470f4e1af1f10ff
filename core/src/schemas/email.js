import { plainLine } from './text.js';

const DOMAIN_LABEL = '[^\\s!-,./:-@[-^`{-~\\u2010-\\u2027]';
const ADDRESS = new RegExp(
  `^[^\\s@,;:<>()[\\]"\\\\]+@(?:${DOMAIN_LABEL}+\\.)+${DOMAIN_LABEL}{2,}$`,
);
// A second pair of brackets, or an address before a separator, makes a list. None of it is picked.
const AFTER_A_NAME = /^[^<>[\]@]*(?:@[^<>[\]@,;]*)?[<[]([^<>[\]]*)[>\]][\s.,;]*$/;
const BEFORE_A_REMARK = /^(\S+) \([^()@]*\)$/;
const LABEL = /^[^\s@:]{1,10}(?: [^\s@:]{1,10})? ?: ?/;
const WRAPPED = /^["'(“„‘«](.*)["')”“’»]$/;
const MISPLACED_MARK = /^\.|\.\.|\.@|@(?:.*\.)?-|@.*-(?:\.|$)/;

function unescaped(address) {
  try {
    return decodeURIComponent(address);
  } catch {
    return address;
  }
}

/** The bare address in what was typed or pasted, in its own case. */
export function extractEmail(text) {
  const line = plainLine(text);
  return (AFTER_A_NAME.exec(line)?.[1] ?? line)
    .trim()
    .replace(/^mailto: ?([^?]*).*$/i, (_, address) => unescaped(address))
    .replace(LABEL, '')
    .replace(/ ?@ ?/, '@')
    .replace(/[.,;]$/, '')
    .replace(BEFORE_A_REMARK, '$1')
    .replace(WRAPPED, '$1')
    .replace(/’/g, "'");
}

export const normaliseEmail = (text) => extractEmail(text).toLowerCase() || null;

export const isEmail = (address) => ADDRESS.test(address);

/** A Turkish keyboard's capital İ has no ASCII lower case, so mail to it bounces. */
export const deliverableForm = (address) => address.replace(/İ/g, 'I').replace(/i\u0307/g, 'i');

/** A dot or a hyphen stands where no mail server takes it. */
export const wouldBounce = (address) => MISPLACED_MARK.test(address);
