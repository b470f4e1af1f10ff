// How a merge joins what two records hold for one field. Each gives the `value`, and what is `left`.
import { LIMITS } from '../limits.js';
import { uniqueIgnoringCase } from '../schemas/fields.js';
import { extensionOf, lineOf, normalisePhone } from '../schemas/phone.js';
import { mailboxOf } from './profile.js';

const upTo = (limit, values) => ({ value: values.slice(0, limit), left: values.slice(limit) });

export const joinTags = (tags, more) => upTo(LIMITS.tags, uniqueIgnoringCase([...tags, ...more]));

export function joinNotes(notes, more) {
  if (notes.includes(more)) return { value: notes };
  const value = more.includes(notes) ? more : `${notes}\n\n${more}`;
  return value.length <= LIMITS.notes ? { value } : { value: notes, left: more };
}

function holdsNumber(held, typed, country) {
  const lineFor = (text) => lineOf(normalisePhone(text, country) ?? text);
  return lineFor(held) === lineFor(typed) && ['', extensionOf(held)].includes(extensionOf(typed));
}

/** By field: where its further values go, and whether one value `holds` another in any spelling. */
export const WAYS_TO_REACH = {
  email: {
    further: 'other_emails',
    limit: LIMITS.otherEmails,
    holds: (held, typed) => mailboxOf(held) === mailboxOf(typed),
  },
  phone: { further: 'other_phones', limit: LIMITS.otherPhones, holds: holdsNumber },
};

/** Every number or address of the two records besides `main`, each once. */
export function joinFurther(name, main, [kept, other], country) {
  const { further, limit, holds } = WAYS_TO_REACH[name];
  const all = [main];
  for (const typed of [...kept[further], kept[name], other[name], ...other[further]]) {
    if (typed && !all.some((held) => held && holds(held, typed, country))) all.push(typed);
  }
  return upTo(limit, all.slice(1));
}
