import path from 'node:path';

import type { Logger } from '../logger';
import { BACKEND_DIRECTORY } from '../paths';

/** Applies pending migrations. Instances that start together wait for an advisory lock in turn. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const { runner } = await import('node-pg-migrate');
  const appliedMigrations = await runner({
    databaseUrl,
    dir: path.join(BACKEND_DIRECTORY, 'migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    advisoryLockMode: 'wait',
    log: message => logger.debug(message),
  });
  for (const { name } of appliedMigrations) logger.info({ migration: name }, 'Migration applied');
}
