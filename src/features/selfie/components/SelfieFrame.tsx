import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../shared/components/Chip';
import { useTabBarClearance } from '../../../shared/navigation/insets';
import { usePane } from '../../../shared/shell/PaneContext';

interface SelfieFrameProps {
  /** The viewfinder or the photo, absolutely positioned. */
  picture: ReactNode;
  /** The controls. */
  children: ReactNode;
}

/** The camera and the review share this frame, so that the photo is cropped as it was previewed. */
export function SelfieFrame({ picture, children }: SelfieFrameProps): ReactElement {
  const { t } = useTranslation('selfie');
  const paddingBottom = useTabBarClearance();
  const { contentMaxWidth } = usePane();
  return (
    <View
      className={clsx('w-full flex-1 self-center px-5', !contentMaxWidth && 'max-w-lg')}
      style={{ paddingBottom }}
    >
      <View className="flex-1 justify-between overflow-hidden rounded-sheet bg-raised">
        {picture}
        <View className="pointer-events-none items-center p-4">
          <Chip variant="overlay" icon="lock" label={t('camera.prompt')} />
        </View>
        <View className="items-center p-4">{children}</View>
      </View>
    </View>
  );
}
