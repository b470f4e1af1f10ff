// Between a record and what the Record Form's fields hold.
import {
  allowedMoves,
  canManage,
  dealCurrency,
  fieldsWith,
  IDENTITY_FIELDS,
  isClosed,
  pick,
  readPerson,
  sameValue,
} from '@lead-capture/core';
import { withLine } from '@lead-capture/device';
import { amountText, readAmount } from '../../utils/amounts';

export const TEXT_FIELDS = [...IDENTITY_FIELDS, 'notes'];
export const LIST_FIELDS = ['other_phones', 'other_emails', 'tags'];
const LEAD_FIELDS = fieldsWith('people', 'leadOnly');

export const changedNames = (values, from) =>
  Object.keys(from).filter((name) => !sameValue(values[name], from[name]));

/** A contact's form holds a lead's fields too, unseen, so that switching the kind loses nothing. */
export function formValuesOf(record, organisation) {
  const texts = Object.fromEntries(TEXT_FIELDS.map((name) => [name, record[name] ?? '']));
  return {
    ...texts,
    ...Object.fromEntries(LIST_FIELDS.map((name) => [name, record[name] ?? []])),
    event_id: record.event_id ?? null,
    interest: record.interest ?? null,
    next_follow_up: record.next_follow_up ?? null,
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

function leadValues(typed, context) {
  // A closed lead's form does not show the next step, so it cannot have changed it.
  const { next_follow_up = null } = isClosed(typed) ? (context.before ?? {}) : typed;
  return { ...typed, ...dealOf(typed, context), next_follow_up };
}

const contactValues = (typed) =>
  pick(
    typed,
    Object.keys(typed).filter((name) => !LEAD_FIELDS.includes(name)),
  );

export const codeLine = (code) => `Badge code: ${code}`;

/** The values to save, or a refusal by field. `context` is `{before, events, organisation}`. */
export function readForm({ kind, review, ...typed }, context) {
  const { before, organisation } = context;
  const values = kind === 'lead' ? leadValues(typed, context) : contactValues(typed);
  const notes = review.codes.map(codeLine).reduce(withLine, values.notes);
  return readPerson(
    { ...values, notes },
    { current: before ?? { kind }, country: organisation.country, names: Object.keys(values) },
  );
}

/** What the form of `draft` starts with. */
export const formOf = ({ values, kind, review }) => ({ ...values, kind, review });
