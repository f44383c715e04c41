import type { Capture } from '@samesky/contract';

import type { NewCapture } from './captures.repository';

export function toCapture(capture: NewCapture, inviteToken: string | null = null): Capture {
  return {
    id: capture.id,
    userId: capture.userId,
    labels: capture.labels,
    alternativeLabels: capture.alternativeLabels,
    inviteToken,
    lat: capture.lat,
    lng: capture.lng,
    createdAt: capture.createdAt.toISOString(),
  };
}
