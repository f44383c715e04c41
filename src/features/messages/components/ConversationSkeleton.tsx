import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../../shared/components/Skeleton';

export function ConversationSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end overflow-hidden">
      <Skeleton>
        <View className="gap-2.5 px-3.5 pb-10">
          <View className="h-16 w-3/5 rounded-card rounded-bl-md bg-control" />
          <View className="h-10 w-2/5 rounded-card rounded-bl-md bg-control" />
          <View className="h-14 w-3/5 self-end rounded-card rounded-br-md bg-primarySurface" />
          <View className="h-20 w-2/3 rounded-card rounded-bl-md bg-control" />
          <View className="h-10 w-2/5 self-end rounded-card rounded-br-md bg-primarySurface" />
        </View>
      </Skeleton>
    </View>
  );
}
