import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../hooks/useIsOffline';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View
      role="alert"
      className="mx-5 mt-1 flex-row items-center gap-2 self-center rounded-full bg-raised px-4 py-1.5"
    >
      <Icon name="cloud-off" size={16} tone="muted" />
      <Text variant="metaStrong" className="shrink">
        {t('offline')}
      </Text>
    </View>
  );
}
