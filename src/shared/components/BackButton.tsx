import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function BackButton({ variant }: { variant?: 'plain' | 'overlay' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      variant={variant}
      accessibilityLabel={t('back')}
      onPress={navigation.goBack}
    />
  );
}
