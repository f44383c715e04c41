import type { ErrorCode } from '@samesky/contract';

export interface WorkerTask {
  /** An encoded image. */
  file: Uint8Array;
  /** A worker refuses a task that is still queued at this time, in epoch milliseconds. */
  startDeadline: number;
}

/** A thrown `AppError` would lose its class and code between threads, so it travels as a value. */
export type WorkerResult<Value> =
  | { status: 'done'; value: Value }
  | { status: 'expired' }
  | { status: 'refused'; code: ErrorCode; message: string };
