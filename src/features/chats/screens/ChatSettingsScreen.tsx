import { getChatPermissions, getCoordinates, type Chat } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionRow } from '../../../shared/components/ActionRow';
import { Card } from '../../../shared/components/Card';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { Text } from '../../../shared/components/Text';
import { formatCount } from '../../../shared/format/formatCount';
import { usePullToRefresh } from '../../../shared/hooks/usePullToRefresh';
import { useBottomInset } from '../../../shared/navigation/insets';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { InviteLinkCard } from '../../invites';
import { LocationPreview } from '../../location';
import { useChat } from '../../messages';
import { openReportSheet } from '../../moderation';
import { ChatOverview } from '../components/ChatOverview';
import { JoinButton } from '../components/JoinButton';
import { MuteRow } from '../components/MuteRow';
import { useChatExit } from '../hooks/useChatExit';

function MemberOptions({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  return (
    <Card className="p-1">
      <ActionRow
        icon="group"
        title={t('members.title')}
        trailing={<Text tone="muted">{formatCount(chat.memberCount)}</Text>}
        opensScreen
        onPress={() => navigation.navigate('Members', { chatId: chat.id })}
      />
      {getChatPermissions(chat).canManageChat && (
        <ActionRow
          icon="edit"
          title={t('editor.editTitle')}
          description={t('settings.editDescription')}
          opensScreen
          onPress={() => navigation.navigate('ChatEditor', { chatId: chat.id })}
        />
      )}
      <MuteRow chat={chat} />
    </Card>
  );
}

function DestructiveOptions({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('chats');
  const { confirmLeave, confirmDeletion } = useChatExit(chat);
  const { canManageChat } = getChatPermissions(chat);
  return (
    <Card className="p-1">
      {!canManageChat && (
        <ActionRow
          icon="flag"
          title={t('settings.report')}
          isDestructive
          onPress={() => openReportSheet({ chatId: chat.id })}
        />
      )}
      {chat.role !== null && (
        <ActionRow icon="logout" title={t('leave.action')} isDestructive onPress={confirmLeave} />
      )}
      {canManageChat && (
        <ActionRow
          icon="delete"
          title={t('deletion.action')}
          isDestructive
          onPress={confirmDeletion}
        />
      )}
    </Card>
  );
}

function GroupSettings({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation('chats');
  const coordinates = getCoordinates(chat);
  return (
    <>
      <ChatOverview chat={chat} />
      {chat.role === null ? <JoinButton chatId={chat.id} /> : <MemberOptions chat={chat} />}
      {chat.inviteToken ? (
        <InviteLinkCard
          target={{ kind: 'chat', id: chat.id }}
          name={chat.name}
          inviteToken={chat.inviteToken}
          canRegenerate={getChatPermissions(chat).canManageChat}
        />
      ) : (
        <Text variant="meta" tone="muted" className="px-4 text-center">
          {t('settings.adminsInvite')}
        </Text>
      )}
      {coordinates && <LocationPreview coordinates={coordinates} />}
      <DestructiveOptions chat={chat} />
    </>
  );
}

export function ChatSettingsScreen({ route }: ScreenProps<'ChatSettings'>): ReactElement {
  const { t } = useTranslation('chats');
  const chatQuery = useChat(route.params.chatId);
  const refreshControl = usePullToRefresh(chatQuery.refetch);
  const bottomInset = useBottomInset();
  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <QueryView query={chatQuery}>
        {chat => (
          <ScrollView refreshControl={refreshControl}>
            <View className="gap-4 px-5 pt-2" style={{ paddingBottom: bottomInset }}>
              {chat.kind === 'group' ? (
                <GroupSettings chat={chat} />
              ) : (
                <MemberOptions chat={chat} />
              )}
            </View>
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
