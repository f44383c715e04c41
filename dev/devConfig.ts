import type { AppConfig } from '../backend/src/config';

export function createDevConfig(publicUrl: string): AppConfig {
  return {
    publicUrl,
    supportEmail: 'support@samesky.test',
    trustProxy: 0,
    isSelfieChatEnabled: true,
    rateLimitMultiplier: 1,
    androidCertificateFingerprints: [],
  };
}
