// The copies that a converted contact holds of its lead's history.
import { fieldsWith } from '@lead-capture/core';
import { NEXT_SEQ } from './columns.js';

const CORRECTABLE = [...fieldsWith('follow_ups', 'read'), 'edited_at', 'deleted_at'];

const ofPeople = (session, table, columns, personIds) =>
  session.wide(
    `SELECT ${columns} FROM ${table} WHERE org_id = $1 AND person_id = ANY ($2::uuid[])`,
    [session.organisation.id, personIds],
  );

export const findEntriesOf = (session, personIds) =>
  ofPeople(
    session,
    'timeline_entries',
    'person_id, author_id, type, detail, created_at',
    personIds,
  );

export const findImagesOf = (session, personIds) =>
  ofPeople(session, 'images', 'id, person_id, sha256', personIds);

/** Each of `copies` is `{id, person_id, copied_from}`. */
export async function copyImages(session, copies) {
  if (copies.length === 0) return;
  await session.wide(
    `INSERT INTO images (org_id, id, person_id, copied_from, content_type, sha256, bytes)
     SELECT $1, copy.id, copy.person_id, copy.copied_from, image.content_type, image.sha256, image.bytes
     FROM json_populate_recordset(null::images, $2::json) copy
     JOIN images image ON image.org_id = $1 AND image.id = copy.copied_from`,
    [session.organisation.id, JSON.stringify(copies)],
  );
}

/**
 * Carries the stored corrections of the `originals`, each `{id, outcome}` as it was before, to those
 * of their copies that are new or still say the same. Gives the ids of the people who hold these.
 */
export async function correctCopies(session, originals, newIds) {
  if (originals.length === 0) return [];
  const rows = await session.wide(
    `UPDATE follow_ups copy
     SET ${CORRECTABLE.map((name) => `${name} = original.${name}`).join(', ')}, ${NEXT_SEQ}
     FROM json_populate_recordset(null::follow_ups, $2::json) earlier
     JOIN follow_ups original ON original.org_id = $1 AND original.id = earlier.id
     WHERE copy.org_id = $1 AND copy.copied_from = original.id AND copy.deleted_at IS NULL
       AND (copy.outcome = earlier.outcome OR copy.id = ANY ($3::uuid[]))
     RETURNING copy.person_id`,
    [session.organisation.id, JSON.stringify(originals), newIds],
  );
  return rows.map(({ person_id }) => person_id);
}
