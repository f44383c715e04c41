import path from 'node:path';

import { createApp } from './app';
import { systemClock as clock } from './clock';
import { loadConfig } from './config';
import { migrateDatabase } from './database/migrateDatabase';
import { assertDatabaseReachable, createPool } from './database/pool';
import { createPostgresRepositories } from './database/repositories';
import { createWebRouter } from './http/webRouter';
import { JOBS } from './jobs/jobs';
import { scheduleJobs } from './jobs/scheduler';
import { startLabelerPool } from './labeler/labelerPool';
import { createLogger } from './logger';
import { createSmtpMailer } from './modules/email/mailer';
import { createDiskImageStore } from './modules/images/imageStore';
import { createStoredPushGateway } from './modules/notifications/storedPushGateway';
import { BACKEND_DIRECTORY } from './paths';
import { createRateLimiter } from './rateLimiter';
import { createSocketServer } from './realtime/socketServer';
import { exitWithError, handleShutdownSignals } from './shutdown';

const WEB_DIRECTORY = path.join(BACKEND_DIRECTORY, '../dist/web');

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger('info');
  const pool = createPool(config.databaseUrl, logger);
  await assertDatabaseReachable(pool, config.databaseUrl);
  await migrateDatabase(config.databaseUrl, logger);

  const repositories = createPostgresRepositories(pool);
  const io = createSocketServer();
  const imageStore = await createDiskImageStore(config.imageDirectory);
  const labelerPool = await startLabelerPool(logger);
  const app = createApp(
    {
      clock,
      config,
      imageStore,
      io,
      labelPhoto: labelerPool.labelPhoto,
      logger,
      mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
      processUpload: labelerPool.processUpload,
      pushGateway: createStoredPushGateway({ clock, io, repositories }),
      rateLimiter: createRateLimiter(config.rateLimitMultiplier),
      repositories,
    },
    createWebRouter(WEB_DIRECTORY),
  );

  const port = await app.listen(config.port, config.host);
  const stopJobs = scheduleJobs(app.context, JOBS);
  logger.info({ port }, 'Listening');

  handleShutdownSignals(logger, async () => {
    stopJobs();
    await app.close();
    await Promise.all([labelerPool.close(), pool.end()]);
  });
}

main().catch(exitWithError);
