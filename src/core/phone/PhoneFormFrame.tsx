import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../shared/navigation/insets';
import type { FormLayoutProps } from '../../shared/shell/ShellContext';
import { KEYBOARD_GAP } from './PhoneKeyboardAvoider';

/** Below the caret: the field's padding, and two lines of its hint or error. */
const CARET_CLEARANCE = 64;

/** iOS does not scroll a focused field into view when its scroll view merely shrinks. */
export function PhoneFormFrame({ children, footer }: FormLayoutProps): ReactElement {
  const paddingBottom = useBottomInset() - KEYBOARD_GAP;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View className="flex-1" style={{ paddingBottom }}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: paddingBottom }}>
        <View
          className="bg-backgroundEnd"
          style={{ paddingBottom: KEYBOARD_GAP }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </View>
  );
}
