import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../shared/components/EmptyState';
import { PagedList } from '../../../shared/components/PagedList';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { DmRequestCard } from '../components/DmRequestCard';
import { useDmRequests } from '../hooks/useDmRequests';

export function DmRequestsScreen(): ReactElement {
  const { t } = useTranslation('dmRequests');
  const requestsQuery = useDmRequests();
  const intro = (
    <Text tone="muted" className="mb-4">
      {t('intro')}
    </Text>
  );
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <PagedList
        query={requestsQuery}
        keyExtractor={request => request.id}
        renderItem={({ item }) => <DmRequestCard request={item} />}
        ListHeaderComponent={requestsQuery.data?.length ? intro : null}
        ListEmptyComponent={
          <EmptyState
            icon="mark-email-read"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
      />
    </Screen>
  );
}
