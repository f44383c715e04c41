import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { collectDefaultMetrics, type Registry } from 'prom-client';

/** Serves `/metrics` on a port of its own, so that no proxy rule has to hide it from the public. */
export async function startMetricsServer(
  registry: Registry,
  port: number,
  host: string,
): Promise<AddressInfo> {
  collectDefaultMetrics({ register: registry });
  const handler = express();
  handler.get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });

  const server = handler.listen(port, host);
  await once(server, 'listening');
  return server.address() as AddressInfo;
}
