import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

import type { Adapters } from '../platform/adapters';
import type { Shell } from '../shared/shell/ShellContext';
import { AppRoot } from './AppRoot';
import { NativeStack } from './phone/NativeStack';
import { PhoneFormFrame } from './phone/PhoneFormFrame';
import { PhoneKeyboardAvoider } from './phone/PhoneKeyboardAvoider';
import { PhoneKeyboardProvider } from './phone/PhoneKeyboardProvider';
import { PhoneOverlay } from './phone/PhoneOverlay';

const PHONE_SHELL: Shell = {
  RootStack: NativeStack,
  Overlay: PhoneOverlay,
  KeyboardAvoider: PhoneKeyboardAvoider,
  FormFrame: PhoneFormFrame,
};

/** The phone app. */
export function App({ adapters }: { adapters: Adapters }): ReactElement {
  return (
    <PhoneKeyboardProvider>
      <StatusBar barStyle="light-content" />
      <AppRoot adapters={adapters} shell={PHONE_SHELL} />
    </PhoneKeyboardProvider>
  );
}
