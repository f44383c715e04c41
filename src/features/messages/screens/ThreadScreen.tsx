import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { ThreadView } from '../components/ThreadView';
import { useChat } from '../hooks/useChat';
import { useThreadRoot } from '../hooks/useThreadRoot';

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { chatId, messageId } = route.params;
  const { t } = useTranslation('messages');
  const chatQuery = useChat(chatId);
  const rootQuery = useThreadRoot(chatId, messageId);

  const replyCount = rootQuery.data?.replyCount ?? 0;
  const subtitleParts = [
    replyCount > 0 && t('replyCount', { count: replyCount }),
    chatQuery.data?.partner?.username ?? chatQuery.data?.name,
  ];

  return (
    <Screen>
      <ScreenHeader
        title={t('thread.title')}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
      />
      <QueryView query={chatQuery}>
        {chat => (
          <QueryView query={rootQuery}>{root => <ThreadView chat={chat} root={root} />}</QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
