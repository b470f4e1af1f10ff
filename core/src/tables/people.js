import { INTERESTS, STATUSES } from '../leads/status.js';
import { LIMITS } from '../limits.js';
import { deliverableForm, extractEmail, isEmail } from '../schemas/email.js';
import * as field from '../schemas/fields.js';

const emailText = field.text('The e-mail address', LIMITS.email, (typed) =>
  deliverableForm(extractEmail(typed)),
);
const phoneText = field.text('The phone number', LIMITS.phone);
const notesText = field.paragraphs('Notes', LIMITS.notes);

function readEmail(value) {
  const address = emailText(value);
  if (address && !isEmail(address)) field.reject('Enter one address, like name@company.com.');
  return address;
}

/** Besides the traits of every table: `onCard` is printed on a card, and `leadOnly` no contact's. */
export const people = {
  shape: 'versioned',
  isPaged: true,
  fields: {
    id: {},
    org_id: {},
    kind: {},
    first_name: {
      label: 'First name',
      read: field.required(field.text('The first name', LIMITS.name), 'Enter a first name.'),
      onCard: true,
    },
    last_name: { label: 'Last name', read: field.text('The last name', LIMITS.name), onCard: true },
    company: { label: 'Company', read: field.text('The company', LIMITS.company), onCard: true },
    job_title: {
      label: 'Job title',
      read: field.text('The job title', LIMITS.jobTitle),
      onCard: true,
    },
    email: { label: 'E-mail', read: readEmail, onCard: true },
    email_norm: { derived: true },
    phone: { label: 'Phone', read: phoneText, onCard: true },
    phone_norm: { derived: true },
    other_emails: {
      label: 'Other e-mails',
      read: field.setOf('Other e-mail addresses', LIMITS.otherEmails, readEmail),
      blank: [],
    },
    other_phones: {
      label: 'Other phones',
      read: field.setOf('Other phone numbers', LIMITS.otherPhones, phoneText),
      blank: [],
    },
    website: { label: 'Website', read: field.text('The website', LIMITS.website), onCard: true },
    notes: { label: 'Notes', read: (value) => notesText(value) ?? '', blank: '' },
    tags: {
      label: 'Tags',
      read: field.setOf('Tags', LIMITS.tags, field.text('A tag', LIMITS.tag)),
      blank: [],
    },
    event_id: { label: 'Event', read: field.id('The event'), leadOnly: true },
    interest: { label: 'Interest', read: field.oneOf('Interest', INTERESTS), leadOnly: true },
    status: { label: 'Status', read: field.oneOf('The status', STATUSES), leadOnly: true },
    deal_value_cents: { label: 'Deal value', read: field.amount('The deal value'), leadOnly: true },
    deal_currency: { read: field.currency, leadOnly: true },
    owner_id: {},
    former_owner_id: { derived: true },
    assignee_id: { label: 'Assignee', read: field.id('The assignee'), leadOnly: true },
    former_assignee_id: { derived: true },
    newly_assigned: { derived: true, blank: false },
    next_follow_up: {
      label: 'Next follow-up',
      read: field.day('The next follow-up'),
      leadOnly: true,
    },
    source: { blank: 'manual' },
    card_image_path: { derived: true },
    merged_into: {},
    converted_from: {},
    converted_at: {},
    contact_id: { leadOnly: true },
    possible_duplicate: { derived: true, blank: false },
    distinct_from: { derived: true, blank: [] },
    created_at: {},
    field_times: { derived: true },
    updated_at: { derived: true },
    deleted_at: {},
    version: { derived: true, blank: 1 },
  },
};
