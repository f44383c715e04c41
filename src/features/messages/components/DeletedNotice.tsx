import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';

/** Stands in for a deleted message whose thread still has replies. */
export function DeletedNotice(): ReactElement {
  const { t } = useTranslation('messages');
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="block" size={16} tone="muted" />
      <Text tone="muted" className="shrink">
        {t('deletedMessage')}
      </Text>
    </View>
  );
}
