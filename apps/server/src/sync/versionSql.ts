/**
 * A WITH query that takes $2 versions from the counter of account $1: those after `counter.base`.
 * It gives no row once the account is deleted. Locking the account before its counter keeps the
 * order in which a deletion locks them, so the two cannot deadlock.
 */
export const TAKE_VERSIONS = `counter AS (
  INSERT INTO sync_counters (user_id, version)
  SELECT id, $2::integer FROM users WHERE id = $1 FOR KEY SHARE
  ON CONFLICT (user_id) DO UPDATE SET version = sync_counters.version + excluded.version
  RETURNING version - $2::integer AS base
)`;
