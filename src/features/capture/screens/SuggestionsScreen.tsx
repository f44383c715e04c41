import type { ReactElement } from 'react';

import { ErrorState } from '../../../shared/components/ErrorState';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { ListSkeleton } from '../../../shared/components/Skeleton';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CaptureResults } from '../components/CaptureResults';
import { useCapture } from '../hooks/useCapture';

export function SuggestionsScreen({ route }: ScreenProps<'Suggestions'>): ReactElement {
  const { data: capture, error, refetch } = useCapture(route.params.captureId);
  if (capture) return <CaptureResults capture={capture} />;
  return (
    <Screen>
      <ScreenHeader />
      {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
    </Screen>
  );
}
