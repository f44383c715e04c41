import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../../../shared/components/BackButton';
import { OfflineBanner } from '../../../shared/components/OfflineBanner';
import { Text } from '../../../shared/components/Text';

/** The scroll offsets between which the bar fades in: those at which the title passes under it. */
const FADE_OFFSETS = [60, 130];

interface CollapsingBarProps {
  title: string;
  scrollOffset: SharedValue<number>;
}

/** A back button over the artwork that becomes a title bar as the content scrolls under it. */
export function CollapsingBar({ title, scrollOffset }: CollapsingBarProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  return (
    <View pointerEvents="box-none" className="absolute inset-x-0 top-0">
      <View pointerEvents="box-none" style={{ paddingTop: top }}>
        <Animated.View
          aria-hidden
          pointerEvents="none"
          style={[StyleSheet.absoluteFill, fadeStyle]}
        >
          <View
            className="flex-1 justify-center bg-background pl-[72px] pr-5"
            style={{ paddingTop: top }}
          >
            <Text variant="section" numberOfLines={1}>
              {title}
            </Text>
          </View>
        </Animated.View>
        <View className="self-start px-4 py-2">
          <BackButton variant="overlay" />
        </View>
      </View>
      <OfflineBanner />
    </View>
  );
}
