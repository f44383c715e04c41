import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getErrorText, hasErrorCode } from '../../../shared/api/apiError';
import { Button } from '../../../shared/components/Button';
import { Icon } from '../../../shared/components/Icon';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { useTabBarClearance } from '../../../shared/navigation/insets';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';

interface ReadingFailureProps {
  error: Error;
  onRetry(): void;
  onDismiss(): void;
}

export function ReadingFailure({ error, onRetry, onDismiss }: ReadingFailureProps): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const navigation = useAppNavigation();
  const paddingBottom = useTabBarClearance();
  useBackButton(onDismiss);
  const isPhotoRefused = hasErrorCode(error, 'IMAGE_TOO_LARGE', 'UNREADABLE_IMAGE');

  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom }}>
      <View className="grow items-center justify-end px-5 pt-2">
        <View className="w-full max-w-sm gap-2 rounded-sheet bg-raised p-5">
          <View className="flex-row items-center justify-between">
            <View className="h-11 w-11 items-center justify-center rounded-full bg-dangerSurface">
              <Icon name="image-not-supported" tone="danger" />
            </View>
            <IconButton
              icon="close"
              tone="muted"
              accessibilityLabel={t('common:close')}
              onPress={onDismiss}
            />
          </View>
          <Text role="alert" variant="section">
            {t('reading.failedTitle')}
          </Text>
          <Text tone="muted" className="mb-2">
            {hasErrorCode(error, 'LABELER_FAILED')
              ? t('reading.failedMessage')
              : getErrorText(error)}
          </Text>
          {isPhotoRefused ? (
            <Button label={t('reading.useAnotherPhoto')} onPress={onDismiss} />
          ) : (
            <Button label={t('common:retry')} icon="refresh" onPress={onRetry} />
          )}
          <Button
            label={t('reading.openDiscover')}
            icon="explore"
            variant="secondary"
            onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
          />
        </View>
      </View>
    </ScrollView>
  );
}
