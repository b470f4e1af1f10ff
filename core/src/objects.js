export const pick = (source, names) =>
  Object.fromEntries(names.map((name) => [name, source[name]]));

export const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value, key)]));

/** What the list `after` has and `before` lacks. */
export const addedTo = (before, after) => after.filter((value) => !before.includes(value));

/** Null, undefined, empty text or an empty list. */
export const isBlank = (value) => value == null || value.length === 0;
