import { prepared } from './prepared.js';

export async function findReceipts(session, itemIds) {
  const rows = await session.own(
    'SELECT item_id FROM receipts WHERE item_id = ANY ($1::text[]) AND member_id = $2 AND org_id = $3',
    [itemIds, session.actor.id, session.organisation.id],
  );
  return new Set(rows.map(({ item_id }) => item_id));
}

export function saveReceipts(session, itemIds) {
  return session.wide(
    prepared('INSERT INTO receipts (org_id, member_id, item_id) SELECT $1, $2, unnest($3::text[])'),
    [session.organisation.id, session.actor.id, itemIds],
  );
}
