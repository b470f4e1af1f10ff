// What hangs on a person: follow-ups, which users write, and timeline entries, which the app does.
import { LIMITS } from '../limits.js';
import * as field from '../schemas/fields.js';

export const FOLLOW_UP_TYPES = ['call', 'email', 'meeting', 'message', 'note'];

export const follow_ups = {
  shape: 'history',
  isPaged: true,
  fields: {
    id: {},
    org_id: {},
    person_id: {},
    author_id: {},
    type: {
      label: 'Type',
      read: field.required(field.oneOf('The type', FOLLOW_UP_TYPES), 'Choose a type.'),
    },
    outcome: {
      label: 'Outcome',
      read: field.required(field.paragraphs('The outcome', LIMITS.outcome), 'Say what came of it.'),
    },
    done_at: { read: field.instant('The time done') },
    // The author's calendar day, which the instant alone cannot tell.
    done_on: { label: 'Date done', read: field.day('The date done') },
    next_date: { label: 'Next follow-up', read: field.day('The next follow-up') },
    // The lead's status and date, where no earlier follow-up explains them. Deleting puts them back.
    found: { derived: true },
    copied_from: {},
    created_at: {},
    edited_at: { derived: true },
    deleted_at: {},
  },
};

export const timeline_entries = {
  shape: 'history',
  isPaged: true,
  fields: {
    id: {},
    org_id: {},
    person_id: {},
    author_id: {},
    type: {},
    detail: {},
    // A second record that a reader must see as well.
    about_id: {},
    created_at: {},
  },
};
