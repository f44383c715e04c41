import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import { dependencies } from '../backend/package.json';
import { exitWithError } from '../backend/src/shutdown';

const OUTPUT_DIRECTORY = 'backend/dist';

async function main(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await build({
    entryPoints: {
      main: 'backend/src/main.ts',
      moderate: 'backend/src/moderate.ts',
      'labeler.worker': 'backend/src/labeler/labeler.worker.ts',
    },
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    // The contract is TypeScript source, so it is the one dependency that is compiled in.
    external: Object.keys(dependencies)
      .filter(name => name !== '@samesky/contract')
      .concat('@samesky/backend'),
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    logLevel: 'info',
  });
}

main().catch(exitWithError);
