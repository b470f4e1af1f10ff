// Editing a refused outbox item in the form that made it.
import { sameValue, subjectsOf } from '@lead-capture/core';
import { getTeam } from '../store/meta.js';
import { liveRecord } from '../store/syncedRows.js';
import { timeOn } from './followUpActions.js';
import { editableValues, updatePayload } from './payloads.js';

/** `{values, before}` for the form, where `before` is the record as the user sees it; or null. */
export async function formOf(tx, item) {
  if (item.state !== 'refused' || !['insert', 'update'].includes(item.op)) return null;
  if (item.op === 'insert' && item.table !== 'follow_ups')
    return { before: null, values: item.payload };
  const table = item.table === 'events' ? 'events' : 'people';
  const before = await liveRecord(tx, table, subjectsOf(item)[0]);
  if (!before) return null;
  return {
    before,
    values: item.op === 'insert' ? item.payload : { ...before, ...item.payload.changes },
  };
}

// The form shows the item's own values, so for those fields its user has seen nothing newer.
function correctedUpdate({ table, payload }, form, values, organisation) {
  const further = updatePayload(table, form.values, values, organisation);
  const isTakenBack = (name) =>
    further && name in further.changes && sameValue(further.changes[name], form.before[name]);
  const changes = Object.entries({ ...payload.changes, ...further?.changes }).filter(
    ([name]) => !isTakenBack(name),
  );
  return {
    ...payload,
    changes: Object.fromEntries(changes),
    base: { ...further?.base, ...payload.base },
  };
}

/** The payload of `item` with the `values` that its `form` now holds. */
export async function correctedPayload(tx, item, { form, values, now }) {
  if (item.table === 'follow_ups') {
    const { type, outcome, done_on, next_date } = values;
    const done_at = done_on === item.payload.done_on ? item.payload.done_at : timeOn(done_on, now);
    return { ...item.payload, type, outcome, done_on, done_at, next_date };
  }
  if (item.op === 'insert') return { ...item.payload, ...editableValues(item.table, values) };
  return correctedUpdate(item, form, values, (await getTeam(tx)).organisation);
}
