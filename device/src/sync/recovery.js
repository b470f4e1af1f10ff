import { setMeta } from '../store/meta.js';
import { forgetVersionsHeard } from '../store/versions.js';

/**
 * The server was restored from a backup: everything that this phone sent goes again, in order. The
 * server's receipts make harmless whatever the backup already held.
 */
export async function resendEverything(tx) {
  await tx.run(
    "UPDATE outbox SET state = 'queued', attempts = 0 WHERE state IN ('accepted', 'settled')",
  );
  await tx.run("UPDATE images SET state = 'queued' WHERE state = 'sent'");
  await setMeta(tx, 'cursor', null);
  await setMeta(tx, 'revisions', null);
  await forgetVersionsHeard(tx);
}
