import type { ChannelSummary, ChatSummary } from '@samesky/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getCoverAppearance, type CoverKind } from '../theme/appearance';
import { radii } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';

const DEFAULT_SIZE = 52;

interface CoverProps {
  kind: CoverKind;
  labels: readonly string[];
  imageUrl?: string | null;
  size?: number;
}

export function Cover({ kind, labels, imageUrl, size = DEFAULT_SIZE }: CoverProps): ReactElement {
  const { icon, gradient } = getCoverAppearance(kind, labels);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden"
      style={{ width: size, height: size, borderRadius: (radii.cover * size) / DEFAULT_SIZE }}
    >
      <Gradient colors={gradient} direction="diagonal" />
      <Icon name={icon} size={size / 2} tone="white" />
      {imageUrl ? <RemoteImage url={imageUrl} className="absolute inset-0" /> : null}
    </View>
  );
}

export function ChatCover({
  chat,
  size,
}: {
  chat: Pick<ChatSummary, 'type' | 'topicLabels'>;
  size?: number;
}): ReactElement {
  return (
    <Cover
      kind={chat.type === 'interview' ? 'interview' : 'chat'}
      labels={chat.topicLabels}
      size={size}
    />
  );
}

export function ChannelCover({
  channel,
  size,
}: {
  channel: Pick<ChannelSummary, 'tag' | 'imageUrl'>;
  size?: number;
}): ReactElement {
  return (
    <Cover
      kind="channel"
      labels={channel.tag ? [channel.tag] : []}
      imageUrl={channel.imageUrl}
      size={size}
    />
  );
}
