import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { usePane } from '../shell/PaneContext';
import { BackButton } from './BackButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** An `Avatar` or a `Cover` of 42 points. */
  leading?: ReactNode;
  /** Icon buttons. */
  actions?: ReactNode;
  onTitlePress?(): void;
}

/** The header of a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  leading,
  actions,
  onTitlePress,
}: ScreenHeaderProps): ReactElement {
  const { backControl } = usePane();
  const heading = (
    <View className="min-h-11 flex-row items-center gap-2.5">
      {leading}
      <View className="flex-1">
        {title ? (
          <Text role="heading" variant={subtitle ? 'row' : 'section'} numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="meta" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1.5 py-2 pr-2',
        backControl === 'back' ? 'pl-2' : 'pl-5',
      )}
    >
      {backControl === 'back' && <BackButton />}
      {onTitlePress ? (
        <Pressable
          role="button"
          onPress={() => onTitlePress()}
          className="flex-1 active:opacity-60"
        >
          {heading}
        </Pressable>
      ) : (
        <View className="flex-1">{heading}</View>
      )}
      {actions}
      {backControl === 'close' && <BackButton />}
    </View>
  );
}
