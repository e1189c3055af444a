/** Advisory locks share one namespace in a database, so every id is listed here. */
export const LOCK_IDS = {
  jobQueueSetup: 7_001,
  serverProcess: 7_002,
  staff: 7_004,
  folderTree: 8_001,
};

/** Waits for the lock `lockId`, and holds it until `transaction` ends. */
export async function acquireAdvisoryLock(transaction, lockId, { isShared = false } = {}) {
  const lockFunction = isShared ? "pg_advisory_xact_lock_shared" : "pg_advisory_xact_lock";
  await transaction.queryRow(`SELECT ${lockFunction}($1)`, [lockId]);
}
