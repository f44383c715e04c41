import { Portal } from '@gorhom/portal';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';

import { useBackButton } from '../../shared/hooks/useBackButton';
import type { OverlayProps } from '../../shared/shell/ShellContext';
import { BottomSheetSurface } from './BottomSheetSurface';
import { useOverlayRegistration } from './openOverlays';

export function PhoneOverlay({
  accessibilityLabel,
  testID,
  variant,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const overlayId = useId();
  useBackButton(onClose);
  useOverlayRegistration();
  return (
    <Portal>
      <View
        // The portal host renders its nodes without keys, and would reuse a closed overlay's views.
        key={overlayId}
        testID={testID}
        role="dialog"
        // A native `View` ignores `aria-modal`.
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        aria-label={accessibilityLabel}
        className="absolute inset-0"
      >
        {variant === 'sheet' ? (
          <BottomSheetSurface onClose={onClose}>{children}</BottomSheetSurface>
        ) : (
          children
        )}
      </View>
    </Portal>
  );
}
