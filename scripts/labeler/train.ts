import { parseArgs } from 'node:util';

import {
  TOPIC_MODEL_DIRECTORY,
  writeTopicModel,
} from '../../backend/src/labeler/topics/topicModelFiles';
import { exitWithError } from '../../backend/src/shutdown';
import { listPhotos, resolveSubsetDirectory } from './topics/photoSet';
import { trainTopicModel } from './topics/trainTopicModel';

const USAGE = 'Usage: npm run labeler:train -- <directory> [--exclude-source <source>]...';

async function runTraining(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'exclude-source': { type: 'string', multiple: true, default: [] } },
  });
  const [photoDirectory] = positionals;
  if (!photoDirectory || positionals.length > 1) throw new Error(USAGE);

  const photos = await listPhotos(
    resolveSubsetDirectory(photoDirectory, 'train'),
    values['exclude-source'],
  );
  const model = await trainTopicModel(photos);
  await writeTopicModel(TOPIC_MODEL_DIRECTORY, model);
  console.log(`Trained ${model.topics.length} topics on ${photos.length} photos.`);
  console.log(`Wrote the model to ${TOPIC_MODEL_DIRECTORY}.`);
}

runTraining().catch(exitWithError);
