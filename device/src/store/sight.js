import { sightOf } from '@lead-capture/core';
import { getTeam } from './meta.js';
import { docsOf, list, LIST } from './sql.js';

export async function countLeavingSight(tx, ids, assignee_id) {
  const { me, members } = await getTeam(tx);
  const { canSee } = sightOf(members);
  const rows = await tx.all(`SELECT doc FROM people WHERE +kind = 'lead' AND id IN ${LIST}`, [
    list(ids),
  ]);
  return docsOf(rows).filter(
    (lead) =>
      lead.assignee_id !== assignee_id &&
      !canSee(me.id, { ...lead, assignee_id, former_assignee_id: null }),
  ).length;
}
