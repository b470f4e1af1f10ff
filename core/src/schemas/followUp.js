import { readersOf } from '../tables/index.js';
import * as field from './fields.js';

const followUpFields = readersOf('follow_ups');

export const readFollowUp = (input, names) => field.readFields(followUpFields, input, { names });

/** The id of the follow-up that was logged, of which this may be a converted contact's copy. */
export const originOf = (followUp) => followUp.copied_from ?? followUp.id;
