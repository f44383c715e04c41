import { randomUUID } from 'node:crypto';

import type { AppContext } from '../context';
import { resetConnections } from '../realtime/connections';
import type { RedisConnection } from './connectRedis';

const HEARTBEAT_INTERVAL_MS = 1000;
const HEARTBEAT_TIMEOUT_MS = 10_000;
/** Bounds how long a removal or a message on another instance goes unnoticed during an outage. */
const OUTAGE_RESET_INTERVAL_MS = 60_000;

/**
 * Redis stores no broadcasts, so events are lost while it is down, and when an instance crashes
 * between a commit and its broadcast. Both cases reset the connections: a client that reconnects
 * is authorized again and refetches. Returns the function to call before a graceful exit.
 */
export function watchCluster(context: AppContext, redis: RedisConnection): () => void {
  const { io, logger } = context;
  const ownId = randomUUID();
  const heartbeatTimes = new Map<string, number>();
  let outageDurationMs = 0;

  function handleEventLoss(reason: string): void {
    logger.warn({ reason }, 'Resetting connections');
    void resetConnections([...io.sockets.sockets.values()]);
  }

  function exchangeHeartbeats(): void {
    io.serverSideEmit('instance.heartbeat', ownId);
    for (const [instanceId, heartbeatTime] of heartbeatTimes) {
      if (performance.now() - heartbeatTime < HEARTBEAT_TIMEOUT_MS) continue;
      heartbeatTimes.delete(instanceId);
      handleEventLoss('Another instance stopped responding');
    }
  }

  function checkCluster(): void {
    if (redis.isAvailable()) {
      exchangeHeartbeats();
      return;
    }
    outageDurationMs += HEARTBEAT_INTERVAL_MS;
    if (outageDurationMs % OUTAGE_RESET_INTERVAL_MS === 0) handleEventLoss('Redis is unavailable');
  }

  io.on('instance.heartbeat', instanceId => heartbeatTimes.set(instanceId, performance.now()));
  io.on('instance.stopped', instanceId => heartbeatTimes.delete(instanceId));
  io.on('instance.reconnected', () => handleEventLoss('Another instance reconnected to Redis'));
  redis.addRecoveryListener(() => {
    outageDurationMs = 0;
    heartbeatTimes.clear();
    io.serverSideEmit('instance.reconnected');
    handleEventLoss('Redis is available again');
  });

  exchangeHeartbeats();
  const timer = setInterval(checkCluster, HEARTBEAT_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    io.serverSideEmit('instance.stopped', ownId);
  };
}
