import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Skeleton } from '../../../shared/components/Skeleton';

function PostShape(): ReactElement {
  return (
    <Card className="gap-3 p-2 pb-5">
      <View className="h-44 rounded-cover bg-control" />
      <View className="mx-2 h-3.5 rounded-full bg-control" />
      <View className="mx-2 h-3.5 w-2/3 rounded-full bg-control" />
    </Card>
  );
}

export function PostSkeleton(): ReactElement {
  return (
    <Skeleton>
      <PostShape />
    </Skeleton>
  );
}

export function ChannelSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-4 px-5 pt-2">
        <View className="flex-row items-center gap-3">
          <View className="h-[68px] w-[68px] rounded-card bg-control" />
          <View className="flex-1 gap-2">
            <View className="h-6 w-2/3 rounded-full bg-control" />
            <View className="h-3 w-1/2 rounded-full bg-card" />
          </View>
        </View>
        <View className="h-3.5 rounded-full bg-card" />
        <View className="h-11 w-32 self-end rounded-full bg-control" />
        <PostShape />
      </View>
    </Skeleton>
  );
}
