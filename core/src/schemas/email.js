import { cleanLine } from './text.js';

const ADDRESS =
  /^[^\s@,;:<>()[\]"\\]+@(?:[^\s@,;:<>()[\]"\\/?#&%.]+\.)+[^\s@,;:<>()[\]"\\/?#&%.]{2,}$/;

/** The bare address in what was typed or pasted, in its own case. */
export function extractEmail(text) {
  const line = cleanLine(text);
  const address = /<([^<>]*)>[\s.,;]*$/.exec(line)?.[1] ?? line;
  return address
    .trim()
    .replace(/^mailto:\s*([^?]*).*$/i, '$1')
    .replace(/ ?@ ?/, '@')
    .replace(/[.,;]$/, '');
}

export const normaliseEmail = (text) => extractEmail(text).toLowerCase() || null;

export const isEmail = (address) => ADDRESS.test(address);
