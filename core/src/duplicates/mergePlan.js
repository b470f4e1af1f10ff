import { isClosed, isOpen, OPEN_STATUSES } from '../leads/status.js';
import { LIMITS } from '../limits.js';
import { brokenRule } from '../refusal.js';
import { uniqueIgnoringCase } from '../schemas/fields.js';
import { IDENTITY_FIELDS } from '../schemas/person.js';
import { extensionOf } from '../schemas/phone.js';
import { canManage } from '../team/roles.js';

const SHARED_FIELDS = [...IDENTITY_FIELDS, 'notes', 'card_image_path'];
const LEAD_CHOICES = ['event_id', 'interest', 'assignee_id'];
const NORMALISED = { email: 'email_norm', phone: 'phone_norm' };

const isEmpty = (value) => value == null || value === '';

/** Whether `kept` already holds `other`'s value, in whatever spelling. */
function holds(kept, other, name) {
  const compared = NORMALISED[name] ?? name;
  if (kept[compared] !== other[compared]) return false;
  return name !== 'phone' || ['', extensionOf(kept.phone)].includes(extensionOf(other.phone));
}

/** `[older, newer]`, by the time of capture. */
export const byCapture = (a, b) => (a.created_at + a.id <= b.created_at + b.id ? [a, b] : [b, a]);

function mergedStatus(kept, other, actor) {
  const statuses = [kept.status, other.status];
  if (statuses.includes('won')) return 'won';
  if (!isOpen(kept) && !isOpen(other)) return 'lost';
  if (statuses.includes('lost')) {
    if (!canManage(actor)) {
      throw brokenRule('reopen', 'This merge would reopen a lost lead, which needs a manager.');
    }
    statuses.push('contacted');
  }
  return OPEN_STATUSES.filter((status) => statuses.includes(status)).pop();
}

function mergedPipeline(kept, other, actor) {
  const valued = [kept, other].filter((lead) => lead.deal_value_cents != null);
  const deal = valued.find((lead) => lead.status === 'won') ?? valued[0] ?? kept;
  const [earlierDate = null] = [kept.next_follow_up, other.next_follow_up].filter(Boolean).sort();
  return {
    status: mergedStatus(kept, other, actor),
    deal_value_cents: deal.deal_value_cents,
    deal_currency: deal.deal_currency,
    next_follow_up: earlierDate,
    contact_id: kept.contact_id ?? other.contact_id,
    converted_at: kept.converted_at ?? other.converted_at,
  };
}

/**
 * What merging `other` into `kept` gives: the `record`, and the `displaced` values, which go to
 * the timeline so that nothing typed is lost.
 */
export function planMerge(kept, other, actor) {
  const bothLeads = kept.kind === 'lead' && other.kind === 'lead';
  const record = {
    ...kept,
    ...(bothLeads && mergedPipeline(kept, other, actor)),
    tags: uniqueIgnoringCase([...kept.tags, ...other.tags]),
    distinct_from: uniqueIgnoringCase([...kept.distinct_from, ...other.distinct_from])
      .filter((id) => id !== kept.id && id !== other.id)
      .slice(-LIMITS.distinctFrom),
  };
  const displaced = {};

  for (const name of [...SHARED_FIELDS, ...LEAD_CHOICES]) {
    if (isEmpty(other[name]) || holds(kept, other, name)) continue;
    if (isEmpty(kept[name]) && (bothLeads || SHARED_FIELDS.includes(name))) {
      record[name] = other[name];
      if (NORMALISED[name]) record[NORMALISED[name]] = other[NORMALISED[name]];
    } else {
      displaced[name] = other[name];
    }
  }

  const isDealKept = (lead) =>
    lead.deal_value_cents === record.deal_value_cents &&
    lead.deal_currency === record.deal_currency;
  const lostDeal = [other, kept].find((lead) => lead.deal_value_cents != null && !isDealKept(lead));
  if (lostDeal) {
    displaced.deal_value_cents = lostDeal.deal_value_cents;
    displaced.deal_currency = lostDeal.deal_currency;
  }

  if (!bothLeads && other.next_follow_up) displaced.next_follow_up = other.next_follow_up;

  if (record.assignee_id) record.former_assignee_id = null;
  if (record.contact_id === other.id) record.contact_id = null;
  if (kept.kind === 'contact') record.converted_from ??= other.converted_from;
  return { record, displaced };
}

/** A won lead counts in reports, so it is linked to a contact instead of vanishing into it. */
export const linksInstead = (kept, other) => kept.kind === 'contact' && other.status === 'won';

export const wouldSwallowOpportunity = (kept, other) => isClosed(kept) && isOpen(other);
