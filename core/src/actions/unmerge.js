import { planMerge } from '../duplicates/mergePlan.js';
import { madeWhole, stepBetween, withoutStep } from '../duplicates/mergeSteps.js';
import { LIMITS } from '../limits.js';
import { brokenRule, noAccess } from '../refusal.js';
import { standingEventId } from './leadRules.js';
import { isUndoable, mergeRecordOf, mergesInto, withDetail } from './mergeRecords.js';
import { readId, withSeenRecords } from './payload.js';
import { changesIdentity, revise } from './revise.js';
import { strandedEntries } from './stranded.js';
import { pipelineEntries, replacedEntries, timelineEntry } from './timeline.js';

const picturesOn = ({ detail }) => detail?.card_image_path ?? detail?.values?.card_image_path ?? [];

const toldApart = (other, kept) => withSeenRecords(other, { distinct_from: [kept.id] });

/**
 * `kept` as if `undone` had never been merged into it. Later merges are taken back first and then
 * made again, since they may have built on it. Gives the `record` and their revised `entries`.
 */
function withoutMerge(rows, kept, undone, { actor, organisation: { country } }) {
  const later = mergesInto(rows, kept.id).filter(({ detail }) => detail.turn > undone.detail.turn);
  const steps = [undone, ...later].flatMap(({ detail }) => detail.steps);
  let record = madeWhole(kept, steps.reduceRight(withoutStep, kept), country);
  const reverted = Object.keys(stepBetween(kept, record));
  const entries = [];
  for (const merge of later) {
    const { other, take, entry_id } = merge.detail;
    // It was allowed when it was made.
    const plan = planMerge(record, other, {
      actor: { ...actor, role: 'organiser' },
      country,
      take,
    });
    const values = Object.fromEntries(reverted.map((name) => [name, plan.record[name]]));
    const remade = madeWhole(plan.record, { ...record, ...values }, country);
    const shown = rows.timeline_entries.get(entry_id);
    entries.push(withDetail(merge, { steps: [stepBetween(record, remade)] }));
    if (shown) {
      entries.push(withDetail(shown, { values: { ...plan.displaced, ...shown.detail.values } }));
    }
    record = remade;
  }
  return { record, entries };
}

/** Of what hangs on `kept`, the rows that came with `other`, and the paths of its pictures. */
function belongings(rows, kept, other, { history_ids, entry_id }) {
  const isIts = ({ id }) => history_ids.includes(id);
  const entries = rows.entriesOf(kept.id).filter(({ id }) => id !== entry_id);
  const paths = [other.card_image_path ?? [], ...entries.filter(isIts).map(picturesOn)].flat();
  // A newer card of the kept record may have pushed the other's onto the timeline.
  const showsItsCard = ({ type, detail }) =>
    type === 'image' && paths.includes(detail.card_image_path);
  const handedBack = (records) => records.map((record) => ({ ...record, person_id: other.id }));
  return {
    paths,
    follow_ups: handedBack(rows.followUpsOf(kept.id).filter(isIts)),
    entries: handedBack(entries.filter((entry) => isIts(entry) || showsItsCard(entry))),
  };
}

function withLiveReferences(rows, kept, record, merge) {
  const isWorkedSince = ({ id, created_at, deleted_at }) =>
    !deleted_at && created_at >= merge.created_at && !merge.detail.history_ids.includes(id);
  const wasContacted =
    record.status === 'new' &&
    kept.status !== 'new' &&
    rows.followUpsOf(kept.id).some(isWorkedSince);
  return {
    ...record,
    status: wasContacted ? 'contacted' : record.status,
    event_id: standingEventId(rows, record.event_id),
  };
}

/** The kept record's own values that gave way to the other's, and that an edit since keeps out. */
const stillDisplaced = (shown, { detail: { take, other } }, record) =>
  Object.fromEntries(
    Object.entries(shown.detail.values).filter(
      ([name, value]) => take.includes(name) && value !== record[name] && value !== other[name],
    ),
  );

function undo(rows, kept, other, merge, context) {
  const { entry_id, lead_ids, was_flagged } = merge.detail;
  const { record, entries: remade } = withoutMerge(rows, kept, merge, context);
  const separate = revise(kept, withLiveReferences(rows, kept, record, merge), context);
  const back = { merged_into: null, deleted_at: null, distinct_from: toldApart(other, kept) };
  const leads = lead_ids
    .flatMap((id) => rows.people.get(id) ?? [])
    .filter(({ contact_id }) => contact_id === (kept.kind === 'contact' ? kept.id : null))
    .map((lead) => revise(lead, { contact_id: other.id }, context));

  const { paths, follow_ups, entries } = belongings(rows, kept, other, merge.detail);
  const shown = rows.timeline_entries.get(entry_id);
  const { name, kind } = shown?.detail ?? {};
  const displaced = shown && stillDisplaced(shown, merge, separate);
  return {
    people: [separate, revise(other, back, context), ...leads],
    follow_ups,
    timeline_entries: [
      ...entries,
      ...remade,
      ...(shown ? [withDetail(shown, { values: displaced })] : []),
      // Phones are never told to drop this entry, so it becomes the one that tells of the undo.
      { ...timelineEntry(kept, 'unmerge', { name, kind }, context), id: merge.id },
      ...pipelineEntries(kept, separate, context),
      ...strandedEntries(kept, [separate, other], context),
      // A late edit may have overwritten what the merge displaced from the other record.
      ...replacedEntries(
        { ...other, ...shown?.detail.values },
        other,
        { ...separate, ...displaced },
        context,
      ),
    ],
    handBack: {
      from: kept.id,
      to: other.id,
      paths,
      ids: [...follow_ups, ...entries].map(({ id }) => id),
    },
    duplicateChecks:
      was_flagged || changesIdentity(kept, separate) ? [kept.id, other.id] : [other.id],
  };
}

/** Undoes the merge of `other_id` into `id`. What was done to the kept record since stays on it. */
export function unmerge(rows, payload, context) {
  const kept = rows.liveTargetOf(readId(payload));
  const otherId = readId(payload, 'other_id');
  const merge = mergeRecordOf(rows, otherId);
  // A phone no longer has the merged record, only its copy.
  const other = rows.people.get(otherId) ?? merge?.detail.other;
  if (!other || (rows.people.has(otherId) && !rows.canSee(otherId))) throw noAccess(otherId);
  if (otherId === kept.id) throw brokenRule('unmerge', 'This is the record that was kept.');

  // Another phone undid it first, or the server never made it.
  if (!merge && !other.merged_into) {
    const apart = revise(other, { distinct_from: toldApart(other, kept) }, context);
    return { people: [apart] };
  }
  if (!merge || !isUndoable(merge, context.now)) {
    throw brokenRule('unmerge', `A merge can be undone only for ${LIMITS.purgeDays} days.`);
  }
  if (merge.detail.kept_id !== kept.id) {
    throw brokenRule('unmerge', 'The kept record was merged again. Undo that merge first.');
  }
  return undo(rows, kept, other, merge, context);
}
