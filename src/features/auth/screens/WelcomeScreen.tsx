import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { Gradient } from '../../../shared/components/Gradient';
import { Text } from '../../../shared/components/Text';
import { SunsetScene } from '../../../shared/illustrations/SunsetScene';
import { Wordmark } from '../../../shared/illustrations/Wordmark';
import { useBottomInset } from '../../../shared/navigation/insets';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { gradients, NARROW_SCREEN_WIDTH } from '../../../shared/theme/tokens';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation('auth');
  const { top } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const bottomInset = useBottomInset();

  return (
    <ScrollView bounces={false} className="bg-backgroundEnd" contentContainerClassName="grow">
      <View className="min-h-56 grow" style={{ paddingTop: top }}>
        <View className="absolute inset-x-0 -bottom-10 top-0 overflow-hidden">
          <SunsetScene />
        </View>
        <View className="absolute inset-x-0 top-0 h-36">
          <Gradient colors={gradients.background} opacities={[0.7, 0]} />
        </View>
        <View className="px-6 pt-4">
          <Wordmark />
        </View>
        <View aria-hidden className="absolute left-[9%] top-[34%]">
          <Animated.View entering={FadeInDown.delay(200)}>
            <Chip
              variant="overlay"
              icon="wb-twilight"
              iconTone="accent"
              label={t('welcome.firstExample')}
            />
          </Animated.View>
        </View>
        <View aria-hidden className="absolute right-[6%] top-[76%]">
          <Animated.View entering={FadeInDown.delay(400)}>
            <Chip
              variant="overlay"
              icon="sailing"
              iconTone="accent"
              label={t('welcome.secondExample')}
            />
          </Animated.View>
        </View>
      </View>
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
    </ScrollView>
  );
}
