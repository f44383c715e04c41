import type { Pool } from 'pg';

import { createApp } from '../../backend/src/app';
import type { AppConfig } from '../../backend/src/config';
import { createPool } from '../../backend/src/database/pool';
import { createPostgresRepositories } from '../../backend/src/database/repositories';
import { JOBS } from '../../backend/src/jobs/jobs';
import { createLogger } from '../../backend/src/logger';
import { createStoredPushGateway } from '../../backend/src/modules/notifications/storedPushGateway';
import { createRateLimiter } from '../../backend/src/rateLimiter';
import { createSocketServer } from '../../backend/src/realtime/socketServer';
import { createDevConfig } from '../../dev/devConfig';
import { createFakeClock } from '../../dev/fakes/backend/fakeClock';
import { createFakeLabeler } from '../../dev/fakes/backend/fakeLabeler';
import { createMemoryImageStore } from '../../dev/fakes/backend/memoryImageStore';
import { createRecordingMailer } from '../../dev/fakes/backend/recordingMailer';
import { createRecordingPushGateway } from '../../dev/fakes/backend/recordingPushGateway';
import { createMemoryRepositories } from '../../dev/memory/createMemoryRepositories';
import { createTestClient } from './testClient';
import { createWorkerDatabase, deleteAllRows } from './testDatabase';

export const STORES = ['postgres', 'memory'] as const;
type Store = (typeof STORES)[number];

async function startTestBackend(pool: Pool | null, configOverrides: Partial<AppConfig>) {
  const config = {
    ...createDevConfig('https://samesky.test'),
    rateLimitMultiplier: 1000,
    ...configOverrides,
  };
  const repositories = pool ? createPostgresRepositories(pool) : createMemoryRepositories();
  const clock = createFakeClock();
  const io = createSocketServer();
  const labeler = createFakeLabeler();
  const logLines: string[] = [];
  const fakes = {
    clock,
    imageStore: createMemoryImageStore(),
    mailer: createRecordingMailer(),
    pushGateway: createRecordingPushGateway(createStoredPushGateway({ clock, io, repositories })),
  };
  const app = createApp({
    ...fakes,
    config,
    io,
    labelPhoto: labeler.labelPhoto,
    logger: createLogger('info', { write: line => logLines.push(line) }),
    processUpload: labeler.processUpload,
    rateLimiter: createRateLimiter(config.rateLimitMultiplier),
    repositories,
  });
  const url = `http://127.0.0.1:${await app.listen(0, '127.0.0.1')}`;

  return {
    ...fakes,
    url,
    labeler,
    logLines,
    context: app.context,
    /** Sends requests without a token. */
    anonymous: createTestClient(url),
    close: app.close,

    /** Moves the clock, then runs every scheduled job once. */
    async advanceTime(durationMs: number) {
      await app.context.tasks.waitUntilIdle();
      clock.advanceBy(durationMs);
      for (const job of JOBS) await job.run(app.context);
      await app.context.tasks.waitUntilIdle();
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>> & {
  /** Only on the `postgres` store. */
  pool: Pool;
};

/** Gives each test of the enclosing block a running backend with no data. */
export function setUpTestBackend(store: Store = 'postgres', config: Partial<AppConfig> = {}) {
  const backend = {} as TestBackend;

  if (store === 'postgres') {
    beforeAll(async () => {
      backend.pool = createPool(await createWorkerDatabase(), createLogger('silent'));
    });
    beforeEach(() => deleteAllRows(backend.pool));
    afterAll(() => backend.pool.end());
  }
  beforeEach(async () => {
    Object.assign(backend, await startTestBackend(backend.pool ?? null, config));
  });
  afterEach(() => backend.close());

  return backend;
}
