// Version 1 parked some indexes here during a long first pull, which may have been cut off.
export default `DELETE FROM meta WHERE key = 'deferredIndexes'`;
