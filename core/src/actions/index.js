// An action is pure: `(rows, payload, {actor, organisation, now, newId})` gives changes or throws a
// refusal. The phone runs it at once; the server runs it again and has the last word.
import { brokenRule } from '../refusal.js';
import { isId, isObject } from '../schemas/fields.js';
import { capture } from './capture.js';
import { convert } from './convert.js';
import { correctFollowUp, deleteFollowUp } from './correctFollowUp.js';
import { dismissDuplicate, edit } from './edit.js';
import { createEvent, deleteEvent, editEvent } from './events.js';
import { logFollowUp } from './followUp.js';
import { withHandovers } from './handover.js';
import { merge } from './merge.js';
import { alsoForMerged } from './lateWork.js';
import { refile } from './refile.js';
import { remove, restore } from './remove.js';
import { timesOf } from './times.js';
import { unmerge } from './unmerge.js';

const ACTIONS = new Map([
  ['people.insert', capture],
  ['people.update', alsoForMerged(edit, 'id')],
  ['people.delete', remove],
  ['people.restore', restore],
  ['people.merge', merge],
  ['people.unmerge', unmerge],
  ['people.convert', convert],
  ['people.refile', refile],
  ['people.dismiss_duplicate', dismissDuplicate],
  ['follow_ups.insert', alsoForMerged(logFollowUp, 'person_id')],
  ['follow_ups.correct', correctFollowUp],
  ['follow_ups.delete', deleteFollowUp],
  ['events.insert', createEvent],
  ['events.update', editEvent],
  ['events.delete', deleteEvent],
]);

const OTHER_RECORD_FIELDS = [
  'other_id',
  'contact_id',
  'converted_from',
  'link_to',
  'merge_into_id',
];

const actionOf = ({ table, op }) =>
  typeof table === 'string' && typeof op === 'string' ? ACTIONS.get(`${table}.${op}`) : undefined;

/** What the item would change in `rows`. */
export function runItem(rows, item, context) {
  const action = actionOf(item);
  if (!action)
    throw brokenRule('unknown_item', 'The server does not know this table or operation.');
  if (!isObject(item.payload)) throw brokenRule('invalid', 'The payload must be an object.');
  const changes = action(rows, item.payload, { ...context, ...timesOf(item, context) });
  return withHandovers(rows, changes, context);
}

/** The ids of the people or the event that an item works on, its main subject first. */
export function subjectsOf({ table, payload }) {
  if (!isObject(payload)) return [];
  const named =
    table === 'follow_ups'
      ? [payload.person_id]
      : [payload.id, ...OTHER_RECORD_FIELDS.map((name) => payload[name])];
  return named.filter(isId).map((id) => id.toLowerCase());
}
