import { readersOf } from '../tables/index.js';
import * as field from './fields.js';

const followUpFields = readersOf('follow_ups');

export const readFollowUp = (input) => field.readFields(followUpFields, input);
