import type { User } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '../../../shared/components/ActionRow';
import { Card } from '../../../shared/components/Card';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSharingUpdate } from '../hooks/useUserUpdates';
import { DeleteAccountRow, SignOutRow } from './AccountExitRows';

export function AccountSettings({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('profile');
  const { navigate } = useAppNavigation();
  const sharingUpdate = useSharingUpdate();
  const isShared = sharingUpdate.isPending ? sharingUpdate.variables : user.profileShared;

  return (
    <View className="gap-1 px-5">
      <SectionTitle title={t('settings.title')} />
      <View className="gap-3">
        <Card className="p-1">
          <SwitchRow
            icon="public"
            title={t('sharing.switch')}
            description={t(isShared ? 'sharing.on' : 'sharing.off')}
            value={isShared}
            onChange={sharingUpdate.mutate}
          />
          {user.email !== null && (
            <>
              <ActionRow
                icon="mail"
                title={t('email.change')}
                description={user.email}
                opensScreen
                onPress={() => navigate('EmailVerify')}
              />
              <ActionRow
                icon="devices"
                title={t('devices.title')}
                opensScreen
                onPress={() => navigate('Devices')}
              />
            </>
          )}
          <ActionRow
            icon="block"
            title={t('settings.blocked')}
            opensScreen
            onPress={() => navigate('BlockedUsers')}
          />
        </Card>
        <Card className="p-1">
          <ActionRow
            icon="handshake"
            title={t('settings.rules')}
            opensScreen
            onPress={() => navigate('CommunityRules')}
          />
          <ActionRow
            icon="shield"
            title={t('settings.privacy')}
            opensScreen
            onPress={() => navigate('Privacy')}
          />
        </Card>
        <Card className="p-1">
          <SignOutRow email={user.email} />
          <DeleteAccountRow />
        </Card>
      </View>
    </View>
  );
}
