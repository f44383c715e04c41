import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePane } from '../shell/PaneContext';
import { IconButton } from './IconButton';

export function BackButton({ variant }: { variant?: 'plain' | 'overlay' }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { backControl } = usePane();
  if (backControl === 'none') return null;
  return (
    <IconButton
      icon={backControl === 'close' ? 'close' : 'arrow-back'}
      variant={variant}
      accessibilityLabel={t(backControl)}
      onPress={navigation.goBack}
    />
  );
}
