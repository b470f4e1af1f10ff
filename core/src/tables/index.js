// Every synced table and its fields. Columns, defaults, labels, the feed and its cursor follow.
//
// A table's `shape` is versioned (edited and deleted), history (hangs on a person) or team. One
// that `isPaged` has its own position in the cursor; the others come whole. A field may have:
//   read     users write it; this turns what they typed into the value to store
//   label    what users call it, wherever typed values are listed
//   blank    its default, if that is not null. A list merges as additions and removals.
//   derived  the server keeps it, so an update that repeats an older value is not refused
import { events } from './events.js';
import { follow_ups, timeline_entries } from './history.js';
import { members } from './members.js';
import { people } from './people.js';

/** Parents first. */
export const TABLES = { members, events, people, follow_ups, timeline_entries };

const tablesWhere = (holds) => Object.keys(TABLES).filter((name) => holds(TABLES[name]));

export const VERSIONED_TABLES = tablesWhere(({ shape }) => shape === 'versioned');
export const HISTORY_TABLES = tablesWhere(({ shape }) => shape === 'history');
export const PAGED_TABLES = tablesWhere(({ isPaged }) => isPaged);
/** The tables that actions write. */
export const RECORD_TABLES = [...VERSIONED_TABLES, ...HISTORY_TABLES];

export const fieldNames = (table) => Object.keys(TABLES[table].fields);

export const fieldsWith = (table, trait) =>
  fieldNames(table).filter((name) => TABLES[table].fields[name][trait]);

const traitOf = (table, names, trait) =>
  Object.fromEntries(names.map((name) => [name, TABLES[table].fields[name][trait] ?? null]));

export const readersOf = (table) => traitOf(table, fieldsWith(table, 'read'), 'read');
export const labelsOf = (table) => traitOf(table, fieldsWith(table, 'label'), 'label');
export const blankRecord = (table) => traitOf(table, fieldNames(table), 'blank');

export const isList = (table, name) => Array.isArray(TABLES[table].fields[name].blank);
