import pg from 'pg';

/** The readers below, and date arithmetic in queries, rely on these whatever a server's defaults. */
export const SESSION_SETTINGS = `
  SET TIME ZONE 'UTC';
  SET datestyle = 'ISO, YMD';
  SET jit = off;`;

const TEXT_ARRAY = 1009;
const UTC_INSTANT = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;

const parseTextArray = pg.types.getTypeParser(TEXT_ARRAY);
const parseInstant = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);

function toIsoString(text) {
  // A large pull reads tens of thousands of these, so the usual form is not put through a Date.
  const parts = UTC_INSTANT.exec(text);
  if (parts) return `${parts[1]}T${parts[2]}.${parts[3].padEnd(3, '0')}Z`;
  const instant = parseInstant(text);
  return instant instanceof Date ? instant.toISOString() : text;
}

const READERS = [
  { type: pg.types.builtins.DATE, arrayType: 1182, read: String },
  { type: pg.types.builtins.TIMESTAMPTZ, arrayType: 1185, read: toIsoString },
  { type: pg.types.builtins.INT8, arrayType: 1016, read: Number },
];

/** How column values reach JavaScript, on both engines. */
export const types = new pg.TypeOverrides();

for (const { type, arrayType, read } of READERS) {
  types.setTypeParser(type, read);
  types.setTypeParser(arrayType, (text) =>
    parseTextArray(text).map((item) => (item === null ? null : read(item))),
  );
}
