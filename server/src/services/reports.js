import { TZDate } from '@date-fns/tz';
import {
  INTERESTS,
  invalidFields,
  isDay,
  isId,
  isOpen,
  localDay,
  STATUSES,
} from '@lead-capture/core';
import { findEvents } from '../db/queries/records.js';
import { countEventLeads, countPipeline } from '../db/queries/reports.js';
import { notFound, requireManager } from './access.js';

const sum = (groups, name) => groups.reduce((total, group) => total + group[name], 0);

const having = (groups, name, value) => groups.filter((group) => group[name] === value);

const countBy = (groups, name, values) =>
  Object.fromEntries(values.map((value) => [value, sum(having(groups, name, value), 'count')]));

const distinct = (groups, name) => [...new Set(groups.map((group) => group[name]))].sort();

/** `[{[name], count}]`, the most first. */
const rankBy = (groups, name) =>
  distinct(groups, name)
    .map((value) => ({ [name]: value, count: sum(having(groups, name, value), 'count') }))
    .sort((a, b) => b.count - a.count);

const wonGroups = (groups) => having(groups, 'status', 'won');

const wonByCurrency = (groups) =>
  distinct(wonGroups(groups), 'deal_currency').map((currency) => ({
    currency,
    cents: sum(having(wonGroups(groups), 'deal_currency', currency), 'cents'),
  }));

function readRange(query) {
  for (const name of ['today', 'from', 'to']) {
    if (query[name] && !isDay(String(query[name]))) {
      throw invalidFields({ [name]: `${name} must be a real day, written as 2027-03-31.` });
    }
  }
  const { today, from, to } = query;
  if (from && to && to < from)
    throw invalidFields({ to: 'The range cannot end before it starts.' });
  const zone = String(query.tz || 'UTC');
  const now = TZDate.tz(zone);
  if (Number.isNaN(now.getTime())) {
    throw invalidFields({ tz: 'tz must be a time zone, such as Europe/Berlin.' });
  }
  function midnight(day, daysLater) {
    const [year, month, date] = String(day).split('-').map(Number);
    return new Date(new TZDate(year, month - 1, date + daysLater, zone).getTime());
  }
  return {
    today: today ? String(today) : localDay(now),
    since: from ? midnight(from, 0) : null,
    until: to ? midnight(to, 1) : null,
  };
}

/** The leads captured in the range, as they stand now. */
export async function reportOnPipeline(session, query) {
  requireManager(session);
  const groups = await countPipeline(session, readRange(query));
  return {
    by_status: countBy(groups, 'status', STATUSES),
    by_assignee: rankBy(groups, 'assignee_id'),
    overdue: sum(groups.filter(isOpen), 'past_due'),
    possible_duplicates: sum(groups, 'flagged'),
    won: wonByCurrency(groups),
  };
}

export async function reportOnEvent(session, eventId) {
  requireManager(session);
  const [event] = await findEvents(session, [eventId].filter(isId));
  if (!event || event.deleted_at) throw notFound('event');

  const groups = await countEventLeads(session, event.id);
  const won = wonByCurrency(groups);
  const { cost_cents, currency } = event;
  const won_cents = won.find((total) => total.currency === currency)?.cents ?? 0;
  const leads = sum(groups, 'count');
  return {
    leads,
    by_captor: rankBy(groups, 'captor_id'),
    possible_duplicates: sum(groups, 'flagged'),
    interest: countBy(groups, 'interest', INTERESTS),
    won_count: sum(wonGroups(groups), 'count'),
    won_cents,
    won_elsewhere: won.filter((total) => total.currency !== currency),
    cost_cents,
    cost_per_lead_cents: leads === 0 ? null : Math.round(cost_cents / leads),
    currency,
    roi_percent:
      cost_cents === 0 ? null : Math.round((10_000 * (won_cents - cost_cents)) / cost_cents) / 100,
  };
}
