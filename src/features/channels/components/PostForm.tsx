import { countCharacters, POST_MAX_LENGTH, type Post } from '@samesky/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorText } from '../../../shared/api/apiError';
import { Button } from '../../../shared/components/Button';
import { CharacterCounter } from '../../../shared/components/CharacterCounter';
import { requestConfirmation } from '../../../shared/components/Dialog';
import { IconButton } from '../../../shared/components/IconButton';
import { KeyboardAvoider } from '../../../shared/components/KeyboardAvoider';
import { Text } from '../../../shared/components/Text';
import { TextInput } from '../../../shared/components/TextInput';
import { showErrorToast, showToast } from '../../../shared/components/Toast';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { ImageDropTarget } from '../../../shared/shell/shellInput';
import { usePostDraft } from '../hooks/usePostDraft';
import { useSavePost } from '../hooks/useSavePost';
import { getDraftStorageKey, getDraftText } from '../services/postDraft';
import { DraftImagePreview } from './DraftImagePreview';

interface PostFormProps {
  channelId: string;
  /** The post to edit. Without it, the form publishes one. */
  post?: Post;
}

export function PostForm({ channelId, post }: PostFormProps): ReactElement {
  const { t } = useTranslation(['channels', 'common']);
  const navigation = useAppNavigation();
  const { draft, hasChanges, setText, attachImage, removeImage, deleteStoredDraft } = usePostDraft(
    getDraftStorageKey(channelId, post?.id),
    post,
  );
  const { savePost, isPending, error, uploadFraction } = useSavePost({
    channelId,
    postId: post?.id,
    onSaved: closeEditor,
    onError(saveError) {
      if (!navigation.isFocused()) showToast(getFailureText(saveError), 'error');
    },
  });
  const text = getDraftText(draft);
  const isTooLong = countCharacters(text) > POST_MAX_LENGTH;
  const isEmpty = text === '' && draft.image === null;
  const alertText = isTooLong
    ? t('common:form.tooLong', { count: POST_MAX_LENGTH })
    : error && getFailureText(error);

  function getFailureText(saveError: Error): string {
    return t('postEditor.failed', { reason: getErrorText(saveError) });
  }

  function closeEditor(): void {
    deleteStoredDraft();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('postEditor.discardTitle'),
      message: t('postEditor.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) closeEditor();
  }

  return (
    <KeyboardAvoider>
      <View className="flex-1 gap-2 px-5">
        {!isPending && <ImageDropTarget onImage={uri => attachImage(uri).catch(showErrorToast)} />}
        <View className="flex-1 gap-1.5">
          <TextInput
            aria-label={t('postEditor.textLabel')}
            placeholder={t('postEditor.placeholder')}
            value={draft.text}
            onChangeText={setText}
            readOnly={isPending}
            autoFocus
            multiline
            textAlignVertical="top"
            className="rounded-card bg-card p-4"
          />
          <View className="flex-row justify-end gap-3 px-1">
            {alertText !== null && (
              <Text role="alert" variant="meta" tone="danger" className="flex-1">
                {alertText}
              </Text>
            )}
            <CharacterCounter text={text} limit={POST_MAX_LENGTH} />
          </View>
        </View>
        {draft.image && (
          <DraftImagePreview
            image={draft.image}
            uploadFraction={uploadFraction}
            canRemove={!isPending}
            onRemove={removeImage}
          />
        )}
        <View className="flex-row items-center gap-1">
          <IconButton
            icon="add-photo-alternate"
            variant="filled"
            accessibilityLabel={t(draft.image ? 'postEditor.changePhoto' : 'postEditor.addPhoto')}
            isDisabled={isPending}
            onPress={() => attachImage().catch(showErrorToast)}
          />
          {hasChanges && (
            <IconButton
              icon="delete-outline"
              tone="muted"
              accessibilityLabel={t('postEditor.discardDraft')}
              isDisabled={isPending}
              onPress={confirmDiscard}
            />
          )}
          <Button
            label={t(post ? 'common:save' : 'postEditor.publish')}
            size="medium"
            isDisabled={!hasChanges || isEmpty || isTooLong}
            isLoading={isPending}
            onPress={() => savePost(draft)}
            className="ml-auto"
          />
        </View>
      </View>
    </KeyboardAvoider>
  );
}
