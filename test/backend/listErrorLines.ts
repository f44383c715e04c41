import { levels } from 'pino';

export function listErrorLines(logLines: string[]): string[] {
  return logLines.filter(line => JSON.parse(line).level >= levels.values.error);
}
