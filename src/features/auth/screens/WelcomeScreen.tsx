import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Chip } from '../../../shared/components/Chip';
import { Gradient } from '../../../shared/components/Gradient';
import { SunsetScene } from '../../../shared/illustrations/SunsetScene';
import { Wordmark } from '../../../shared/illustrations/Wordmark';
import { gradients } from '../../../shared/theme/tokens';
import { WelcomeActions } from '../components/WelcomeActions';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { top } = useSafeAreaInsets();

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
      <WelcomeActions />
    </ScrollView>
  );
}
