import path from 'node:path';
import { parseArgs } from 'node:util';

import { exitWithError } from '../../backend/src/shutdown';
import { evaluateTopics } from './evaluateTopics';
import { evaluateTitles } from './titles/evaluateTitles';
import { resolveSubsetDirectory } from './topics/photoSet';

const USAGE = `Usage: npm run labeler:evaluate -- <directory> [options]

<directory> holds validation/ and titles/, and train/ for --unseen-sources.

  --only <titles|topics>     Report one of the two parts
  --unseen-sources           Also retrain without each topic's second source and test on it (slow)
  --exclude-source <source>  Leave a source out of the topic figures; repeatable`;

async function runEvaluation(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string' },
      'unseen-sources': { type: 'boolean', default: false },
      'exclude-source': { type: 'string', multiple: true, default: [] },
    },
  });
  const [directory] = positionals;
  const isValidPart = [undefined, 'titles', 'topics'].includes(values.only);
  if (!directory || positionals.length > 1 || !isValidPart) throw new Error(USAGE);
  const photoDirectory = path.dirname(resolveSubsetDirectory(directory, 'validation'));

  // Titles come first, so that the topic evaluation does not count toward the peak memory.
  if (values.only !== 'topics') await evaluateTitles(photoDirectory);
  if (values.only !== 'titles') {
    await evaluateTopics({
      photoDirectory,
      excludedSources: values['exclude-source'],
      includeUnseenSources: values['unseen-sources'],
    });
  }
}

runEvaluation().catch(exitWithError);
