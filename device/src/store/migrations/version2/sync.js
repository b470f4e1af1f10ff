// When the server first applied the item. One that is unsent and has this is being sent again.
export default `ALTER TABLE outbox ADD applied_at TEXT`;
