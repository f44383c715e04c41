import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { KeyboardAvoider } from '../components/KeyboardAvoider';

interface FormLayoutProps {
  children: ReactNode;
  /** The submit button. It stays above the keyboard. */
  footer: ReactNode;
}

/** Fills the part of a `Screen` below its header. */
export function FormLayout({ children, footer }: FormLayoutProps): ReactElement {
  return (
    <KeyboardAvoider>
      <ScrollView
        contentContainerClassName="gap-6 px-5 pb-6 pt-2"
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      <View className="gap-3 px-5 pt-2">{footer}</View>
    </KeyboardAvoider>
  );
}
