import type { IncomingMessage } from 'node:http';

import { asyncNoop } from 'es-toolkit';
import proxyAddress from 'proxy-addr';

import { createBatcher } from '../batcher';
import type { AppConfig } from '../config';
import type { AppContext } from '../context';

/** Other work runs between turns, so a crowd that connects at once does not stall messages. */
const UPGRADES_PER_TURN = 25;

/** Gives the result of Express's `request.ip`, which an upgrade request does not have. */
function getUpgradeIp(request: IncomingMessage, trustProxy: AppConfig['trustProxy']): string {
  return proxyAddress(
    request,
    Array.isArray(trustProxy) ? trustProxy : (_address, hopIndex) => hopIndex < trustProxy,
  );
}

/** Refuses a flood of connections before the WebSocket upgrade, and so before any query. */
export function limitHandshakes({ config, io, rateLimiter }: AppContext): void {
  const waitForTurn = createBatcher(UPGRADES_PER_TURN, asyncNoop);

  io.engine.use((request: IncomingMessage, _response: unknown, next: (error?: unknown) => void) => {
    rateLimiter
      .enforceLimit('handshakesPerIp', getUpgradeIp(request, config.trustProxy))
      .then(waitForTurn)
      .then(next, next);
  });
}
