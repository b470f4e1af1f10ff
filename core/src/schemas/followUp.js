import { LIMITS } from '../limits.js';
import * as field from './fields.js';

export const FOLLOW_UP_TYPES = ['call', 'email', 'meeting', 'message', 'note'];

const followUpFields = {
  type: field.required(field.oneOf('The type', FOLLOW_UP_TYPES), 'Choose a type.'),
  outcome: field.required(field.paragraphs('The outcome', LIMITS.outcome), 'Say what came of it.'),
  done_at: field.instant('The time done'),
  // The author's calendar day, which the instant alone cannot tell.
  done_on: field.day('The date done'),
  next_date: field.day('The next follow-up'),
};

export const readFollowUp = (input) => field.readFields(followUpFields, input);
