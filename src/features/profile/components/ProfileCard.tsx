import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { SunsetScene } from '../../../shared/illustrations/SunsetScene';

export const PROFILE_AVATAR_SIZE = 84;

/** A longer username would wrap in the middle of a word on a narrow screen. */
const HEADLINE_MAX_LENGTH = 15;

interface ProfileCardProps {
  /** `PROFILE_AVATAR_SIZE` points wide. */
  avatar: ReactNode;
  username: string;
  subtitle: string;
  /** The card's main action. */
  children?: ReactNode;
}

export function ProfileCard({
  avatar,
  username,
  subtitle,
  children,
}: ProfileCardProps): ReactElement {
  return (
    <View className="mx-5 overflow-hidden rounded-card bg-raised">
      {/* The banner shows the quarter of the scene that lies around the horizon. */}
      <View className="aspect-[3/1] w-full overflow-hidden">
        <View className="absolute inset-x-0 top-[-168%] h-[400%]">
          <SunsetScene />
        </View>
      </View>
      <View className="-mt-12 gap-3 px-4 pb-4">
        <View>
          <View className="-ml-1 mb-1 self-start rounded-full bg-raised p-1">{avatar}</View>
          <Text
            role="heading"
            variant={username.length > HEADLINE_MAX_LENGTH ? 'section' : 'headline'}
          >
            {username}
          </Text>
          <Text variant="meta" tone="muted">
            {subtitle}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}
