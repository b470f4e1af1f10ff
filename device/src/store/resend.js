import { getMeta, setMeta } from './meta.js';
import { list, LIST } from './sql.js';
import { forgetVersionsHeard } from './versions.js';

const LAST_BEFORE_RESTORE = 'lastItemBeforeRestore';

/** True for an item, sent or not, that was made for a history which the server has since lost. */
export const predatesRestore = async (tx, { applied_at, position }) =>
  Boolean(applied_at) || position <= (await getMeta(tx, LAST_BEFORE_RESTORE));

/**
 * The server was restored from a backup: everything that this phone sent goes again, in order. The
 * server's receipts make harmless whatever the backup already held.
 */
export async function resendEverything(tx) {
  await tx.run(
    `UPDATE outbox SET state = 'queued', attempts = 0, applied_at = coalesce(applied_at, created_at)
     WHERE state IN ('accepted', 'settled')`,
  );
  await tx.run("UPDATE images SET state = 'queued' WHERE state = 'sent'");
  const [{ last }] = await tx.all('SELECT max(position) AS last FROM outbox');
  await setMeta(tx, LAST_BEFORE_RESTORE, last);
  await setMeta(tx, 'cursor', null);
  await setMeta(tx, 'revisions', null);
  await forgetVersionsHeard(tx);
}

/**
 * An item from before a restore may have come before a colleague's that it needs. When its record
 * changes it counts as failed, and so goes again by itself.
 */
export async function resendEarlyItems(tx, changedIds) {
  if (changedIds.length === 0) return;
  await tx.run(
    `UPDATE outbox SET state = 'failed'
     WHERE (state = 'early' OR (state = 'refused' AND applied_at IS NOT NULL))
       AND EXISTS (SELECT 1 FROM outbox_subjects WHERE position = outbox.position AND record_id IN ${LIST})`,
    [list(changedIds)],
  );
}
