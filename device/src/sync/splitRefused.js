import { groupOf } from '@lead-capture/core';

const pickWhere = (values, isWanted) =>
  Object.fromEntries(Object.entries(values).filter(([name]) => isWanted(name)));

/**
 * Parts an edit or a capture that was refused for some of its fields. Gives the payload of the
 * `rest`, which can go, and that of an update with the `refused` fields; or null if it cannot be.
 */
export function splitRefused({ op, payload }, { field, fields = {} }) {
  const isEdit = op === 'update';
  if (!isEdit && !(op === 'insert' && field)) return null;
  const groups = (field ? [field] : Object.keys(fields)).map(groupOf);
  const isRefused = (name) => groups.includes(groupOf(name));
  const typed = isEdit ? payload.changes : payload;
  const [refused, rest] = [
    pickWhere(typed, isRefused),
    pickWhere(typed, (name) => !isRefused(name)),
  ];
  if ([refused, rest].some((part) => Object.keys(part).length === 0)) return null;
  return {
    rest: isEdit ? { ...payload, changes: rest } : rest,
    refused: { id: payload.id, changes: refused, base: payload.base ?? {} },
  };
}
