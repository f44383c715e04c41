import type { HapticEffect, HapticsAdapter } from '../../src/platform/adapters';

const VIBRATION_PATTERNS_MS: Record<HapticEffect, number[]> = {
  impact: [15],
  selection: [5],
  success: [10, 60, 20],
};

export function createHapticsAdapter(): HapticsAdapter {
  return {
    playEffect(effect) {
      // Chromium logs an error for a vibration before the first user interaction.
      if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) {
        navigator.vibrate(VIBRATION_PATTERNS_MS[effect]);
      }
    },
  };
}
