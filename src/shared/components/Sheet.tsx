import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '../hooks/useBackButton';
import { useBottomInset } from '../navigation/insets';
import { colors, radii } from '../theme/tokens';
import { Text } from './Text';

const SURFACE_STYLE = {
  backgroundColor: colors.raised,
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
};
const BACKDROP_STYLE = { backgroundColor: colors.backdrop };
const INSTANT_ANIMATION = { duration: 1 };

interface SheetProps {
  children: ReactNode;
  title?: string;
  /** Called when the user dismisses the sheet. It must unmount the sheet. */
  onClose(): void;
}

function SheetBackdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      style={[backdropProps.style, BACKDROP_STYLE]}
      opacity={1}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('close')}
      accessibilityHint={t('closeSheetHint')}
    />
  );
}

function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-3">
      <View className="h-1 w-10 rounded-full bg-pressed" />
    </View>
  );
}

/**
 * A bottom sheet that is open while it is mounted. Its children render at the app's root, above
 * the tab bar, so they cannot read a context that a screen provides.
 */
export function Sheet({ children, title, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        testID="sheet"
        role="dialog"
        aria-modal
        aria-label={title ?? t('options')}
        className="absolute inset-0"
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={top}
          onClose={onClose}
          // A sheet whose animation the system skips can fail to open, so it is shortened instead.
          overrideReduceMotion={ReduceMotion.Never}
          animationConfigs={isMotionReduced ? INSTANT_ANIMATION : undefined}
          backdropComponent={SheetBackdrop}
          backgroundComponent={null}
          handleComponent={SheetHandle}
          style={SURFACE_STYLE}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="px-2" style={{ paddingBottom: bottomInset }}>
              {title ? (
                <Text role="heading" variant="section" className="px-4 pb-2">
                  {title}
                </Text>
              ) : null}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}
