import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { HorizonEmblem } from '../illustrations/HorizonEmblem';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center px-6 py-6">
      <HorizonEmblem icon={icon} />
      <Text role="heading" variant="section" className="mt-4 text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="mt-2 max-w-80 text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-5 min-w-44 max-w-full gap-2">{children}</View> : null}
    </View>
  );
}
