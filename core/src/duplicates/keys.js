// The keys under which phone and server index a person. Two people whom the check would pair share
// one, so it only ever compares a few. Changing them needs a migration on both sides.
import { hash } from '../hash.js';
import { stemOf } from './companies.js';
import { tailOf } from './profile.js';

export function keysOf({ person, name, company, address, addresses, dialled }) {
  if (person.deleted_at) return [];
  // Thousands may share a mail host, a company or "info", so those count only beside a name.
  const places = [
    company.length > 0 && stemOf(company.join('')),
    address && stemOf(address.domainShape),
    address?.isShared && `${address.localShape}@`,
  ];
  const keys = [
    ...dialled.map((number) => `#${tailOf(number)}`),
    ...addresses.map(({ isShared, shape, localShape }) => `@${isShared ? shape : localShape}`),
    ...places.flatMap((place) => (place ? name.handles.map((handle) => `${place} ${handle}`) : [])),
  ];
  // Integers index faster than text, and a collision only costs a comparison.
  return [...new Set(keys.map(hash))];
}

// A switchboard number can be on thousands of records, and nobody reads that many.
export const MOST_PER_KEY = 50;

/** Where more than that share a key, those who share these with a person are compared first. */
export const termsOf = ({ name, addresses }) => [
  ...name.shapes,
  ...addresses.map(({ text }) => text),
];
