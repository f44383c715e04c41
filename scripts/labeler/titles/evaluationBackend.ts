import { createApp } from '../../../backend/src/app';
import { systemClock as clock } from '../../../backend/src/clock';
import { migrateDatabase } from '../../../backend/src/database/migrateDatabase';
import { createPool } from '../../../backend/src/database/pool';
import { createPostgresRepositories } from '../../../backend/src/database/repositories';
import { startLabelerPool } from '../../../backend/src/labeler/labelerPool';
import { createLogger } from '../../../backend/src/logger';
import { createStoredPushGateway } from '../../../backend/src/modules/notifications/storedPushGateway';
import { createRateLimiter } from '../../../backend/src/rateLimiter';
import { createSocketServer } from '../../../backend/src/realtime/socketServer';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../../../dev/databaseAdmin';
import { createDevConfig } from '../../../dev/devConfig';
import { createMemoryImageStore } from '../../../dev/fakes/backend/memoryImageStore';
import { createRecordingMailer } from '../../../dev/fakes/backend/recordingMailer';

const RATE_LIMIT_MULTIPLIER = 1000;

type Operation = (backend: { url: string }) => Promise<void>;

async function runBackend(databaseUrl: string, operation: Operation): Promise<void> {
  const logger = createLogger('error');
  await migrateDatabase(databaseUrl, logger);
  const labelerPool = await startLabelerPool(logger);
  const pool = createPool(databaseUrl, logger);
  const repositories = createPostgresRepositories(pool);
  const io = createSocketServer();
  const app = createApp({
    clock,
    config: { ...createDevConfig('http://localhost'), rateLimitMultiplier: RATE_LIMIT_MULTIPLIER },
    imageStore: createMemoryImageStore(),
    io,
    labelPhoto: labelerPool.labelPhoto,
    logger,
    mailer: createRecordingMailer(),
    processUpload: labelerPool.processUpload,
    pushGateway: createStoredPushGateway({ clock, io, repositories }),
    rateLimiter: createRateLimiter(RATE_LIMIT_MULTIPLIER),
    repositories,
  });
  try {
    await operation({ url: `http://127.0.0.1:${await app.listen(0, '127.0.0.1')}` });
  } finally {
    await app.close();
    await Promise.all([labelerPool.close(), pool.end()]);
  }
}

/** Runs `operation` against a backend with the real labeler and a temporary database. */
export async function runWithTemporaryBackend(operation: Operation): Promise<void> {
  const databaseName = `samesky_evaluation_${process.pid}`;
  await createDatabaseIfAbsent(databaseName);
  try {
    await runBackend(getDatabaseUrl(databaseName), operation);
  } finally {
    await dropDatabase(databaseName);
  }
}
