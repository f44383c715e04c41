import path from 'node:path';

import { migrateDatabase } from '../backend/src/database/migrateDatabase';
import { createPool } from '../backend/src/database/pool';
import { createPostgresRepositories } from '../backend/src/database/repositories';
import { createLogger } from '../backend/src/logger';
import { createDiskImageStore } from '../backend/src/modules/images/imageStore';
import { exitWithError } from '../backend/src/shutdown';
import { createDatabaseIfAbsent, DEV_DATABASE_URL } from './databaseAdmin';
import { startDevServer } from './startDevServer';

const IMAGE_DIRECTORY = path.join(__dirname, '../.data/images');

async function main(): Promise<void> {
  const logger = createLogger('warn');
  await createDatabaseIfAbsent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  await migrateDatabase(DEV_DATABASE_URL, logger);
  await startDevServer({
    imageStore: await createDiskImageStore(IMAGE_DIRECTORY),
    logger,
    repositories: createPostgresRepositories(createPool(DEV_DATABASE_URL, logger)),
  });
}

main().catch(exitWithError);
