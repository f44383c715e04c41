import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useTabBarClearance } from '../../../shared/navigation/insets';

interface SelfieLayoutProps {
  children: ReactNode;
  /** Buttons, which stay above the tab bar. */
  actions: ReactNode;
}

/** Fills the Selfie tab below its header. */
export function SelfieLayout({ children, actions }: SelfieLayoutProps): ReactElement {
  const paddingBottom = useTabBarClearance();
  return (
    <View className="w-full max-w-md flex-1 self-center" style={{ paddingBottom }}>
      <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-5 pb-4">
        {children}
      </ScrollView>
      <View className="flex-row gap-3 px-5 pt-2">{actions}</View>
    </View>
  );
}
