import { migrateDatabase } from '../../backend/src/database/migrateDatabase';
import { createLogger } from '../../backend/src/logger';
import { exitWithError } from '../../backend/src/shutdown';
import { createDatabaseIfAbsent, getDatabaseUrl } from '../../dev/databaseAdmin';
import dropTestDatabases from './globalTeardown';
import { getTemplateName } from './testDatabase';

async function main() {
  await createDatabaseIfAbsent(getTemplateName());
  try {
    await migrateDatabase(getDatabaseUrl(getTemplateName()), createLogger('warn'));
  } catch (error) {
    await dropTestDatabases();
    throw error;
  }
}

main().catch(exitWithError);
