import { createApp } from '../backend/src/app';
import { systemClock as clock } from '../backend/src/clock';
import type { AppDependencies } from '../backend/src/context';
import { JOBS } from '../backend/src/jobs/jobs';
import { scheduleJobs } from '../backend/src/jobs/scheduler';
import { startLabelerPool } from '../backend/src/labeler/labelerPool';
import type { Mailer } from '../backend/src/modules/email/mailer';
import { createStoredPushGateway } from '../backend/src/modules/notifications/storedPushGateway';
import { createRateLimiter } from '../backend/src/rateLimiter';
import { createSocketServer } from '../backend/src/realtime/socketServer';
import { handleShutdownSignals } from '../backend/src/shutdown';
import { createDevConfig } from './devConfig';
import { createMetroProxy, METRO_PORT, startMetro } from './metro';
import { seedIfEmpty } from './seed/seedIfEmpty';
import { TEST_LOGINS } from './seed/testLogins';

const PORT = Number(process.env.PORT ?? 3000);

const terminalMailer: Mailer = {
  async sendMail({ to, subject }) {
    console.log(`\nMail to ${to}: ${subject}\n`);
  },
};

function printInstructions(publicUrl: string): void {
  console.log(`
Samesky is running. Ctrl-C stops it.

  Web version  ${publicUrl}
  API          ${publicUrl}/api
  Phone        npm run android, or npm run ios (Metro is on port ${METRO_PORT})

Test logins: choose "I have an account"; the code appears in this terminal.
${TEST_LOGINS.map(({ email }) => `  ${email}`).join('\n')}
`);
}

/** Starts the backend with the real labeler on the given storage, and Metro. */
export async function startDevServer({
  imageStore,
  logger,
  repositories,
}: Pick<AppDependencies, 'imageStore' | 'logger' | 'repositories'>): Promise<void> {
  const metro = startMetro();
  process.on('exit', () => metro.kill());

  const config = createDevConfig(process.env.PUBLIC_URL ?? `http://localhost:${PORT}`);
  const io = createSocketServer();
  const labelerPool = await startLabelerPool(logger);
  const app = createApp(
    {
      clock,
      config,
      imageStore,
      io,
      labelPhoto: labelerPool.labelPhoto,
      logger,
      mailer: terminalMailer,
      processUpload: labelerPool.processUpload,
      pushGateway: createStoredPushGateway({ clock, io, repositories }),
      rateLimiter: createRateLimiter(config.rateLimitMultiplier),
      repositories,
    },
    createMetroProxy(),
  );

  await seedIfEmpty(app.context);
  await app.listen(PORT);
  const stopJobs = scheduleJobs(app.context, JOBS);
  printInstructions(config.publicUrl);

  handleShutdownSignals(logger, async () => {
    metro.kill();
    stopJobs();
    await app.close();
    await labelerPool.close();
  });
}
