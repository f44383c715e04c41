import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useBackButton } from '../../shared/hooks/useBackButton';
import type { OverlayProps } from '../../shared/shell/ShellContext';
import { BottomSheetSurface } from './BottomSheetSurface';

export function PhoneOverlay({
  accessibilityLabel,
  testID,
  variant,
  onClose,
  children,
}: OverlayProps): ReactElement {
  useBackButton(onClose);
  return (
    <Portal>
      <View
        testID={testID}
        role="dialog"
        aria-modal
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
