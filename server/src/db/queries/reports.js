import { THROUGH_ORG } from './columns.js';

// The row rules limit each report to the reader's scope. A merged record is also a deleted one.
const LIVE_LEADS = `${THROUGH_ORG} AND kind = 'lead' AND deleted_at IS NULL`;

export function countPipeline(session, { today, since, until }) {
  return session.own(
    `SELECT status, assignee_id, deal_currency, count(*) AS count,
            count(*) FILTER (WHERE next_follow_up < $2) AS past_due,
            count(*) FILTER (WHERE possible_duplicate) AS flagged,
            sum(deal_value_cents)::float8 AS cents
     FROM people WHERE ${LIVE_LEADS} AND created_at >= $3 AND created_at < $4
     GROUP BY status, assignee_id, deal_currency`,
    [session.organisation.id, today, since ?? '-infinity', until ?? 'infinity'],
  );
}

export function countEventLeads(session, eventId) {
  return session.own(
    `SELECT status, interest, deal_currency, coalesce(former_owner_id, owner_id) AS captor_id,
            count(*) AS count, count(*) FILTER (WHERE possible_duplicate) AS flagged,
            sum(deal_value_cents)::float8 AS cents
     FROM people WHERE ${LIVE_LEADS} AND event_id = $2
     GROUP BY status, interest, deal_currency, captor_id`,
    [session.organisation.id, eventId],
  );
}
