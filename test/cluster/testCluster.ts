import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createPool } from '../../backend/src/database/pool';
import { createLogger } from '../../backend/src/logger';
import { addCleanup } from '../../bench/support/cleanups';
import { startMailServer } from '../../bench/support/mailServer';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../../dev/databaseAdmin';
import { toTestUser, type TestUser } from '../factories/users';
import { spawnBuiltBackend } from './builtBackend';
import { startRedisServer } from './redisServer';

export { runCleanups as stopCluster } from '../../bench/support/cleanups';

async function startInstance(environment: Record<string, string>) {
  const logLines: string[] = [];
  const spawnOnPort = (port: string) =>
    spawnBuiltBackend({ ...environment, PORT: port }, line => logLines.push(line));
  let backend = spawnOnPort('0');
  addCleanup(() => backend.stop('SIGKILL'));
  const url = await backend.listening;

  return {
    url,
    logLines,
    /** The same user and session, with requests and sockets that go to this instance. */
    routeUser: (user: TestUser) => toTestUser(url, user.session),
    stop: (signal: NodeJS.Signals) => backend.stop(signal),

    async start() {
      backend = spawnOnPort(new URL(url).port);
      await backend.listening;
    },

    /** `series` is a metric's name with its labels. A series that does not exist yet counts 0. */
    async readMetric(series: string) {
      const { port } = JSON.parse(
        logLines.findLast(line => line.includes('Serving metrics')) ?? '',
      );
      const text = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
      const sample = text.split('\n').find(line => line.startsWith(`${series} `));
      return Number(sample?.slice(series.length) ?? 0);
    },
  };
}

/** Starts two instances at the same moment, on an empty database and a new Redis. */
export async function startCluster({ rateLimitMultiplier = 1 } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'samesky-cluster-'));
  addCleanup(() => rm(directory, { recursive: true }));
  const databaseName = `samesky_cluster_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfAbsent(databaseName);
  addCleanup(() => dropDatabase(databaseName));
  const pool = createPool(getDatabaseUrl(databaseName), createLogger('silent'), { max: 1 });
  addCleanup(() => pool.end());
  const redis = await startRedisServer(directory);
  addCleanup(redis.stop);
  const mailServer = await startMailServer();

  const environment = {
    DATABASE_URL: getDatabaseUrl(databaseName),
    IMAGE_DIRECTORY: path.join(directory, 'images'),
    METRICS_PORT: '0',
    RATE_LIMIT_MULTIPLIER: String(rateLimitMultiplier),
    REDIS_URL: redis.url,
    SMTP_URL: mailServer.url,
  };
  const [first, second] = await Promise.all([
    startInstance(environment),
    startInstance(environment),
  ]);
  return { environment, first, second, mailServer, pool, redis };
}

export type TestCluster = Awaited<ReturnType<typeof startCluster>>;
