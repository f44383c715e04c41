import type { Pool } from 'pg';

import { systemClock as clock } from './clock';
import { loadConfig, type ServerConfig } from './config';
import type { AppContext } from './context';
import { assertDatabaseReachable, createPool } from './database/pool';
import { createPostgresRepositories } from './database/repositories';
import { createLogger, type Logger } from './logger';
import { createSmtpMailer } from './modules/email/mailer';
import { createDiskImageStore } from './modules/images/imageStore';
import { parseCommand, USAGE } from './modules/moderation/commandLine';
import { createStoredPushGateway } from './modules/notifications/storedPushGateway';
import { createRateLimiter } from './rateLimiter';
import { createSocketServer } from './realtime/socketServer';
import { exitWithError } from './shutdown';
import { createTaskTracker } from './taskTracker';

function rejectImage(): never {
  throw new Error('The moderation tool does not load the labeler');
}

/** The server's context without the labeler. Its socket server listens on no port. */
async function createContext(
  config: ServerConfig,
  pool: Pool,
  logger: Logger,
): Promise<AppContext> {
  const repositories = createPostgresRepositories(pool);
  const io = createSocketServer();
  return {
    clock,
    config,
    imageStore: await createDiskImageStore(config.imageDirectory),
    io,
    labelPhoto: rejectImage,
    logger,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    processUpload: rejectImage,
    pushGateway: createStoredPushGateway({ clock, io, repositories }),
    rateLimiter: createRateLimiter(config.rateLimitMultiplier),
    repositories,
    tasks: createTaskTracker(logger),
  };
}

async function main(): Promise<void> {
  const runCommand = parseCommand(process.argv.slice(2));
  if (!runCommand) {
    console.log(USAGE);
    return;
  }

  const config = loadConfig(process.env);
  const logger = createLogger('warn');
  const pool = createPool(config.databaseUrl, logger);
  await assertDatabaseReachable(pool, config.databaseUrl);
  const context = await createContext(config, pool, logger);

  console.log(await runCommand(context));
  await context.tasks.waitUntilIdle();
  await pool.end();
}

main().catch(exitWithError);
