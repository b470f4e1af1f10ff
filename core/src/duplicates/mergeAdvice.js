import { attempt } from '../refusal.js';
import { linksInstead, planMerge, wouldSwallowOpportunity } from './mergePlan.js';
import { namesDiffer } from './names.js';

const SHARED_BY_MANY = { phone: 'switchboard', email: 'shared_mailbox' };

/**
 * What the Duplicate sheet says before `other` is merged into `kept`: the plan, `cautions` as
 * `{code, id?}`, a `refusal` when the actor may not merge, and whether Merge is `recommended`.
 */
export function adviseMerge(kept, other, { reason, actor, country, take }) {
  const { value: plan, refusal } = attempt(() => planMerge(kept, other, { actor, country, take }));
  const linksOnly = linksInstead(kept, other);
  const cautions = [];

  if (namesDiffer(kept, other)) cautions.push({ code: SHARED_BY_MANY[reason] ?? 'names_differ' });
  if (wouldSwallowOpportunity(kept, other) || wouldSwallowOpportunity(other, kept)) {
    cautions.push({ code: 'closed_lead' });
  }
  if (kept.status === 'won' && other.status === 'won') cautions.push({ code: 'two_wins' });
  if (kept.kind !== other.kind && !linksOnly) {
    cautions.push({ code: kept.kind === 'contact' ? 'leaves_pipeline' : 'stays_lead' });
  }
  const recommended = !refusal && cautions.length === 0;

  if (plan && !linksOnly) {
    const { record, displaced } = plan;
    if (displaced.event_id) cautions.push({ code: 'leaves_event', id: displaced.event_id });
    const keepSight = [actor.id, record.owner_id, record.assignee_id];
    for (const id of new Set([other.owner_id, other.assignee_id])) {
      if (id && !keepSight.includes(id)) cautions.push({ code: 'leaves_colleague', id });
    }
  }
  return { plan, refusal, linksOnly, cautions, recommended };
}
