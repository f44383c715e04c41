import { pino, type DestinationStream, type Level, type Logger } from 'pino';

export type { Logger };

/** Keeps an allowlist of fields, because a PostgreSQL error's `detail` can quote message text. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Writes JSON lines. Log an error under the key `error`; never log tokens or users' text. */
export function createLogger(level: Level | 'silent', destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
