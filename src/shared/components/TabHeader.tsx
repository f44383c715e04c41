import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function TabHeader({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-5 py-3">
      <Text role="heading" variant="title" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {actions}
    </View>
  );
}
