// The columns that make up each record as the API shows it.
const words = (text) => text.split(/\s+/);

export const COLUMNS = {
  people: words(`id org_id kind first_name last_name company job_title email email_norm phone
    phone_norm website notes tags event_id interest status deal_value_cents deal_currency owner_id
    assignee_id former_assignee_id next_follow_up source card_image_path merged_into converted_from
    converted_at contact_id possible_duplicate distinct_from created_at updated_at deleted_at
    version`),
  follow_ups: words(
    'id org_id person_id author_id type outcome done_at done_on next_date created_at',
  ),
  timeline_entries: words('id org_id person_id author_id type detail created_at'),
  events: words(`id org_id name venue start_date end_date cost_cents currency member_ids created_by
    updated_at deleted_at version`),
  members: words('id org_id display_name email role manager_id active created_at'),
};

export const columnList = (table) => COLUMNS[table].join(', ');

/** For rows that PostgreSQL turns into JSON itself: instants get JavaScript's spelling. */
export const jsonColumnList = (table) =>
  COLUMNS[table]
    .map((name) =>
      name.endsWith('_at') ? `to_char(${name}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS ${name}` : name,
    )
    .join(', ');

export const NEXT_SEQ = "seq = nextval('change_seq')";

/** For a query that reads through an organisation's records, by way of the feed's index. */
export const THROUGH_ORG = 'org_id = $1 AND seq > 0';
