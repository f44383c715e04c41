import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text, type Tone } from './Text';

interface RowTextProps {
  title: string;
  description?: string;
  tone?: Tone;
}

export function RowText({ title, description, tone }: RowTextProps): ReactElement {
  return (
    <View className="flex-1">
      <Text variant="bodyStrong" tone={tone}>
        {title}
      </Text>
      {description ? (
        <Text variant="meta" tone="muted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
