import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { KeyboardAvoider } from '../components/KeyboardAvoider';
import { useShell, type FormLayoutProps } from '../shell/ShellContext';

function PlainFormFrame({ children, footer }: FormLayoutProps): ReactElement {
  return (
    <KeyboardAvoider>
      <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      {footer}
    </KeyboardAvoider>
  );
}

/** Fills the part of a `Screen` below its header. */
export function FormLayout({ children, footer }: FormLayoutProps): ReactElement {
  const { FormFrame = PlainFormFrame } = useShell();
  return (
    <FormFrame footer={<View className="gap-3 px-5 pt-2">{footer}</View>}>
      <View className="gap-6 px-5 pb-6 pt-2">{children}</View>
    </FormFrame>
  );
}
