// Readers for the fields of synced records. Each turns a value as typed into the value to store,
// with null for an empty one. They are plain functions because a push runs thousands of them.
import { LIMITS } from '../limits.js';
import { invalidFields } from '../refusal.js';
import { isDay, isInstant } from './days.js';
import { cleanLine, cleanParagraphs } from './text.js';

const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

class FieldProblem {
  constructor(message) {
    this.message = message;
  }
}

export function reject(message) {
  throw new FieldProblem(message);
}

export const isId = (value) => typeof value === 'string' && UUID.test(value);

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const optional = (read) => (value) => (value == null || value === '' ? null : read(value));

export const required = (read, message) => (value) => read(value) ?? reject(message);

export const text = (label, max, clean = cleanLine) =>
  optional((value) => {
    if (typeof value !== 'string') reject(`${label} must be text.`);
    // Cleaning only shortens text, so far too long a value is refused before any work on it.
    const cleaned = value.length > max * 4 ? value : clean(value);
    if (cleaned.length > max) reject(`${label} can have at most ${max} characters.`);
    return cleaned || null;
  });

export const paragraphs = (label, max) => text(label, max, cleanParagraphs);

export const oneOf = (label, choices) =>
  optional((value) =>
    choices.includes(value) ? value : reject(`${label} must be one of: ${choices.join(', ')}.`),
  );

export const id = (label) =>
  optional((value) => (isId(value) ? value.toLowerCase() : reject(`${label} must be a UUID.`)));

export const day = (label) =>
  optional((value) =>
    typeof value === 'string' && isDay(value)
      ? value
      : reject(`${label} must be a real day, written as 2027-03-31.`),
  );

export const instant = (label) =>
  optional((value) =>
    typeof value === 'string' && isInstant(value)
      ? new Date(value).toISOString()
      : reject(`${label} must be a real time with its zone, written as 2027-03-31T14:30:00Z.`),
  );

export const amount = (label) =>
  optional((value) =>
    Number.isInteger(value) && value >= 0 && value <= LIMITS.amount
      ? value
      : reject(`${label} must be a whole number of minor units, from 0 to ${LIMITS.amount}.`),
  );

export const currency = optional((value) =>
  typeof value === 'string' && /^[a-z]{3}$/i.test(value.trim())
    ? value.trim().toUpperCase()
    : reject('Use a three-letter currency code, such as EUR.'),
);

/** Members of a set are equal whatever their case. The first spelling stays. */
export function uniqueIgnoringCase(values) {
  const seen = new Set();
  return values.filter((value) => !seen.has(value.toLowerCase()) && seen.add(value.toLowerCase()));
}

export const setOf = (label, max, readOne) => (value) => {
  if (value == null) return [];
  if (!Array.isArray(value)) reject(`${label} must be a list.`);
  if (value.length > max) reject(`${label}: at most ${max}.`);
  return uniqueIgnoringCase(value.map(readOne).filter(Boolean));
};

/**
 * Reads `names` from `input`, then asks `checkWhole` for the problems that span fields.
 * Throws one refusal that lists every problem by field.
 */
export function readFields(readers, input, { names = Object.keys(readers), checkWhole } = {}) {
  const values = {};
  let problems = {};
  for (const name of names) {
    try {
      values[name] = readers[name](input[name]);
    } catch (error) {
      if (!(error instanceof FieldProblem)) throw error;
      problems[name] = error.message;
      values[name] = input[name];
    }
  }
  if (checkWhole) problems = { ...checkWhole(values, problems), ...problems };
  if (Object.keys(problems).length > 0) throw invalidFields(problems);
  return values;
}
