// Every react-query key. Its first part is its source: when that changes, the query is read again.

/** The phone's synced records. */
export const STORE = 'store';
export const DRAFTS = 'drafts';
/** The queues and the connection. */
export const STATUS = 'status';
/** What only the server can answer. */
export const SERVER = 'server';
/** Stores of organisations that the account has left. They outlive the open device. */
export const FORMER_STORES = 'former stores';
/** Read again only under another key. */
const ONCE = 'once';

export const team = () => [STORE, 'team'];
export const preference = (name) => [STORE, 'preference', name];

export const people = (filters, today) => [STORE, 'people', filters, today];
export const nextUp = (filters, today) => [STORE, 'next up', filters, today];
export const savedOn = (day) => [STORE, 'saved on', day];
export const deleted = (serverReadAt) => [STORE, 'deleted', serverReadAt];
export const allTags = () => [STORE, 'tags'];
export const tagsOf = (kind) => [STORE, 'tags', kind];

export const person = (id) => [STORE, 'person', id];
export const timeline = (personId) => [STORE, 'timeline', personId];
export const linkedLeads = (contactId, originId) => [STORE, 'linked leads', contactId, originId];
export const sameContacts = (identity) => [STORE, 'same contacts', identity];
export const cardSides = (personId, frontPath) => [STORE, 'card sides', personId, frontPath];
export const cardImage = (key, isOnline) => [ONCE, 'card image', key, isOnline];

export const matches = (personId) => [STORE, 'matches', personId];
export const mergeChoices = (personId, search) => [STORE, 'merge choices', personId, search];
export const mergePreview = (personId, otherId) => [STORE, 'merge preview', personId, otherId];
export const mergedAway = (personId) => [STORE, 'merged away', personId];
export const mergeNews = () => [STORE, 'merge news'];

export const events = () => [STORE, 'events'];
export const event = (id) => [STORE, 'event', id];
export const activeEvent = (today) => [STORE, 'active event', today];
export const eventLeads = (eventId) => [STORE, 'event leads', eventId];
export const eventStatuses = (eventId) => [STORE, 'event statuses', eventId];
export const eventWins = (eventId) => [STORE, 'event wins', eventId];

export const drafts = () => [DRAFTS, 'list'];
export const stack = () => [DRAFTS, 'stack'];
export const draftPictures = (draftId) => [DRAFTS, 'pictures', draftId];
export const draftImage = (pictureId, isRead) => [ONCE, 'draft image', pictureId, isRead];
export const openedForm = (routeKey) => [ONCE, 'form', routeKey];

export const syncStatus = () => [STATUS, 'sync'];
export const outbox = () => [STATUS, 'outbox'];
export const unfinished = () => [STATUS, 'unfinished'];

export const teamOnServer = () => [SERVER, 'team'];
export const deletedOnServer = () => [SERVER, 'deleted'];
export const pipelineFigures = (range, today) => [SERVER, 'pipeline', range, today];
export const eventFigures = (eventId) => [SERVER, 'event', eventId];

export const leftBehind = (memberId, orgId, isSignedIn) => [
  FORMER_STORES,
  memberId,
  orgId,
  isSignedIn,
];
