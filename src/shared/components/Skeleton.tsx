import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** Pulses its children, which are `bg-control` shapes in the layout of the awaited content. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row items-center gap-3 px-5 py-2.5">
          <View className="h-[52px] w-[52px] rounded-cover bg-control" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-1/2 rounded-full bg-control" />
            <View className="h-3 w-3/4 rounded-full bg-card" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
