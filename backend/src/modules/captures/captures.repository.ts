import type { Database } from '../../database/pool';

export interface CaptureRecord {
  id: string;
  userId: string;
  labels: string[];
  alternativeLabels: string[];
  lat: number | null;
  lng: number | null;
  createdAt: Date;
}

export interface CaptureRepository {}

export function createCaptureRepository(_database: Database): CaptureRepository {
  return {};
}
