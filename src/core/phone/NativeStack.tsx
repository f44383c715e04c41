import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import type { RootStackProps } from '../../shared/shell/ShellContext';

const { Navigator } = createNativeStackNavigator();

export function NativeStack(stackProps: RootStackProps): ReactElement {
  return <Navigator {...stackProps} screenOptions={{ headerShown: false }} />;
}
