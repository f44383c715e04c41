import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '../../src/shared/navigation/insets';

/** The browser itself moves the page clear of an on-screen keyboard. */
export function BrowserKeyboardAvoider({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomInset();
  return (
    <View className="flex-1" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
