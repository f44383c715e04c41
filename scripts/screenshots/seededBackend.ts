import path from 'node:path';

import { createApp } from '../../backend/src/app';
import { systemClock as clock } from '../../backend/src/clock';
import { createWebRouter } from '../../backend/src/http/webRouter';
import { createLogger } from '../../backend/src/logger';
import { discoverJobs } from '../../backend/src/modules/discover/discover.jobs';
import { createStoredPushGateway } from '../../backend/src/modules/notifications/storedPushGateway';
import { createRateLimiter } from '../../backend/src/rateLimiter';
import { createSocketServer } from '../../backend/src/realtime/socketServer';
import { createDevConfig } from '../../dev/devConfig';
import { createFakeLabeler, type FakeLabeler } from '../../dev/fakes/backend/fakeLabeler';
import { createMemoryImageStore } from '../../dev/fakes/backend/memoryImageStore';
import {
  createRecordingMailer,
  type RecordingMailer,
} from '../../dev/fakes/backend/recordingMailer';
import { createMemoryRepositories } from '../../dev/memory/createMemoryRepositories';
import { seedIfEmpty } from '../../dev/seed/seedIfEmpty';

const RATE_LIMIT_MULTIPLIER = 1000;

export interface SeededBackend {
  url: string;
  labeler: FakeLabeler;
  mailer: RecordingMailer;
  close(): Promise<void>;
}

/** The in-memory server with the dev seed and fixed labels. It serves the built web version. */
export async function startSeededBackend(): Promise<SeededBackend> {
  const io = createSocketServer();
  const labeler = createFakeLabeler();
  const mailer = createRecordingMailer();
  const repositories = createMemoryRepositories();
  const app = createApp(
    {
      clock,
      config: {
        ...createDevConfig('https://samesky.test'),
        rateLimitMultiplier: RATE_LIMIT_MULTIPLIER,
      },
      imageStore: createMemoryImageStore(),
      io,
      labelPhoto: labeler.labelPhoto,
      logger: createLogger('warn'),
      mailer,
      processUpload: labeler.processUpload,
      pushGateway: createStoredPushGateway({ clock, io, repositories }),
      rateLimiter: createRateLimiter(RATE_LIMIT_MULTIPLIER),
      repositories,
    },
    createWebRouter(path.resolve('dist/web')),
  );
  await seedIfEmpty(app.context);
  for (const job of discoverJobs) await job.run(app.context);
  const url = `http://127.0.0.1:${await app.listen(0, '127.0.0.1')}`;
  return { url, labeler, mailer, close: app.close };
}
