import type { DeviceSession } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../shared/components/Button';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { PagedList } from '../../../shared/components/PagedList';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { useTimeFormatter } from '../../../shared/format/timeFormatter';
import { useSessionRevocation, useSessions } from '../hooks/useSessions';

function SignOutButton({
  sessionId,
  deviceName,
}: {
  sessionId: string;
  deviceName: string;
}): ReactElement {
  const { t } = useTranslation('profile');
  const revocation = useSessionRevocation(sessionId, deviceName);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('devices.confirmTitle', { deviceName }),
      message: t('devices.confirmMessage'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  return (
    <Button
      label={t('signOut.action')}
      accessibilityLabel={t('devices.signOutDevice', { deviceName })}
      variant="secondary"
      size="small"
      isLoading={revocation.isPending}
      onPress={confirmSignOut}
    />
  );
}

function DeviceRow({ session }: { session: DeviceSession }): ReactElement {
  const { t } = useTranslation('profile');
  const { formatDate, formatTime } = useTimeFormatter();
  const { id, isCurrent, createdAt } = session;
  const deviceName = session.deviceName ?? t('devices.unknown');

  return (
    <View className="pb-3">
      <ListRow
        variant="card"
        leading={<Icon name="devices" tone="primary" />}
        title={deviceName}
        subtitle={t('devices.signedInAt', {
          date: formatDate(createdAt),
          time: formatTime(createdAt),
        })}
        footer={
          isCurrent && (
            <Text variant="metaStrong" tone="primary">
              {t('devices.current')}
            </Text>
          )
        }
        trailing={!isCurrent && <SignOutButton sessionId={id} deviceName={deviceName} />}
      />
    </View>
  );
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const sessions = useSessions();
  return (
    <Screen>
      <ScreenHeader title={t('devices.title')} />
      <PagedList
        query={sessions}
        keyExtractor={session => session.id}
        renderItem={({ item }) => <DeviceRow session={item} />}
        ListHeaderComponent={
          <Text tone="muted" className="pb-4 pt-1">
            {t('devices.introduction')}
          </Text>
        }
      />
    </Screen>
  );
}
