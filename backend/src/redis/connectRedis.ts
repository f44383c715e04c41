import { createAdapter } from '@socket.io/redis-adapter';
import { createClient, type RedisClientType } from 'redis';

import type { Logger } from '../logger';
import type { SocketServer } from '../realtime/socketServer';

const RECONNECT_DELAY_MS = 250;
const PING_INTERVAL_MS = 1000;
/** With the pings, this detects a Redis that is unreachable but has not closed the connection. */
const SOCKET_TIMEOUT_MS = 5000;

export interface RedisConnection {
  /** For commands. It rejects them at once while it is disconnected. */
  client: RedisClientType;
  isAvailable(): boolean;
  /** Calls `listener` each time an outage ends. */
  addRecoveryListener(listener: () => void): void;
  /** Sends the commands that are still queued. */
  close(): Promise<void>;
}

/** The first attempt must succeed, so that a wrong address stops start-up. Later ones never end. */
async function connectClient(
  redisUrl: string,
  logger: Logger,
  { disableOfflineQueue }: { disableOfflineQueue: boolean },
): Promise<RedisClientType> {
  let state: 'starting' | 'connected' | 'reconnecting' = 'starting';
  const client: RedisClientType = createClient({
    url: redisUrl,
    disableOfflineQueue,
    pingInterval: PING_INTERVAL_MS,
    socket: {
      socketTimeout: SOCKET_TIMEOUT_MS,
      reconnectStrategy: () => state !== 'starting' && RECONNECT_DELAY_MS,
    },
  });
  client.on('ready', () => (state = 'connected'));
  client.on('error', (error: unknown) => {
    if (state !== 'connected') return;
    state = 'reconnecting';
    logger.warn({ error }, 'Redis connection failed');
  });

  try {
    return await client.connect();
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to Redis at ${new URL(redisUrl).host} (${message || code}). ` +
        'Start Redis, or set REDIS_URL to its address.',
      { cause },
    );
  }
}

/** The adapter ignores the promise of `publish`, so a rejection would end the process. */
function catchPublishErrors(client: RedisClientType, logger: Logger): void {
  const publishMessage = client.publish.bind(client);
  Object.assign(client, {
    publish: (channel: string, message: string | Buffer) =>
      publishMessage(channel, message).catch((error: unknown) => {
        if (client.isReady) logger.error({ error }, 'Redis refused a broadcast');
      }),
  });
}

/** Makes the broadcasts and room changes of `io` reach the sockets of every instance. */
export async function connectRedis(
  redisUrl: string,
  io: SocketServer,
  logger: Logger,
): Promise<RedisConnection> {
  const client = await connectClient(redisUrl, logger, { disableOfflineQueue: true });
  const subscriber = await connectClient(redisUrl, logger, { disableOfflineQueue: false });
  const isAvailable = (): boolean => client.isReady && subscriber.isReady;

  catchPublishErrors(client, logger);
  io.adapter(createAdapter(client, subscriber));

  return {
    client,
    isAvailable,

    addRecoveryListener(listener) {
      function handleReady(): void {
        if (isAvailable()) listener();
      }
      client.on('ready', handleReady);
      subscriber.on('ready', handleReady);
    },

    async close() {
      if (isAvailable()) await Promise.all([client.close(), subscriber.close()]);
    },
  };
}
