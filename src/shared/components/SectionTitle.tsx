import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function SectionTitle({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactElement {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text role="heading" variant="section" className="shrink">
        {title}
      </Text>
      {action}
    </View>
  );
}
