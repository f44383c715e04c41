import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { usePosition } from '../../location';

interface SectionScrollViewProps {
  bottomInset: number;
  /** Called on a pull, which also reads the position again. */
  refetch(): Promise<unknown>;
  children: ReactNode;
}

export function SectionScrollView({
  bottomInset,
  refetch,
  children,
}: SectionScrollViewProps): ReactElement {
  const { refreshPosition } = usePosition();
  const refreshControl = usePullToRefresh(() => {
    refreshPosition();
    return refetch();
  });

  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="grow"
    >
      <View className="grow gap-3.5 pt-1.5" style={{ paddingBottom: bottomInset }}>
        {children}
      </View>
    </ScrollView>
  );
}
