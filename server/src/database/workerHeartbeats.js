import sql from 'sql-template-tag';

const HEARTBEAT_INTERVAL_MS = 15_000;

function renewHeartbeats(executor, poolIds) {
  return executor.execute(sql`
    INSERT INTO worker_heartbeats (pool_id) SELECT unnest(${poolIds}::text[])
    ON CONFLICT (pool_id) DO UPDATE SET renewed_at = now()
  `);
}

function unlockJobsOfExpiredPools(executor) {
  return executor.execute(sql`
    WITH expired_pools AS (
      DELETE FROM worker_heartbeats WHERE renewed_at < now() - interval '1 minute' RETURNING pool_id
    )
    SELECT graphile_worker.force_unlock_workers(ARRAY[pool_id]) FROM expired_pools
  `);
}

/**
 * Marks `poolIds` as running until `stop` is called, and unlocks the jobs of pools that no longer
 * do so. graphile-worker alone would keep a killed process's jobs locked for four hours.
 */
export async function startHeartbeats({ database, logger }, poolIds) {
  async function sendHeartbeat() {
    try {
      await renewHeartbeats(database, poolIds);
      await unlockJobsOfExpiredPools(database);
    } catch (error) {
      logger.warn({ error }, 'Renewing worker_heartbeats failed');
    }
  }

  await sendHeartbeat();
  const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return { stop: () => clearInterval(timer) };
}
