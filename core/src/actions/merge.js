import { byCapture, linksInstead, planMerge, TAKEABLE_FIELDS } from '../duplicates/mergePlan.js';
import { brokenRule } from '../refusal.js';
import * as field from '../schemas/fields.js';
import { fullName } from '../schemas/text.js';
import { newMergeRecord } from './mergeRecords.js';
import { readId } from './payload.js';
import { changesIdentity, revise } from './revise.js';
import { pipelineEntries, timelineEntry } from './timeline.js';

/** Reads the fields for which the user took the newer record's value. */
export const takenFields = field.setOf(
  'take',
  TAKEABLE_FIELDS.length,
  field.oneOf('A field to take', TAKEABLE_FIELDS),
);

function relinkedLeads(rows, kept, other, context) {
  if (other.kind !== 'contact') return [];
  return rows
    .leadsLinkedTo(other.id)
    .filter((lead) => lead.id !== kept.id)
    .map((lead) => revise(lead, { contact_id: kept.kind === 'contact' ? kept.id : null }, context));
}

export function mergeInto(rows, [kept, other], take, context) {
  if (linksInstead(kept, other))
    return { people: [revise(other, { contact_id: kept.id }, context)] };

  const { actor, organisation } = context;
  const { record, displaced } = planMerge(kept, other, {
    actor,
    country: organisation.country,
    take,
  });
  const merged = revise(kept, { ...record, possible_duplicate: false }, context);
  const tombstone = revise(other, { merged_into: kept.id, deleted_at: context.now }, context);
  const detail = { name: fullName(other), kind: other.kind, values: displaced };
  const entry = timelineEntry(merged, 'merge', detail, context);
  const leads = relinkedLeads(rows, kept, other, context);
  const needsCheck =
    kept.possible_duplicate || other.possible_duplicate || changesIdentity(kept, merged);
  return {
    people: [merged, tombstone, ...leads],
    timeline_entries: [
      entry,
      newMergeRecord(rows, { kept, merged, other, take, entry, leads }, context),
      ...pipelineEntries(kept, merged, context),
    ],
    move: { from: other.id, to: kept.id },
    duplicateChecks: needsCheck ? [kept.id] : [],
  };
}

export function merge(rows, payload, context) {
  const ids = [readId(payload), readId(payload, 'other_id')];
  if (ids[0] === ids[1]) throw brokenRule('merge', 'A record cannot be merged with itself.');
  const [first, second] = ids.map((id) => rows.liveTargetOf(id));
  const { take } = field.readFields({ take: takenFields }, payload);
  if (first.id === second.id) return {};
  return mergeInto(rows, byCapture(first, second), take, context);
}
