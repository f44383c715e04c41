import type { IncomingMessage } from 'node:http';

import proxyAddress from 'proxy-addr';

import type { AppConfig } from '../config';
import type { AppContext } from '../context';

/** Gives the result of Express's `request.ip`, which an upgrade request does not have. */
function getUpgradeIp(request: IncomingMessage, trustProxy: AppConfig['trustProxy']): string {
  return proxyAddress(
    request,
    Array.isArray(trustProxy) ? trustProxy : (_address, hopIndex) => hopIndex < trustProxy,
  );
}

/** Refuses a flood of connections before the WebSocket upgrade, and so before any query. */
export function limitHandshakes({ config, io, rateLimiter }: AppContext): void {
  io.engine.use((request: IncomingMessage, _response: unknown, next: (error?: unknown) => void) => {
    rateLimiter
      .enforceLimit('handshakesPerIp', getUpgradeIp(request, config.trustProxy))
      .then(next, next);
  });
}
