import type { Chat, CreateChatRequest, UpdateChatRequest } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../../shared/components/Dialog';
import { QueryView } from '../../../shared/components/QueryView';
import { Screen } from '../../../shared/components/Screen';
import { ScreenHeader } from '../../../shared/components/ScreenHeader';
import { showToast } from '../../../shared/components/Toast';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useChat } from '../../messages';
import { ChatForm } from '../components/ChatForm';
import { useCreateChat, useUpdateChat } from '../hooks/useChatMutations';
import { getChangedValues, getChatValues, getPrefilledValues } from '../services/chatFormValues';

function NewChatForm({ defaultValues }: { defaultValues: CreateChatRequest }): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useAppNavigation();
  const mutation = useCreateChat();

  async function createChat(values: CreateChatRequest, markAsSaved: () => void): Promise<void> {
    const chat = await mutation.mutateAsync(values);
    markAsSaved();
    if (navigation.isFocused()) navigation.replace('Chat', { chatId: chat.id });
  }

  return (
    <ChatForm
      defaultValues={defaultValues}
      submitLabel={t('editor.create')}
      onSubmit={createChat}
    />
  );
}

function EditChatForm({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const navigation = useAppNavigation();
  const mutation = useUpdateChat(chat.id);
  const [initialValues] = useState(() => getChatValues(chat));

  async function confirmPublication({ privacy }: UpdateChatRequest): Promise<boolean> {
    if (privacy !== 'public') return true;
    return requestConfirmation({
      title: t('editor.publication.title'),
      message: t('editor.publication.message'),
      confirmLabel: t('editor.publication.confirm'),
    });
  }

  async function confirmTypeChange({ type }: UpdateChatRequest): Promise<boolean> {
    if (!type || chat.memberCount === 1) return true;
    return requestConfirmation({
      title: t(`editor.typeChange.${type}.title`),
      message: t(`editor.typeChange.${type}.message`),
      confirmLabel: t('editor.typeChange.confirm'),
    });
  }

  async function saveChanges(values: CreateChatRequest, markAsSaved: () => void): Promise<void> {
    const changes = getChangedValues(initialValues, values);
    if (!(await confirmPublication(changes)) || !(await confirmTypeChange(changes))) return;
    await mutation.mutateAsync(changes);
    markAsSaved();
    showToast(t('editor.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ChatForm defaultValues={initialValues} submitLabel={t('common:save')} onSubmit={saveChanges} />
  );
}

function ExistingChatEditor({ chatId }: { chatId: string }): ReactElement {
  return <QueryView query={useChat(chatId)}>{chat => <EditChatForm chat={chat} />}</QueryView>;
}

export function ChatEditorScreen({ route }: ScreenProps<'ChatEditor'>): ReactElement {
  const { t } = useTranslation('chats');
  const { chatId, ...prefill } = route.params ?? {};
  return (
    <Screen>
      <ScreenHeader title={t(chatId ? 'editor.editTitle' : 'editor.createTitle')} />
      {chatId ? (
        <ExistingChatEditor chatId={chatId} />
      ) : (
        <NewChatForm defaultValues={getPrefilledValues(prefill)} />
      )}
    </Screen>
  );
}
