import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { Gradient } from '../../../shared/components/Gradient';
import { Icon } from '../../../shared/components/Icon';
import { getCoverAppearance } from '../../../shared/theme/appearance';
import { colors } from '../../../shared/theme/tokens';

const FADE_COLORS = [colors.background, colors.background] as const;

function TopicArtwork({ labels }: { labels: string[] }): ReactElement {
  const { icon, gradient } = getCoverAppearance('chat', labels);
  return (
    <View testID="topicArtwork" className="flex-1 items-center justify-center">
      <Gradient colors={gradient} direction="diagonal" />
      <View className="rounded-full bg-card p-12">
        <View className="rounded-full bg-control p-8">
          <View className="rounded-full bg-pressed p-6">
            <Icon name={icon} size={56} tone="white" />
          </View>
        </View>
      </View>
    </View>
  );
}

interface CaptureArtworkProps {
  /** Null for a reopened capture, whose photo was never stored. */
  photoUri: string | null;
  labels: string[];
}

/** Fills its parent, and fades into the background at the bottom. */
export function CaptureArtwork({ photoUri, labels }: CaptureArtworkProps): ReactElement {
  return (
    <View className="absolute inset-0 overflow-hidden">
      {photoUri ? (
        <Image
          testID="capturePhoto"
          source={{ uri: photoUri }}
          accessibilityIgnoresInvertColors
          className="absolute inset-0"
        />
      ) : (
        <TopicArtwork labels={labels} />
      )}
      <View className="absolute inset-x-0 top-0 h-1/3">
        <Gradient colors={FADE_COLORS} opacities={[0.45, 0]} />
      </View>
      <View className="absolute inset-x-0 -bottom-px h-3/5">
        <Gradient colors={FADE_COLORS} opacities={[0, 1]} />
      </View>
    </View>
  );
}
