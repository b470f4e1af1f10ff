// A checksum catches a changed page, but PostgreSQL takes a page of zeros for one that is not yet
// in use, and a file that was cut short for a smaller table. Their rows would vanish unnoticed.
import { runTransaction } from './transaction.js';

const PAGES_OF = (relation) => `pg_relation_size(${relation}) / 8192`;

// Reading a page also checks its checksum.
const BLANK_PAGES = `
  SELECT relname AS name, indexrelid::regclass::text AS key, array_agg(page) AS pages
  FROM (
    SELECT relname, indexrelid, relpages, ${PAGES_OF('indrelid')} AS size
    FROM pg_class JOIN pg_index ON indrelid = oid AND indisprimary
    WHERE relnamespace = 'public'::regnamespace AND relpersistence = 'p' OFFSET 0
  ) tables, generate_series(0, greatest(size, relpages) - 1) page
  WHERE CASE WHEN page >= size THEN true
    ELSE (page_header(get_raw_page(quote_ident(relname), page))).upper = 0 END
  GROUP BY name, key`;

// A crash can leave a blank page that never held a row. No key points into such a one.
// On all but an index's last leaf, the first item is a bound and no pointer.
const ROWS_ON_PAGES = `
  SELECT count(*) AS count
  FROM (
    SELECT blkno, btpo_next FROM generate_series(1, ${PAGES_OF('$1::text::regclass')} - 1) page,
      bt_page_stats($1, page)
    WHERE type = 'l' OFFSET 0
  ) leaves, bt_page_items($1, blkno)
  WHERE (itemoffset > 1 OR btpo_next = 0) AND (htid::text::point)[0]::int8 = ANY ($2::int8[])`;

async function findLoss(tx) {
  await tx.exec('SAVEPOINT inspection; CREATE EXTENSION pageinspect');
  for (const { name, key, pages } of await tx.query(BLANK_PAGES)) {
    const [{ count }] = await tx.query(ROWS_ON_PAGES, [key, pages]);
    if (count > 0) throw new Error(`The table ${name} has lost a page that held rows.`);
  }
  await tx.exec('ROLLBACK TO inspection');
}

/** Reads every page of the tables, and throws if one is damaged or lost. */
export const checkPages = (client) => runTransaction(client, findLoss);
