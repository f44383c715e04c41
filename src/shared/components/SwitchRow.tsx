import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon, type IconName } from './Icon';
import { RowText } from './RowText';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  icon: IconName;
  title: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({
  icon,
  title,
  description,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className="min-h-[52px] flex-row items-center gap-3.5 rounded-cover px-4 py-2.5 active:bg-pressed"
    >
      <Icon name={icon} size={22} tone="primary" />
      <RowText title={title} description={description} />
      <View
        className={clsx('h-7 w-12 flex-row rounded-full p-1', value ? 'bg-primary' : 'bg-pressed')}
      >
        <Animated.View style={thumbStyle}>
          <View className={clsx('h-5 w-5 rounded-full', value ? 'bg-onPrimary' : 'bg-muted')} />
        </Animated.View>
      </View>
    </Pressable>
  );
}
