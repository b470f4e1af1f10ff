// An undone merge takes values off the kept record. Late work may have left the other without them.
import { isBlank } from '../objects.js';
import { fieldsWith, isList } from '../tables/index.js';
import { replacedEntries, timelineEntry } from './timeline.js';

const LISTS = fieldsWith('people', 'label').filter((name) => isList('people', name));

/** The entries for what `kept` held, and is now neither on `separate` nor on `other`. */
export function strandedEntries(kept, [separate, other], context) {
  const notes = kept.notes
    .split('\n\n')
    .filter((paragraph) => ![separate, other].some(({ notes }) => notes.includes(paragraph)))
    .join('\n\n');
  // A further number or address may now be a record's first.
  const held = new Set([separate, other].flatMap((record) => Object.values(record).flat()));
  const lists = LISTS.map((name) => [name, kept[name].filter((value) => !held.has(value))]).filter(
    ([, values]) => !isBlank(values),
  );
  const values = Object.fromEntries(lists);
  return [
    ...replacedEntries({ ...kept, notes }, separate, other, context),
    ...(lists.length > 0 ? [timelineEntry(kept, 'replaced', { values }, context)] : []),
  ];
}
