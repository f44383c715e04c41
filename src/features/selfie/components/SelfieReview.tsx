import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { useJoinQueue } from '../hooks/useSelfieActions';
import { resetSelfieStore } from '../store/selfieStore';
import { SelfieFrame } from './SelfieFrame';

export function SelfieReview({ photoUri }: { photoUri: string }): ReactElement {
  const { t } = useTranslation('selfie');
  const { isJoining, joinWithSelfie } = useJoinQueue();
  return (
    <SelfieFrame
      picture={
        <Image
          accessible
          aria-label={t('ownSelfie')}
          source={{ uri: photoUri }}
          accessibilityIgnoresInvertColors
          className="absolute inset-0"
        />
      }
    >
      <View className="w-full flex-row flex-wrap gap-2">
        <Button
          label={t('retake')}
          variant="raised"
          isDisabled={isJoining}
          className="grow"
          onPress={resetSelfieStore}
        />
        <Button
          label={t('findSomeone')}
          isLoading={isJoining}
          className="grow"
          onPress={() => joinWithSelfie(photoUri)}
        />
      </View>
    </SelfieFrame>
  );
}
