import { brokenRule } from '../refusal.js';
import { readId } from './payload.js';
import { revise } from './revise.js';
import { isSuperseded, timed } from './times.js';

// Timed even when it changes nothing, so that an older deletion or Undo cannot come after it.
const withDeletion = (person, deleted_at, context) =>
  revise(person, { deleted_at, ...timed(person, ['deleted_at'], context) }, context);

export function remove(rows, payload, context) {
  const id = readId(payload);
  const person = rows.targetOf(id);
  // Deleting one of two duplicates must not take the record that it was merged into meanwhile.
  if (person.merged_into || person.id !== id || isSuperseded(person, 'deleted_at', context))
    return {};
  // Its leads may be converted again. They keep their link, since Undo may bring the contact back.
  const leads = rows.leadsLinkedTo(id).map((lead) => revise(lead, { converted_at: null }, context));
  return { people: [withDeletion(person, person.deleted_at ?? context.now, context), ...leads] };
}

export function restore(rows, payload, context) {
  const id = readId(payload);
  const person = rows.targetOf(id);
  if (person.id !== id || isSuperseded(person, 'deleted_at', context)) return {};
  if (person.merged_into) throw brokenRule('merged', 'A merged record cannot be restored.');
  const wasConverted = (lead) => lead.id === person.converted_from || lead.status === 'won';
  const leads = rows
    .leadsLinkedTo(id)
    .filter((lead) => person.deleted_at && wasConverted(lead))
    .map((lead) => revise(lead, { converted_at: lead.converted_at ?? context.now }, context));
  return {
    people: [withDeletion(person, null, context), ...leads],
    duplicateChecks: person.deleted_at ? [id] : [],
  };
}
