import { execFileSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the script's standard output. A failure throws an error that contains its output. */
export function runNodeScript(
  scriptPath: string,
  args: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(process.execPath, [scriptPath, ...args], {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}
