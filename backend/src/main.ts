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
import { createMetrics } from './metrics/metrics';
import { startMetricsServer } from './metrics/metricsServer';
import { createSmtpMailer } from './modules/email/mailer';
import { createDiskImageStore } from './modules/images/imageStore';
import { createStoredPushGateway } from './modules/notifications/storedPushGateway';
import { BACKEND_DIRECTORY } from './paths';
import { createRateLimiter } from './rateLimiter';
import { createSocketServer } from './realtime/socketServer';
import { connectRedis } from './redis/connectRedis';
import { watchCluster } from './redis/watchCluster';
import { exitWithError, handleShutdownSignals } from './shutdown';

const WEB_DIRECTORY = path.join(BACKEND_DIRECTORY, '../dist/web');
/** A batch of sends runs up to four short queries at once, and a locked chat holds one connection. */
const SEND_POOL_SIZE = { min: 4, max: 8 };

async function main(): Promise<void> {
  const config = loadConfig(process.env);
  const logger = createLogger('info');
  const pool = createPool(config.databaseUrl, logger);
  await assertDatabaseReachable(pool, config.databaseUrl);
  await migrateDatabase(config.databaseUrl, logger);

  const repositories = createPostgresRepositories(pool);
  const sendPool = createPool(config.databaseUrl, logger, SEND_POOL_SIZE);
  const io = createSocketServer();
  const redis = config.redisUrl ? await connectRedis(config.redisUrl, io, logger) : undefined;
  const metrics = createMetrics({ io, pools: { general: pool, send: sendPool }, redis });
  const imageStore = await createDiskImageStore(config.imageDirectory);
  const labelerPool = await startLabelerPool(logger, { workerCount: config.labelerWorkerCount });
  const app = createApp(
    {
      clock,
      config,
      imageStore,
      io,
      labelPhoto: labelerPool.labelPhoto,
      logger,
      mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
      metrics,
      processUpload: labelerPool.processUpload,
      pushGateway: createStoredPushGateway({ clock, io, repositories }),
      rateLimiter: createRateLimiter(config.rateLimitMultiplier, redis),
      repositories,
      sendRepositories: createPostgresRepositories(sendPool),
    },
    createWebRouter(WEB_DIRECTORY),
  );

  const stopWatchingCluster = redis && watchCluster(app.context, redis);
  if (config.metricsPort !== undefined) {
    const { address, port } = await startMetricsServer(
      metrics.registry,
      config.metricsPort,
      config.metricsHost,
    );
    logger.info({ address, port }, 'Serving metrics');
  }
  const port = await app.listen(config.port, config.host);
  const stopJobs = scheduleJobs(app.context, JOBS);
  logger.info({ port }, 'Listening');

  handleShutdownSignals(logger, async () => {
    stopJobs();
    await app.close();
    stopWatchingCluster?.();
    await Promise.all([labelerPool.close(), pool.end(), sendPool.end(), redis?.close()]);
  });
}

main().catch(exitWithError);
