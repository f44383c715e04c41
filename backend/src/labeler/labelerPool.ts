import { availableParallelism } from 'node:os';
import path from 'node:path';

import { range } from 'es-toolkit';
import { Piscina } from 'piscina';

import { AppError } from '../appError';
import type { ProcessUpload } from '../imaging/encodeUpload';
import type { Logger } from '../logger';
import type { LabelPhoto } from './photoReading';
import type { WorkerResult, WorkerTask } from './workerProtocol';

const RETRY_AFTER_MS = 3000;
/** Workers yield the processor to the main thread, which delivers messages. */
const WORKER_NICE_INCREMENT = process.platform === 'linux' ? 10 : 0;

export interface LabelerPoolOptions {
  workerPath: string;
  /** Node.js options of the workers. By default they inherit those of the process. */
  execArgv?: string[];
  workerCount: number;
  /** The number of tasks that may wait for a worker. */
  maxQueueLength: number;
  queueTimeoutMs: number;
}

const DEFAULT_OPTIONS: LabelerPoolOptions = {
  // The worker is this module's sibling both as source and in the build.
  workerPath: path.join(__dirname, `labeler.worker${path.extname(__filename)}`),
  // Each worker holds its own copy of the models; two keep the process under 1 GB.
  workerCount: Math.min(availableParallelism(), 2),
  maxQueueLength: 24,
  // With the task's own time, this stays well below the client's REQUEST_TIMEOUT_MS.
  queueTimeoutMs: 8000,
};

export interface LabelerPool {
  labelPhoto: LabelPhoto;
  processUpload: ProcessUpload;
  close(): Promise<void>;
}

function createBusyError(message: string): AppError {
  return new AppError('SERVER_BUSY', message, { retryAfterMs: RETRY_AFTER_MS });
}

/** Resolves once the workers have loaded their models. Piscina replaces a worker that exits. */
export async function startLabelerPool(
  logger: Logger,
  options: Partial<LabelerPoolOptions> = {},
): Promise<LabelerPool> {
  const { workerPath, execArgv, workerCount, maxQueueLength, queueTimeoutMs } = {
    ...DEFAULT_OPTIONS,
    ...options,
  };
  const piscina = new Piscina({
    filename: workerPath,
    name: 'prepareWorker',
    execArgv,
    minThreads: workerCount,
    maxThreads: workerCount,
    niceIncrement: WORKER_NICE_INCREMENT,
    stricterFIFO: true,
  });
  piscina.on('error', (error: unknown) => logger.error({ error }, 'A labeler worker failed'));
  let pendingTaskCount = 0;

  async function runTask<Value>(name: string, file: Buffer): Promise<Value> {
    if (pendingTaskCount >= workerCount + maxQueueLength) {
      throw createBusyError(`The labeler queue is at its limit of ${maxQueueLength} tasks`);
    }
    pendingTaskCount += 1;
    const task: WorkerTask = { file, startDeadline: Date.now() + queueTimeoutMs };
    const result: WorkerResult<Value> = await piscina.run(task, { name }).finally(() => {
      pendingTaskCount -= 1;
    });
    if (result.status === 'expired') {
      throw createBusyError(`No labeler worker became free within ${queueTimeoutMs} ms`);
    }
    if (result.status === 'refused') throw new AppError(result.code, result.message);
    return result.value;
  }

  // A worker takes one task at a time, so each of these reaches a different worker.
  await Promise.all(range(workerCount).map(() => piscina.run(null)));

  return {
    labelPhoto: file => runTask('labelPhoto', file),
    processUpload: file => runTask('processUpload', file),
    close: () => piscina.close(),
  };
}
