import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { useTimeFormatter } from '../../../shared/format/timeFormatter';
import { useToday } from '../../../shared/hooks/useToday';

export function DayLabel({ timestamp }: { timestamp: string }): ReactElement {
  const { formatDay } = useTimeFormatter();
  const today = useToday();
  return (
    <View className="mt-3 self-center rounded-full border border-control bg-raised px-3 py-1">
      <Text role="heading" variant="metaStrong" tone="muted">
        {formatDay(timestamp, today)}
      </Text>
    </View>
  );
}
