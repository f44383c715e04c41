import type { Pool } from 'pg';
import { Counter, Gauge, Histogram, Registry } from 'prom-client';

import type { SocketServer } from '../realtime/socketServer';
import type { RedisConnection } from '../redis/connectRedis';

/** Every label has a small, fixed set of values: none holds an id, a URL or users' text. */
export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  /** `outcome` is `ok` or an error code. */
  socketEvents: Counter<'event' | 'outcome'>;
  sendDuration: Histogram;
  jobRuns: Counter<'name'>;
}

interface MetricSources {
  io: SocketServer;
  /** By the value of the `pool` label. */
  pools: Record<string, Pool>;
  redis?: RedisConnection;
}

function registerGauges(registry: Registry, { io, pools, redis }: MetricSources): void {
  const registers = [registry];
  new Gauge({
    name: 'samesky_connected_sockets',
    help: 'Authenticated sockets on this instance',
    registers,
    collect() {
      this.set(io.sockets.sockets.size);
    },
  });
  new Gauge({
    name: 'samesky_database_waiting_queries',
    help: 'Queries and transactions that wait for a PostgreSQL connection',
    labelNames: ['pool'],
    registers,
    collect() {
      for (const [name, pool] of Object.entries(pools)) this.set({ pool: name }, pool.waitingCount);
    },
  });
  if (!redis) return;
  new Gauge({
    name: 'samesky_redis_available',
    help: '1 while this instance is connected to Redis, otherwise 0',
    registers,
    collect() {
      this.set(Number(redis.isAvailable()));
    },
  });
}

export function createMetrics(sources: MetricSources): Metrics {
  const registry = new Registry();
  const registers = [registry];
  registerGauges(registry, sources);
  return {
    registry,
    requestDuration: new Histogram({
      name: 'samesky_http_request_duration_seconds',
      help: 'Duration of API requests',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    socketEvents: new Counter({
      name: 'samesky_socket_events_total',
      help: 'Handshakes and client events, by outcome',
      labelNames: ['event', 'outcome'],
      registers,
    }),
    jobRuns: new Counter({
      name: 'samesky_job_runs_total',
      help: 'Scheduled jobs that this instance completed',
      labelNames: ['name'],
      registers,
    }),
    sendDuration: new Histogram({
      name: 'samesky_message_send_duration_seconds',
      help: 'Time from the arrival of message.send to its message.status',
      registers,
    }),
  };
}
