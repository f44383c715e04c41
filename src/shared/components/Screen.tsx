import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients } from '../theme/tokens';
import { Gradient } from './Gradient';
import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  children: ReactNode;
  /** Absolutely positioned artwork behind the content and the status bar. */
  backdrop?: ReactNode;
}

/** The root of every screen. It clears the status bar; content handles the bottom inset. */
export function Screen({ children, backdrop }: ScreenProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <Gradient colors={gradients.background} />
      {backdrop}
      <View
        pointerEvents="box-none"
        className="flex-1"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <OfflineBanner />
        {children}
      </View>
    </View>
  );
}
