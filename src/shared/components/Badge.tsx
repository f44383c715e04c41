import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** An unread count. Renders nothing for zero. */
export function Badge({
  count,
  isMuted = false,
}: {
  count: number;
  isMuted?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View
      role="img"
      aria-label={t('unreadCount', { count })}
      className={clsx(
        'min-h-5 min-w-5 items-center justify-center rounded-full px-1.5',
        isMuted ? 'bg-pressed' : 'bg-primary',
      )}
    >
      <Text
        variant="captionStrong"
        tone={isMuted ? 'text' : 'onPrimary'}
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
