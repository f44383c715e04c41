import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { useBottomInset } from '../../../shared/navigation/insets';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { NARROW_SCREEN_WIDTH } from '../../../shared/theme/tokens';

/** Says what the app is for, and offers the two ways in. */
export function WelcomeActions(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const bottomInset = useBottomInset();

  return (
    <View className="gap-3 px-6" style={{ paddingBottom: bottomInset }}>
      <Text role="heading" variant={width < NARROW_SCREEN_WIDTH ? 'headline' : 'title'}>
        {t('welcome.title')}
      </Text>
      <Text tone="muted" className="mb-2">
        {t('welcome.message')}
      </Text>
      <Button label={t('welcome.start')} onPress={() => navigation.navigate('Username')} />
      <Button
        label={t('welcome.signIn')}
        variant="secondary"
        onPress={() => navigation.navigate('EmailVerify')}
      />
    </View>
  );
}
