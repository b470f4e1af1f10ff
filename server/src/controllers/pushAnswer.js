import { FIRST_VERSION } from '@lead-capture/core';

const versionOnly = (record) => record && { id: record.id, version: record.version };

/** From version 2 on it leaves out what the sender knows: the order, and a new record's version. */
export function briefResult({ id, record, ...result }, protocol) {
  if (protocol === 1) return { id, ...result, record: versionOnly(record) };
  const isNew = !result.error && record?.version === FIRST_VERSION;
  return { ...result, record: isNew ? undefined : versionOnly(record) };
}
