import { brokenRule } from '../refusal.js';
import { readId } from './payload.js';
import { revise } from './revise.js';

export function remove(rows, payload, context) {
  const id = readId(payload);
  const person = rows.targetOf(id);
  // Deleting one of two duplicates must not take the record that it was merged into meanwhile.
  if (person.id !== id || person.deleted_at) return {};
  // Its leads may be converted again. They keep their link, since Undo may bring the contact back.
  const leads = rows.leadsLinkedTo(id).map((lead) => revise(lead, { converted_at: null }, context));
  return { people: [revise(person, { deleted_at: context.now }, context), ...leads] };
}

export function restore(rows, payload, context) {
  const id = readId(payload);
  const person = rows.targetOf(id);
  if (person.id !== id || !person.deleted_at) return {};
  if (person.merged_into) throw brokenRule('merged', 'A merged record cannot be restored.');
  return { people: [revise(person, { deleted_at: null }, context)], duplicateChecks: [id] };
}
