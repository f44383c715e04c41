import { escapeIdentifier, Pool, type QueryResult } from 'pg';

import { assertDatabaseReachable } from '../backend/src/database/pool';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/samesky';

/** The URL of the database `databaseName` on the development server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAdminQuery(text: string): Promise<QueryResult> {
  const pool = new Pool({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await assertDatabaseReachable(pool, DEV_DATABASE_URL);
    return await pool.query(text);
  } finally {
    await pool.end();
  }
}

export async function listDatabaseNames(): Promise<string[]> {
  const { rows } = await runAdminQuery('SELECT datname FROM pg_database');
  return rows.map((row: { datname: string }) => row.datname);
}

export async function createDatabaseIfAbsent(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  if ((await listDatabaseNames()).includes(databaseName)) return;
  await runAdminQuery(
    `CREATE DATABASE ${escapeIdentifier(databaseName)}
     TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}
