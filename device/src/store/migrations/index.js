import version1 from './version1.js';
import capture from './version2/capture.js';
import duplicates from './version2/duplicates.js';
import lists from './version2/lists.js';
import outbox from './version2/outbox.js';
import sync from './version2/sync.js';
import version3 from './version3.js';

/** The SQL scripts that lead to each version, one a topic. A released version is never edited. */
export const MIGRATIONS = [[version1], [outbox, sync, duplicates, lists, capture], [version3]];
