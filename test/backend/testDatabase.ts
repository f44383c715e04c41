import type { Pool } from 'pg';

import { createDatabaseIfAbsent, getDatabaseUrl } from '../../dev/databaseAdmin';

/** The migrated database of this test run. Each Jest worker uses its own copy. */
export function getTemplateName(): string {
  const templateName = process.env.TEST_DATABASE_NAME;
  if (!templateName) throw new Error('TEST_DATABASE_NAME is not set; globalSetup.js did not run');
  return templateName;
}

export async function createWorkerDatabase(): Promise<string> {
  const databaseName = `${getTemplateName()}_${process.env.JEST_WORKER_ID}`;
  await createDatabaseIfAbsent(databaseName, getTemplateName());
  return getDatabaseUrl(databaseName);
}

/** One statement, so that foreign keys are checked only after every table is empty. */
export async function deleteAllRows(pool: Pool): Promise<void> {
  const { rows } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const deletions = rows.map(
    ({ tablename }) => `cleared_${tablename} AS (DELETE FROM ${tablename})`,
  );
  await pool.query(`WITH ${deletions.join(', ')} SELECT`);
}
