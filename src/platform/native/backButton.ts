import { BackHandler } from 'react-native';

import type { BackButtonAdapter } from '../adapters';

export function createBackButtonAdapter(): BackButtonAdapter {
  return {
    subscribeToPresses(listener) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();
        // This consumes the press, so that neither older listeners nor navigation receive it.
        return true;
      });
      return () => subscription.remove();
    },
  };
}
