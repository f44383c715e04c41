import { trigger } from 'react-native-haptic-feedback';

import type { HapticsAdapter } from '../adapters';

const FEEDBACK_TYPES = {
  impact: 'impactMedium',
  selection: 'selection',
  success: 'notificationSuccess',
} as const;

export function createHapticsAdapter(): HapticsAdapter {
  return { playEffect: effect => trigger(FEEDBACK_TYPES[effect]) };
}
