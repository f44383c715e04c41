import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../shared/components/Button';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { EmptyState } from '../../../shared/components/EmptyState';
import { PagedList } from '../../../shared/components/PagedList';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CaptureRow } from '../components/CaptureRow';
import { useDeleteCapture, useRecentCaptures } from '../hooks/useRecentCaptures';

export function RecentCapturesScreen({ navigation }: ScreenProps<'RecentCaptures'>): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const capturesQuery = useRecentCaptures();
  const { mutate: deleteCapture } = useDeleteCapture();

  async function confirmDeletion(captureId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('recent.deleteTitle'),
      message: t('recent.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCapture(captureId);
  }

  return (
    <Screen>
      <ScreenHeader title={t('recent.title')} />
      <PagedList
        query={capturesQuery}
        keyExtractor={capture => capture.id}
        renderItem={({ item: capture }) => (
          <CaptureRow
            capture={capture}
            onOpen={() => navigation.navigate('Suggestions', { captureId: capture.id })}
            onDelete={() => confirmDeletion(capture.id)}
          />
        )}
        ListHeaderComponent={
          <Text variant="meta" tone="muted" className="pb-2">
            {t('recent.retention')}
          </Text>
        }
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title={t('recent.emptyTitle')}
            message={t('recent.emptyMessage')}
          >
            <Button
              label={t('recent.openCamera')}
              size="medium"
              onPress={() => navigation.popTo('Tabs', { screen: 'Camera' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
