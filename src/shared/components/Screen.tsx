import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePane } from '../shell/PaneContext';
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
  const { contentMaxWidth, isSecondary } = usePane();
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <Gradient colors={isSecondary ? gradients.secondaryPane : gradients.background} />
      {backdrop}
      <View
        pointerEvents="box-none"
        className="w-full flex-1 self-center"
        style={{
          maxWidth: contentMaxWidth,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        }}
      >
        {!isSecondary && <OfflineBanner />}
        {children}
      </View>
    </View>
  );
}
