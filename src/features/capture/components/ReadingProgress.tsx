import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { useBackButton } from '../../../shared/hooks/useBackButton';
import { useTabBarClearance } from '../../../shared/navigation/insets';
import { colors } from '../../../shared/theme/tokens';

export function ReadingProgress({ onCancel }: { onCancel(): void }): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  const paddingBottom = useTabBarClearance();
  useBackButton(onCancel);
  return (
    <View className="flex-1 items-center px-5" style={{ paddingBottom }}>
      <View className="flex-1 justify-center">
        <View
          accessible
          role="progressbar"
          aria-label={t('reading.title')}
          aria-live="polite"
          className="max-w-64 items-center gap-1 rounded-sheet bg-backdrop p-6"
        >
          <ActivityIndicator aria-hidden size="large" color={colors.white} />
          <Text variant="section" className="mt-3 text-center">
            {t('reading.title')}
          </Text>
          <Text variant="meta" className="max-w-44 text-center">
            {t('reading.message')}
          </Text>
        </View>
      </View>
      <Button
        label={t('common:cancel')}
        variant="raised"
        className="mb-6 min-w-40"
        onPress={onCancel}
      />
    </View>
  );
}
