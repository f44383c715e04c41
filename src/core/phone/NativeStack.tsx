import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RootStackProps } from '../../shared/shell/ShellContext';
import { useIsOverlayOpen } from './openOverlays';

const { Navigator } = createNativeStackNavigator();

export function NativeStack(stackProps: RootStackProps): ReactElement {
  // Android has no modal views, so TalkBack would read the screen behind an overlay.
  const isOverlayOpen = useIsOverlayOpen();
  return (
    <View testID="screens" collapsable={false} aria-hidden={isOverlayOpen} className="flex-1">
      <Navigator {...stackProps} screenOptions={{ headerShown: false }} />
    </View>
  );
}
