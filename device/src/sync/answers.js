// What the server's answer to each item does to the outbox and the store.
import { addItem, markAccepted, setPayload, setState } from '../store/outbox.js';
import { rebase } from '../store/overlay.js';
import { predatesRestore } from '../store/resend.js';
import { removeRecords } from '../store/syncedRows.js';
import { noteVersions } from '../store/versions.js';
import { splitRefused } from './splitRefused.js';

const STATUS = { applied: 200, noAccess: 403, stale: 409, waiting: 424 };

const LACKING_AFTER_RESTORE =
  'The server was restored from a backup. This goes again by itself if its record comes back to you.';

export const isApplied = ({ status }) => status === STATUS.applied;
export const isDenied = ({ status }) => status === STATUS.noAccess;
export const isConflict = ({ item, status }) => status === STATUS.stale && item.op === 'update';
export const staysQueued = (answer) => answer.status === STATUS.waiting || isConflict(answer);

async function setAside(tx, { item, error }, newId) {
  const parts = splitRefused(item, error);
  if (!parts) return setState(tx, 'outbox', [item.id], 'refused', error.message);
  // The rest keeps the id, so a copy of the whole item that arrives late cannot apply it twice.
  await setPayload(tx, item.id, parts.rest);
  const refused = { ...item, id: newId(), op: 'update', payload: parts.refused };
  await addItem(tx, refused, item.subjects);
  await setState(tx, 'outbox', [refused.id], 'refused', error.message);
}

async function deny(tx, { item, error }) {
  return (await predatesRestore(tx, item))
    ? setState(tx, 'outbox', [item.id], 'early', LACKING_AFTER_RESTORE)
    : setState(tx, 'outbox', [item.id], 'denied', error.message);
}

/** Each of `answers` is a result with its `item`. */
export async function recordAnswers(tx, answers, newId) {
  const records = answers.map(({ person, record }) => person ?? record);
  await noteVersions(tx, records.filter(Boolean));
  await markAccepted(tx, answers.filter(isApplied));

  const problems = answers.filter((answer) => answer.error && !staysQueued(answer));
  if (problems.length === 0) return;
  for (const answer of problems) await (isDenied(answer) ? deny : setAside)(tx, answer, newId);
  await removeRecords(
    tx,
    problems.filter(isDenied).map(({ error }) => error.record_id),
  );
  await rebase(tx, { released: problems.flatMap(({ item }) => item.subjects) }, newId);
}
