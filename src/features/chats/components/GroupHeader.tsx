import type { Chat } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatCover } from '../../../shared/components/Cover';
import { IconButton } from '../../../shared/components/IconButton';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { SpeakerBar } from './SpeakerBar';

export function GroupHeader({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const navigation = useAppNavigation();
  const isInterview = chat.type === 'interview';
  const members = t('common:memberCount', { count: chat.memberCount });

  function openSettings(): void {
    navigation.navigate('ChatSettings', { chatId: chat.id });
  }

  return (
    <>
      <ScreenHeader
        title={chat.name}
        subtitle={isInterview ? t('chat.interviewSubtitle', { members }) : members}
        leading={<ChatCover chat={chat} size={42} />}
        onTitlePress={openSettings}
        actions={
          <IconButton
            icon="more-horiz"
            accessibilityLabel={t('settings.title')}
            onPress={openSettings}
          />
        }
      />
      {isInterview && <SpeakerBar chat={chat} />}
    </>
  );
}
