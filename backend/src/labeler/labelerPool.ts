import type { ProcessUpload } from '../imaging/encodeUpload';
import type { Logger } from '../logger';
import type { LabelPhoto } from './photoReading';

export interface LabelerPool {
  labelPhoto: LabelPhoto;
  processUpload: ProcessUpload;
  close(): Promise<void>;
}

/** Resolves once the workers have loaded their models. */
export async function startLabelerPool(_logger: Logger): Promise<LabelerPool> {
  throw new Error('startLabelerPool has no worker');
}
