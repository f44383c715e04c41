import { once } from 'es-toolkit';

import type { Logger } from './logger';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Runs `releaseResources` on SIGINT or SIGTERM, then ends the process. */
export function handleShutdownSignals(logger: Logger, releaseResources: () => Promise<void>): void {
  const stopProcess = once(async (signal: NodeJS.Signals) => {
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await releaseResources();
    process.exit(0);
  });
  process.on('SIGINT', stopProcess);
  process.on('SIGTERM', stopProcess);
}

/** Prints the message of a start-up failure, without a stack trace, and ends the process. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof Error && error.message ? error.message : error);
  process.exit(1);
}
