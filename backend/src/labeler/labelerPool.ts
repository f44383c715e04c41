import path from 'node:path';

import { range } from 'es-toolkit';
import { Piscina } from 'piscina';

import { AppError } from '../appError';
import type { ProcessUpload } from '../imaging/encodeUpload';
import type { Logger } from '../logger';
import type { LabelPhoto } from './photoReading';
import type { WorkerResult, WorkerTask } from './workerProtocol';

const RETRY_AFTER_MS = 3000;
/** Keeps a slow conversion from using up its own task's time in the queue. */
const CONVERTED_TASK_MIN_TIMEOUT_MS = 1000;
/** Workers yield the processor to the main thread, which delivers messages. */
const WORKER_NICE_INCREMENT = process.platform === 'linux' ? 5 : 0;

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
  // Each further worker adds 250 MB, which leaves too little of 1 GB for decoding a HEIC file.
  workerCount: 1,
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

function isHeifContainer(file: Buffer): boolean {
  return file.toString('latin1', 4, 8) === 'ftyp';
}

async function runOnWorker<Value>(
  workers: Piscina,
  name: string,
  task: WorkerTask,
): Promise<Value> {
  const result: WorkerResult<Value> = await workers.run(task, { name });
  if (result.status === 'expired') throw createBusyError('The task timed out in the labeler queue');
  if (result.status === 'refused') throw new AppError(result.code, result.message);
  return result.value;
}

async function convertHeifTask(heifWorkers: Piscina, task: WorkerTask): Promise<WorkerTask> {
  const file = await runOnWorker<Uint8Array>(heifWorkers, 'convertToPng', task);
  return {
    file,
    startDeadline: Math.max(task.startDeadline, Date.now() + CONVERTED_TASK_MIN_TIMEOUT_MS),
  };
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

  function createWorkers(name: string, minThreads: number, maxThreads: number): Piscina {
    return new Piscina({
      filename: workerPath,
      name,
      execArgv,
      minThreads,
      maxThreads,
      niceIncrement: WORKER_NICE_INCREMENT,
      stricterFIFO: true,
    }).on('error', (error: unknown) => logger.error({ error }, 'A labeler worker failed'));
  }

  const modelWorkers = createWorkers('prepareWorker', workerCount, workerCount);
  // The HEIC decoder never returns its WebAssembly memory, so its thread exits when it is idle.
  const heifWorkers = createWorkers('convertToPng', 0, 1);
  let pendingTaskCount = 0;

  async function submitTask<Value>(name: string, file: Buffer): Promise<Value> {
    if (pendingTaskCount >= workerCount + maxQueueLength) {
      throw createBusyError(`The labeler queue is at its limit of ${maxQueueLength} tasks`);
    }
    const task: WorkerTask = { file, startDeadline: Date.now() + queueTimeoutMs };
    pendingTaskCount += 1;
    try {
      const decodableTask = isHeifContainer(file) ? await convertHeifTask(heifWorkers, task) : task;
      return await runOnWorker(modelWorkers, name, decodableTask);
    } finally {
      pendingTaskCount -= 1;
    }
  }

  // A worker takes one task at a time, so each of these reaches a different worker.
  await Promise.all(range(workerCount).map(() => modelWorkers.run(null)));

  return {
    labelPhoto: file => submitTask('labelPhoto', file),
    processUpload: file => submitTask('processUpload', file),
    async close() {
      await heifWorkers.close();
      await modelWorkers.close();
    },
  };
}
