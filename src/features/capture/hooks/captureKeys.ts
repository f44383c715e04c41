import { queryKeys } from '../../../shared/api/queryKeys';

export const captureKeys = {
  recent: () => ['recentCaptures'] as const,
  capture: (captureId: string) => ['capture', captureId] as const,
  suggestions: (captureId: string) => [...queryKeys.suggestions(), captureId] as const,
};
