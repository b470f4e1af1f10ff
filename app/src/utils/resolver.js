import { attempt } from '@lead-capture/core';

/** A react-hook-form resolver from a function that gives the values to save or throws a refusal. */
export const resolverFor = (read) => (typed) => {
  const { value, refusal } = attempt(() => read(typed));
  if (!refusal) return { values: value, errors: {} };
  const errors = Object.entries(refusal.fields).map(([name, message]) => [
    name,
    { type: 'rule', message },
  ]);
  return { values: {}, errors: Object.fromEntries(errors) };
};
