import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { BACKEND_DIRECTORY } from '../../backend/src/paths';

const ENTRY_FILE = path.join(BACKEND_DIRECTORY, 'dist/main.js');

export const BASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://samesky.test',
  MAIL_FROM: 'hello@samesky.test',
};

interface BuiltBackend {
  process: ChildProcess;
  /** Resolves to the URL once the backend listens. */
  listening: Promise<string>;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production build on loopback. `launcher` is a command that runs it, such as `taskset`. */
export function spawnBuiltBackend(
  environment: Record<string, string>,
  handleLogLine: (line: string) => void,
  launcher: string[] = [],
): BuiltBackend {
  const [command, ...commandArguments] = [...launcher, process.execPath, ENTRY_FILE];
  const child = spawn(command, commandArguments, {
    env: { ...BASE_ENVIRONMENT, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exit = once(child, 'close');
  const errorLines: string[] = [];
  createInterface({ input: child.stderr })
    .on('line', handleLogLine)
    .on('line', line => errorLines.push(line));

  return {
    process: child,
    listening: new Promise((resolve, reject) => {
      createInterface({ input: child.stdout }).on('line', line => {
        handleLogLine(line);
        const port = /"port":(\d+),"msg":"Listening"/.exec(line)?.[1];
        if (port) resolve(`http://127.0.0.1:${port}`);
      });
      exit.then(
        () =>
          reject(new Error(`${ENTRY_FILE} exited before it listened: ${errorLines.join('\n')}`)),
        reject,
      );
    }),
    async stop(signal) {
      child.kill(signal);
      await exit;
      return child.exitCode;
    },
  };
}
