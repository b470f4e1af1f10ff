import { isClosed, isOpen, OPEN_STATUSES } from '../leads/status.js';
import { LIMITS } from '../limits.js';
import { pick } from '../objects.js';
import { brokenRule } from '../refusal.js';
import { uniqueIgnoringCase } from '../schemas/fields.js';
import { IDENTITY_FIELDS, withNorms } from '../schemas/person.js';
import { isEastAsian } from '../schemas/text.js';
import { canManage } from '../team/roles.js';
import { joinFurther, joinNotes, joinTags, WAYS_TO_REACH } from './mergedValues.js';

const SHARED_FIELDS = [...IDENTITY_FIELDS, 'card_image_path'];
const LEAD_FIELDS = ['interest', 'event_id', 'assignee_id'];

/** The fields for which a user may take the newer record's value. */
export const TAKEABLE_FIELDS = [...IDENTITY_FIELDS, 'interest', 'event_id'];

const isEmpty = (value) => value == null || value.length === 0;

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

/** Whether `kept` already holds `other`'s value, in whatever spelling or field. */
function holds(kept, other, name, country) {
  if (isEmpty(kept[name])) return name === 'last_name' && holdsInFirstName(kept, other.last_name);
  return kept[name] === other[name] || WAYS_TO_REACH[name]?.holds(kept[name], other[name], country);
}

const holdsInFirstName = ({ first_name }, name) =>
  isEastAsian(first_name) ? first_name.startsWith(name) : first_name.split(' ').includes(name);

/** Each single value goes on the record or is displaced. Gives the names of those in `conflicts`. */
function chooseValues(kept, other, { take, country }) {
  const bothLeads = kept.kind === 'lead' && other.kind === 'lead';
  const [values, displaced, conflicts] = [{}, {}, []];
  for (const name of [...SHARED_FIELDS, ...LEAD_FIELDS]) {
    if (isEmpty(other[name]) || holds({ ...kept, ...values }, other, name, country)) continue;
    const fits = bothLeads || SHARED_FIELDS.includes(name);
    const isChoice = fits && !isEmpty(kept[name]) && TAKEABLE_FIELDS.includes(name);
    const isTaken = isChoice ? take.includes(name) : fits && isEmpty(kept[name]);
    if (isChoice) conflicts.push(name);
    if (isTaken) values[name] = other[name];
    if (!(name in WAYS_TO_REACH)) displaced[name] = isTaken ? kept[name] : other[name];
  }
  return { values, displaced, conflicts };
}

/**
 * What merging `other` into `kept` gives: the `record`; the `displaced` values, which go to the
 * timeline so that nothing typed is lost; and the `conflicts`, for which `take` picks the other's.
 */
export function planMerge(kept, other, { actor, country, take = [] }) {
  const bothLeads = kept.kind === 'lead' && other.kind === 'lead';
  const { values, displaced, conflicts } = chooseValues(kept, other, { take, country });
  const record = {
    ...withNorms(kept, values, country),
    ...(bothLeads && mergedPipeline(kept, other, actor)),
    distinct_from: uniqueIgnoringCase([...kept.distinct_from, ...other.distinct_from])
      .filter((id) => id !== kept.id && id !== other.id)
      .slice(-LIMITS.distinctFrom),
  };

  const joined = {
    notes: joinNotes(kept.notes, other.notes),
    tags: joinTags(kept.tags, other.tags),
    other_emails: joinFurther('email', record.email, [kept, other], country),
    other_phones: joinFurther('phone', record.phone, [kept, other], country),
  };
  for (const [name, { value, left }] of Object.entries(joined)) {
    record[name] = value;
    displaced[name] = left;
  }

  const isDealKept = (lead) =>
    lead.deal_value_cents === record.deal_value_cents &&
    lead.deal_currency === record.deal_currency;
  const lostDeal = [other, kept].find((lead) => lead.deal_value_cents != null && !isDealKept(lead));
  displaced.deal_value_cents = lostDeal?.deal_value_cents;
  displaced.deal_currency = lostDeal?.deal_currency;
  if (!bothLeads) displaced.next_follow_up = other.next_follow_up;

  if (record.assignee_id) record.former_assignee_id = null;
  if (record.contact_id === other.id) record.contact_id = null;
  if (kept.kind === 'contact') record.converted_from ??= other.converted_from;
  const typed = Object.entries(displaced).filter(([, value]) => !isEmpty(value));
  return { record, displaced: Object.fromEntries(typed), conflicts };
}

/** A won lead counts in reports, so it is linked to a contact instead of vanishing into it. */
export const linksInstead = (kept, other) => kept.kind === 'contact' && other.status === 'won';

export const wouldSwallowOpportunity = (kept, other) => isClosed(kept) && isOpen(other);

/** The values that a returning customer's new `card` changes on their contact. Its name stays. */
export function cardUpdates(contact, card, country) {
  const take = IDENTITY_FIELDS.filter((name) => !name.endsWith('_name'));
  const { record } = planMerge(contact, card, { country, take });
  const names = [...IDENTITY_FIELDS, 'other_emails', 'other_phones'];
  const changed = names.filter((name) => String(record[name]) !== String(contact[name]));
  return pick(record, changed);
}
