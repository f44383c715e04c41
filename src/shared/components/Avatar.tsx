import type { PublicUser } from '@samesky/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getUserColor } from '../theme/appearance';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

export function Avatar({ user, size = 52 }: { user: PublicUser; size?: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: getUserColor(user.id) }}
    >
      <Text
        variant="row"
        tone="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {user.username.charAt(0).toUpperCase()}
      </Text>
      {user.avatarUrl ? <RemoteImage url={user.avatarUrl} className="absolute inset-0" /> : null}
    </View>
  );
}
