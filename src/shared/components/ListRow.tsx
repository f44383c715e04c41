import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';

const VARIANT_CLASSES = {
  card: 'rounded-card bg-card px-3.5 py-1',
  plain: '',
};

interface ListRowProps {
  /** An `Avatar` or a `Cover`. */
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** A third line. */
  footer?: ReactNode;
  /** Lies outside the pressable area, so it can hold a button. */
  trailing?: ReactNode;
  variant?: keyof typeof VARIANT_CLASSES;
  onPress?(): void;
}

export function ListRow({
  leading,
  title,
  subtitle,
  footer,
  trailing,
  variant = 'plain',
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <View className="flex-row items-center gap-3 py-2.5">
      {leading}
      <View className="flex-1">
        <Text variant="row" numberOfLines={variant === 'card' ? 2 : 1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {footer}
      </View>
    </View>
  );
  return (
    <View className={clsx('flex-row items-center gap-2', VARIANT_CLASSES[variant])}>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className="flex-1 active:opacity-60">
          {content}
        </Pressable>
      ) : (
        <View className="flex-1">{content}</View>
      )}
      {trailing}
    </View>
  );
}
