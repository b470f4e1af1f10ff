// Version 2 told an early item from a denied one only by these words, or by its having been applied.
export default `UPDATE outbox SET state = 'early' WHERE state = 'denied'
  AND (applied_at IS NOT NULL OR last_error LIKE 'The server was restored from a backup.%')`;
