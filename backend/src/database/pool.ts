import { Pool, type PoolConfig } from 'pg';

import type { Logger } from '../logger';

/** The pool, or the one connection of a transaction. */
export type Database = Pick<Pool, 'query'>;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  size: Pick<PoolConfig, 'min' | 'max'> = {},
): Pool {
  const pool = new Pool({
    ...size,
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // Cost estimates on large tables trigger JIT compilation that takes longer than the query.
    options: '-c jit=off',
  });
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, 'PostgreSQL connection failed');
  // An `error` event without a listener ends the process. The pool's covers only idle connections.
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  operation: (connection: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}

/** For statements that always return one row. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return one row, but got none');
  return row;
}

/** Throws one message that names the address, without its password, and the variable. */
export async function assertDatabaseReachable(pool: Pool, databaseUrl: string): Promise<void> {
  try {
    await pool.query('SELECT 1');
  } catch (cause) {
    const { host, pathname } = new URL(databaseUrl);
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${host}${pathname} (${message || code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to its address.',
      { cause },
    );
  }
}
