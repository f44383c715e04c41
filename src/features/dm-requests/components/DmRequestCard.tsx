import { DM_REQUEST_COOLDOWN_DAYS, type DmRequest } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../shared/components/Avatar';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { ListRow } from '../../../shared/components/ListRow';
import { useTimeFormatter } from '../../../shared/format/timeFormatter';
import { useAcceptDmRequest, useDeclineDmRequest } from '../hooks/useDmRequestAnswers';
import { SenderOptions } from './SenderOptions';

export function DmRequestCard({ request }: { request: DmRequest }): ReactElement {
  const { t } = useTranslation('dmRequests');
  const { formatListTime } = useTimeFormatter();
  const acceptance = useAcceptDmRequest();
  const rejection = useDeclineDmRequest();
  const { username } = request.from;

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('declineTitle', { username }),
      message: t('declineMessage', { count: DM_REQUEST_COOLDOWN_DAYS }),
      confirmLabel: t('decline'),
      isDestructive: true,
    });
    if (isConfirmed) rejection.mutate(request.id);
  }

  return (
    <Card className="mb-3 px-3.5 pb-3.5 pt-1">
      <ListRow
        leading={<Avatar user={request.from} />}
        title={username}
        subtitle={t('wantsToMessage', { time: formatListTime(request.createdAt) })}
        trailing={<SenderOptions sender={request.from} />}
      />
      <View className="mt-1 flex-row gap-2.5">
        <Button
          label={t('decline')}
          accessibilityLabel={t('declineLabel', { username })}
          variant="secondary"
          size="medium"
          className="flex-1"
          isLoading={rejection.isPending}
          isDisabled={acceptance.isPending}
          onPress={confirmDecline}
        />
        <Button
          label={t('accept')}
          accessibilityLabel={t('acceptLabel', { username })}
          size="medium"
          className="flex-1"
          isLoading={acceptance.isPending}
          isDisabled={rejection.isPending}
          onPress={() => acceptance.mutate(request.id)}
        />
      </View>
    </Card>
  );
}
