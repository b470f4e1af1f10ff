import { prepared } from './prepared.js';

/** Gives, by id, when each of the items that were applied was. */
export async function findReceipts(session, itemIds) {
  const rows = await session.own(
    'SELECT item_id, applied_at FROM receipts WHERE item_id = ANY ($1::text[]) AND member_id = $2 AND org_id = $3',
    [itemIds, session.actor.id, session.organisation.id],
  );
  return new Map(rows.map(({ item_id, applied_at }) => [item_id, applied_at]));
}

/** `receipts` are `[item id, time]`. */
export function saveReceipts(session, receipts) {
  return session.wide(
    prepared(`INSERT INTO receipts (org_id, member_id, item_id, applied_at)
      SELECT $1, $2, * FROM unnest($3::text[], $4::timestamptz[])`),
    [
      session.organisation.id,
      session.actor.id,
      receipts.map(([id]) => id),
      receipts.map(([, time]) => time),
    ],
  );
}
