import { fieldNames } from '@lead-capture/core';

/** Columns of synced tables that no phone gets. Every other one is a field declared in core. */
export const UNSYNCED_COLUMNS = ['seq', 'scope_version', 'last_synced_at', 'unfinished'];

export const columnList = (table) => fieldNames(table).join(', ');

/** By field, its SQL for JSON that PostgreSQL writes itself: instants get JavaScript's spelling. */
export const jsonValues = (table) =>
  Object.fromEntries(
    fieldNames(table).map((name) => [
      name,
      name.endsWith('_at') ? `to_char(${name}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')` : name,
    ]),
  );

export const NEXT_SEQ = "seq = nextval('change_seq')";

/** For a query that reads through an organisation's records, by way of the feed's index. */
export const THROUGH_ORG = 'org_id = $1 AND seq > 0';
