import type { Clock } from './clock';
import type { AppConfig } from './config';
import type { Repositories } from './database/repositories';
import type { ProcessUpload } from './imaging/encodeUpload';
import type { LabelPhoto } from './labeler/photoReading';
import type { Logger } from './logger';
import type { Metrics } from './metrics/metrics';
import type { Mailer } from './modules/email/mailer';
import type { ImageStore } from './modules/images/imageStore';
import type { PushGateway } from './modules/notifications/pushGateway';
import type { RateLimiter } from './rateLimiter';
import type { SocketServer } from './realtime/socketServer';
import type { TaskTracker } from './taskTracker';

/** What an entry point passes to `createApp`. */
export interface AppDependencies {
  clock: Clock;
  config: AppConfig;
  imageStore: ImageStore;
  io: SocketServer;
  labelPhoto: LabelPhoto;
  logger: Logger;
  mailer: Mailer;
  metrics?: Metrics;
  processUpload: ProcessUpload;
  pushGateway: PushGateway;
  rateLimiter: RateLimiter;
  repositories: Repositories;
  /** On connections that only message sends use, so that HTTP requests cannot delay them. */
  sendRepositories?: Repositories;
}

/** The first parameter of every service function. */
export interface AppContext extends AppDependencies {
  tasks: TaskTracker;
}
