import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { Text } from '../../../shared/components/Text';
import { useMessaging } from '../hooks/useMessaging';
import type { OutboxEntry } from '../store/outboxEntry';

export function SendFailure({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation(['common', 'errors']);
  const { outbox } = useMessaging();
  return (
    <View className="items-end pt-1">
      <Text role="alert" variant="meta" tone="danger" className="text-right">
        {t(`errors:${entry.errorCode ?? 'UNKNOWN'}`)}
      </Text>
      <Chip
        icon="refresh"
        label={t('retry')}
        onPress={() => outbox.getState().retryEntry(entry.clientMessageId)}
      />
    </View>
  );
}
