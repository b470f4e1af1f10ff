import { likenesses } from './findDuplicates.js';
import { keysOf, MOST_PER_KEY, termsOf } from './keys.js';
import { profileOf } from './profile.js';

/** Answers "may anyone here be this person?" for many people, without comparing every pair. */
export function createDuplicateIndex(country) {
  const entries = new Map();
  const holders = new Map();
  const added = new Map();

  function entryOf(person) {
    if (!entries.has(person)) {
      const profile = profileOf(person, country);
      entries.set(person, { profile, keys: keysOf(profile) });
    }
    return entries.get(person);
  }

  function add(person) {
    const { profile, keys } = entryOf(person);
    added.set(person.id, profile);
    for (const key of [...keys, ...termsOf(profile)]) {
      if (holders.has(key)) holders.get(key).push(profile);
      else holders.set(key, [profile]);
    }
  }

  function* worthComparing({ profile, keys }) {
    const isCrowded = keys.some((key) => holders.get(key)?.length > MOST_PER_KEY);
    for (const key of isCrowded ? [...termsOf(profile), ...keys] : keys) {
      yield* holders.get(key)?.slice(0, MOST_PER_KEY) ?? [];
    }
  }

  function hasDuplicate(person) {
    const entry = entryOf(person);
    const seen = person.distinct_from.flatMap((id) => added.get(id) ?? []);
    return !likenesses(entry.profile, worthComparing(entry), seen).next().done;
  }

  return { add, hasDuplicate, keysOf: (person) => entryOf(person).keys };
}
