import { isEmail } from '../schemas/email.js';

const SURE = 0.9;

/** Why the user should check a field, if there is a reason. */
export function doubtAbout({ text, lines }, field) {
  if (field === 'email' && !isEmail(text)) return 'This is not a whole address.';
  return lines.some(({ source }) => source.confidence < SURE) && 'This was hard to read.';
}
