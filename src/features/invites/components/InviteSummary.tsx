import type { InvitePreview } from '@samesky/contract';
import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../shared/components/Card';
import { Chip } from '../../../shared/components/Chip';
import { ChannelCover, ChatCover } from '../../../shared/components/Cover';
import { Text } from '../../../shared/components/Text';
import { getTopicIcon } from '../../../shared/theme/appearance';

const COVER_SIZE = 96;

export function InviteSummary({ invite }: { invite: InvitePreview }): ReactElement {
  const { t } = useTranslation(['invites', 'common']);
  const isChat = invite.kind === 'chat';
  const labels = isChat ? invite.topicLabels : compact([invite.tag]);
  const countText = t(isChat ? 'common:memberCount' : 'common:followerCount', {
    count: invite.memberCount,
  });

  return (
    <Card className="items-center gap-4 px-5 py-8">
      {isChat ? (
        <ChatCover chat={invite} size={COVER_SIZE} />
      ) : (
        <ChannelCover channel={invite} size={COVER_SIZE} />
      )}
      <View className="gap-1 self-stretch">
        <Text variant="metaStrong" tone="primary" className="text-center">
          {invite.isJoined
            ? t('preview.alreadyJoined')
            : t('preview.heading', { context: invite.kind })}
        </Text>
        <Text role="heading" variant="headline" className="text-center">
          {invite.name}
        </Text>
        <Text variant="meta" tone="muted" className="text-center">
          {t(`preview.kind.${invite.kind}.${invite.privacy}`)} · {countText}
        </Text>
      </View>
      {isChat && invite.type === 'interview' && (
        <Text className="text-center">{t('preview.interview')}</Text>
      )}
      {!isChat && invite.description !== '' && (
        <Text className="self-stretch text-center">{invite.description}</Text>
      )}
      {labels.length > 0 && (
        <View className="flex-row flex-wrap justify-center gap-2 self-stretch">
          {labels.map(label => (
            <Chip key={label} label={label} variant="topic" icon={getTopicIcon(label)} />
          ))}
        </View>
      )}
    </Card>
  );
}
