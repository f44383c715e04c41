import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow } from '../../../shared/components/ActionRow';
import { Badge } from '../../../shared/components/Badge';
import { Card } from '../../../shared/components/Card';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { usePendingDmRequestCount } from '../../dm-requests';
import type { ConversationFilter } from '../services/conversations';

/** Always present under "Direct", and under "All" while a request is pending. */
export function DmRequestsRow({ filter }: { filter: ConversationFilter }): ReactElement | null {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  const requestCount = usePendingDmRequestCount();
  const isVisible = filter === 'direct' || (filter === 'all' && requestCount > 0);
  if (!isVisible) return null;
  return (
    <Card className="mx-5 mb-2 mt-1">
      <ActionRow
        icon={requestCount > 0 ? 'mark-email-unread' : 'mail'}
        title={t('list.requests')}
        trailing={<Badge count={requestCount} />}
        opensScreen
        onPress={() => navigation.navigate('DmRequests')}
      />
    </Card>
  );
}
