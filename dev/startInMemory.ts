import { createLogger } from '../backend/src/logger';
import { exitWithError } from '../backend/src/shutdown';
import { createMemoryImageStore } from './fakes/backend/memoryImageStore';
import { createMemoryRepositories } from './memory/createMemoryRepositories';
import { startDevServer } from './startDevServer';

startDevServer({
  imageStore: createMemoryImageStore(),
  logger: createLogger('warn'),
  repositories: createMemoryRepositories(),
}).catch(exitWithError);
