import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Button } from '../../../shared/components/Button';
import { Chip } from '../../../shared/components/Chip';
import { RemoteImage } from '../../../shared/components/RemoteImage';
import { Text } from '../../../shared/components/Text';
import { useLeaveSelfieChat } from '../hooks/useSelfieActions';
import { SelfieLayout } from './SelfieLayout';

function PulsingRings(): ReactElement {
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => {
    scale.set(withRepeat(withTiming(0.88, { duration: 1100 }), -1, true));
  }, [scale]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, pulseStyle]}>
      <View className="flex-1 items-center justify-center rounded-full bg-card">
        <View className="h-4/5 w-4/5 rounded-full bg-primarySurface" />
      </View>
    </Animated.View>
  );
}

interface SelfieQueueProps {
  selfieUrl: string;
  remainingSeconds: number;
}

export function SelfieQueue({ selfieUrl, remainingSeconds }: SelfieQueueProps): ReactElement {
  const { t } = useTranslation(['selfie', 'common']);
  const { mutate: leaveQueue, isPending } = useLeaveSelfieChat();
  return (
    <SelfieLayout
      actions={
        <Button
          label={t('common:cancel')}
          variant="secondary"
          isLoading={isPending}
          className="flex-1"
          onPress={leaveQueue}
        />
      }
    >
      <View className="max-h-[280px] min-h-36 w-full grow items-center">
        <View className="absolute aspect-square h-full items-center justify-center">
          <PulsingRings />
          <RemoteImage
            accessible
            aria-label={t('ownSelfie')}
            url={selfieUrl}
            className="h-3/5 w-3/5 rounded-full bg-raised"
          />
        </View>
      </View>
      <Text role="heading" variant="headline" className="mt-3 text-center">
        {t('queue.title')}
      </Text>
      <Text tone="muted" className="mb-1 text-center">
        {t('queue.message')}
      </Text>
      <Chip icon="schedule" label={t('queue.remaining', { count: remainingSeconds })} />
    </SelfieLayout>
  );
}
