import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../shared/navigation/insets';
import type { SurfaceProps } from '../../shared/shell/ShellContext';
import { colors, radii } from '../../shared/theme/tokens';

const SURFACE_STYLE = {
  backgroundColor: colors.raised,
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
};
const BACKDROP_STYLE = { backgroundColor: colors.backdrop };
const INSTANT_ANIMATION = { duration: 1 };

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

export function BottomSheetSurface({ children, onClose }: SurfaceProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isMotionReduced = useReducedMotion();
  useEffect(() => Keyboard.dismiss(), []);

  return (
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
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
