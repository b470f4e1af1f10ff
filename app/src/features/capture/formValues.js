// Between a record and what the Record Form's fields hold.
import {
  allowedMoves,
  canManage,
  dealCurrency,
  IDENTITY_FIELDS,
  readPerson,
  sameValue,
} from '@lead-capture/core';
import { amountText, readAmount } from '../../utils/amounts';

export const TEXT_FIELDS = [...IDENTITY_FIELDS, 'notes'];

export const pick = (source, names) =>
  Object.fromEntries(names.map((name) => [name, source[name]]));

export const changedNames = (values, from) =>
  Object.keys(from).filter((name) => !sameValue(values[name], from[name]));

export function formValuesOf(record, organisation) {
  const texts = Object.fromEntries(TEXT_FIELDS.map((name) => [name, record[name] ?? '']));
  const shared = { ...texts, tags: record.tags ?? [] };
  if (record.kind === 'contact') return shared;
  return {
    ...shared,
    event_id: record.event_id ?? null,
    interest: record.interest ?? null,
    assignee_id: record.assignee_id ?? null,
    status: record.status ?? 'new',
    deal_value_cents: amountText(record.deal_value_cents, dealCurrency(record, null, organisation)),
  };
}

/** The status that the lead has, then those that `me` may move it to. `before` is null when new. */
export function statusChoices(before, me) {
  const status = before?.status ?? 'new';
  return [status, ...allowedMoves({ status }, me)];
}

/** Drops choices that `me` made earlier and can no longer make, nor see in the form. */
export function withAllowedChoices(values, before, me) {
  if (!values.status) return values;
  const statuses = statusChoices(before, me);
  return {
    ...values,
    status: statuses.includes(values.status) ? values.status : statuses[0],
    assignee_id: canManage(me) ? values.assignee_id : (before?.assignee_id ?? null),
  };
}

export const currencyFor = (eventId, { before, events, organisation }) =>
  dealCurrency(
    before ?? {},
    events.find(({ id }) => id === eventId),
    organisation,
  );

function dealOf(typed, context) {
  if (typed.status !== 'won') {
    const { deal_value_cents = null, deal_currency = null } = context.before ?? {};
    return { deal_value_cents, deal_currency };
  }
  const deal_currency = currencyFor(typed.event_id, context);
  const deal_value_cents = readAmount(typed.deal_value_cents, deal_currency, 'deal_value_cents');
  return { deal_value_cents, deal_currency };
}

/** The values to save, or a refusal by field. `context` is `{kind, before, events, organisation}`. */
export function readForm({ review, ...typed }, context) {
  const { kind, before, organisation } = context;
  const values = kind === 'lead' ? { ...typed, ...dealOf(typed, context) } : typed;
  return readPerson(values, {
    current: before ?? { kind },
    country: organisation.country,
    names: Object.keys(values),
  });
}
