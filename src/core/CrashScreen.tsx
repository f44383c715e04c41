import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../shared/components/Button';
import { EmptyState } from '../shared/components/EmptyState';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-background">
      <EmptyState icon="error-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}
