// A backup is gzipped JSON lines: a header, then for each table its name and its rows, then an end
// mark. gzip's checksum shows damage, and the end mark shows that the backup was finished.
export const FORMAT = 'lead-capture-crm backup';

export const tableLine = (table) => JSON.stringify(['table', table]);

export const END_LINE = JSON.stringify(['end']);
