/** What a record stores to name its picture. */
export const imagePath = (id) => `/images/${id}`;

export function listImages(session, personId) {
  return session.wide('SELECT id, sha256 FROM images WHERE org_id = $1 AND person_id = $2', [
    session.organisation.id,
    personId,
  ]);
}

export function insertImage(session, { id, personId, contentType, sha256, bytes }) {
  return session.wide(
    `INSERT INTO images (org_id, id, person_id, content_type, sha256, bytes)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [session.organisation.id, id, personId, contentType, sha256, bytes],
  );
}

export async function findImage(session, id) {
  const [image] = await session.own(
    `SELECT content_type, bytes FROM images
     JOIN people ON people.org_id = images.org_id AND people.id = person_id
     WHERE images.org_id = $1 AND images.id = $2 AND deleted_at IS NULL`,
    [session.organisation.id, id],
  );
  return image;
}
