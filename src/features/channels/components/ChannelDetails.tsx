import { getCoordinates, type Channel } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionRow } from '../../../shared/components/ActionRow';
import { Avatar } from '../../../shared/components/Avatar';
import { Card } from '../../../shared/components/Card';
import { ChannelCover } from '../../../shared/components/Cover';
import { ListRow } from '../../../shared/components/ListRow';
import { SwitchRow } from '../../../shared/components/SwitchRow';
import { Text } from '../../../shared/components/Text';
import { formatCount } from '../../../shared/format/formatCount';
import { useBottomInset } from '../../../shared/navigation/insets';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { InviteLinkCard } from '../../invites';
import { LocationPreview } from '../../location';
import { LinkedText } from '../../messages';
import { openReportSheet } from '../../moderation';
import { openUserSheet } from '../../profile';
import { useMuteChannel, useUnfollowChannel } from '../hooks/useFollowMutations';
import { ChannelTags } from './ChannelTags';
import { DeleteChannelRow } from './DeleteChannelRow';

interface ChannelProps {
  channel: Channel;
}

function ChannelOverview({ channel }: ChannelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3 pb-1">
      <ChannelCover channel={channel} size={88} />
      <View className="self-stretch">
        <Text role="heading" variant="headline" className="text-center">
          {channel.name}
        </Text>
        <Text variant="meta" tone="muted" className="text-center">
          {t('followerCount', { count: channel.followerCount })}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-center gap-2 self-stretch">
        <ChannelTags channel={channel} />
      </View>
    </View>
  );
}

function OwnerActions({ channel }: ChannelProps): ReactElement {
  const { t } = useTranslation('channels');
  const navigation = useAppNavigation();
  const params = { channelId: channel.id };
  return (
    <Card className="py-1">
      <ActionRow
        icon="edit"
        title={t('editor.editTitle')}
        opensScreen
        onPress={() => navigation.navigate('ChannelEditor', params)}
      />
      <ActionRow
        icon="group"
        title={t('followers.title')}
        opensScreen
        trailing={<Text tone="muted">{formatCount(channel.followerCount)}</Text>}
        onPress={() => navigation.navigate('Followers', params)}
      />
    </Card>
  );
}

function MuteSwitch({ channel }: ChannelProps): ReactElement {
  const { t } = useTranslation('channels');
  const muting = useMuteChannel(channel.id);
  return (
    <Card className="py-1">
      <SwitchRow
        icon="notifications-off"
        title={t('settings.mute')}
        description={t('settings.muteDescription')}
        value={muting.isPending ? muting.variables : channel.isMuted}
        onChange={muting.mutate}
      />
    </Card>
  );
}

function ReaderActions({ channel }: ChannelProps): ReactElement {
  const { t } = useTranslation('channels');
  const { requestUnfollow } = useUnfollowChannel(channel);
  return (
    <>
      {channel.role === 'follower' && (
        <ActionRow
          icon="logout"
          title={t('channel.unfollow')}
          isDestructive
          onPress={requestUnfollow}
        />
      )}
      <ActionRow
        icon="outlined-flag"
        title={t('settings.report')}
        isDestructive
        onPress={() => openReportSheet({ channelId: channel.id })}
      />
    </>
  );
}

export function ChannelDetails({ channel }: ChannelProps): ReactElement {
  const { t } = useTranslation('channels');
  const bottomInset = useBottomInset();
  const { id, name, description, inviteToken, owner, role } = channel;
  const coordinates = getCoordinates(channel);

  return (
    <ScrollView>
      <View className="gap-3 px-5" style={{ paddingBottom: bottomInset }}>
        <ChannelOverview channel={channel} />
        {description !== '' && (
          <Card className="p-4">
            <LinkedText text={description} />
          </Card>
        )}
        {role === 'owner' ? (
          <OwnerActions channel={channel} />
        ) : (
          <ListRow
            variant="card"
            leading={<Avatar user={owner} size={44} />}
            title={owner.username}
            subtitle={t('settings.owner')}
            onPress={() => openUserSheet(owner)}
          />
        )}
        {role === 'follower' && <MuteSwitch channel={channel} />}
        {inviteToken !== null && (
          <InviteLinkCard
            target={{ kind: 'channel', id }}
            name={name}
            inviteToken={inviteToken}
            canRegenerate={role === 'owner'}
          />
        )}
        {coordinates && <LocationPreview coordinates={coordinates} />}
        <Card className="py-1">
          {role === 'owner' ? (
            <DeleteChannelRow channel={channel} />
          ) : (
            <ReaderActions channel={channel} />
          )}
        </Card>
      </View>
    </ScrollView>
  );
}
