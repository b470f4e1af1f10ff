import { mapValues } from './objects.js';
import { Refusal } from './refusal.js';

/** The version of sync that this release speaks. It rises with each release that adds to it. */
export const PROTOCOL = 2;
const FIRST_PROTOCOL = 1;

/** A new record's own `version`. A brief answer to a push leaves it out. */
export const FIRST_VERSION = 1;

export const HEADERS = {
  /** On every answer of this server. A Wi-Fi sign-in page or a proxy does not send it. */
  server: 'X-Lead-Capture',
  /** The version that a sync speaks, and in its answer the newest that the server does. */
  protocol: 'X-Protocol',
  /** The server's latest commit, which a device sends back so that a restored backup is noticed. */
  revision: 'X-Revision',
  /** The server's clock as it answered, by which a device corrects its own. */
  time: 'X-Server-Time',
};

/** A server of version 1 checks no version, but cannot read these, and so applies nothing. */
export const PUSH_TYPES = {
  json: 'application/vnd.lead-capture+json',
  gzip: 'application/vnd.lead-capture+gzip',
};

export const serverTooOld = () =>
  new Refusal(
    426,
    'server_too_old',
    'The server is older than this app. Ask whoever runs it to update it.',
  );

/** Gives the version that a caller's header names, if this release can serve it. */
export function checkProtocol(named = FIRST_PROTOCOL) {
  if (!/^\d+$/.test(named)) {
    throw new Refusal(400, 'bad_request', `${HEADERS.protocol} must be a whole number.`);
  }
  if (named > PROTOCOL) throw serverTooOld();
  if (named >= FIRST_PROTOCOL) return Number(named);
  throw new Refusal(426, 'app_too_old', 'This app is too old for the server. Update the app.');
}

function toRows(columns) {
  const entries = Object.entries(columns);
  return (columns.id ?? []).map((_, index) => {
    const row = {};
    for (const [name, values] of entries) row[name] = values[index];
    return row;
  });
}

/** The feed has one list of values a field, so like values stand together, which gzip likes. */
export const withRows = (page) => ({ ...page, changes: mapValues(page.changes, toRows) });
