import { docsOf } from './sql.js';

const FAMILY = `WITH RECURSIVE family(id) AS (
  SELECT ? UNION SELECT people.id FROM people JOIN family ON merged_into = family.id)`;

function pictureOn({ detail }) {
  const path = detail.card_image_path ?? detail.values?.card_image_path;
  return { path, side: detail.side ?? null };
}

/**
 * Every picture of a record, its own card first. Each has a `side`, and the server's `path` or, until
 * a pull has brought that, the `id` of the image on this phone.
 */
export async function picturesOf(tx, person) {
  const entries = await tx.all(
    `${FAMILY} SELECT doc FROM history WHERE person_id IN family AND table_name = 'timeline_entries'
     ORDER BY json_extract(doc, '$.created_at')`,
    [person.id],
  );
  const taken = await tx.all(
    `${FAMILY} SELECT id, path, side FROM images WHERE holder_id IN family AND state <> 'cached'
     ORDER BY position`,
    [person.id],
  );
  const pulled = [{ path: person.card_image_path, side: null }, ...docsOf(entries).map(pictureOn)];
  const byKey = new Map();
  for (const picture of [...pulled, ...taken]) {
    const key = picture.path ?? picture.id;
    if (key && !byKey.has(key)) byKey.set(key, { ...picture, key });
  }
  // The server makes a converted contact's copies. Until they arrive, it shows its lead's.
  if (byKey.size === 0 && person.converted_from) {
    const [lead] = docsOf(
      await tx.all('SELECT doc FROM people WHERE id = ? AND merged_into IS NULL', [
        person.converted_from,
      ]),
    );
    if (lead) return picturesOf(tx, { ...lead, converted_from: null });
  }
  // A back can reach the server before its front.
  const pictures = [...byKey.values()];
  const front = pictures.filter(({ side }) => !side).slice(0, 1);
  return [...new Set([...front, ...pictures])];
}
