import { originOf } from '@lead-capture/core';
import { SHOWN, shownPeople } from './peopleList.js';

const MERGED_INTO_IT = `WITH RECURSIVE family(id) AS (
  SELECT ? UNION SELECT people.id FROM people JOIN family ON merged_into = family.id)`;

/** A merge that this user may undo has the `mergedId` of its other record. */
export async function timelineOf(tx, id, { withDeleted } = {}) {
  const rows = await tx.all(
    `${MERGED_INTO_IT} SELECT table_name, is_local, doc FROM history WHERE person_id IN family ORDER BY rowid DESC`,
    [id],
  );
  const entries = rows.map(({ table_name, is_local, doc }) => {
    const entry = JSON.parse(doc);
    const at = entry.done_at ?? entry.created_at;
    return { ...entry, at, isFollowUp: table_name === 'follow_ups', unsent: Boolean(is_local) };
  });
  const undoOf = ({ id: entryId }) =>
    entries.find(
      ({ about_id, detail }) => about_id && detail.entry_id === entryId && detail.kept_id === id,
    );
  return entries
    .filter(({ about_id, deleted_at }) => !about_id && (withDeleted || !deleted_at))
    .map((entry) =>
      entry.type === 'merge' ? { ...entry, mergedId: undoOf(entry)?.about_id } : entry,
    )
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}

export async function linkedLeadsOf(tx, contact) {
  const rows = await tx.all(
    `SELECT ${SHOWN} FROM people WHERE +kind = 'lead' AND (contact_id = ? OR id = ?) ORDER BY created_at DESC`,
    [contact.id, contact.converted_from ?? null],
  );
  return shownPeople(rows);
}

const freshness = ({ deleted_at, edited_at, copied_from }) =>
  `${deleted_at ? 1 : 0} ${edited_at ?? 0} ${copied_from ? 0 : 1}`;

/** A follow-up shows once: as last corrected, and as its original rather than a copy. */
export async function historyOf(tx, person) {
  const entries = await timelineOf(tx, person.id, { withDeleted: true });
  for (const lead of person.kind === 'contact' ? await linkedLeadsOf(tx, person) : []) {
    const ofLead = await timelineOf(tx, lead.id, { withDeleted: true });
    entries.push(
      ...ofLead.filter((one) => one.isFollowUp).map((one) => ({ ...one, isOfLead: true })),
    );
  }
  const byOrigin = new Map();
  for (const entry of entries) {
    const rival = byOrigin.get(originOf(entry));
    if (!rival || freshness(entry) > freshness(rival)) byOrigin.set(originOf(entry), entry);
  }
  return [...byOrigin.values()]
    .filter(({ deleted_at }) => !deleted_at)
    .map((entry) => (entry.copied_from ? { ...entry, isOfLead: true } : entry))
    .sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
}
