import { CAPTION_MAX_LENGTH, countCharacters, MESSAGE_MAX_LENGTH } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalImage } from '../../../platform/adapters';
import { CharacterCounter } from '../../../shared/components/CharacterCounter';
import { IconButton } from '../../../shared/components/IconButton';
import { Text } from '../../../shared/components/Text';
import { useImagePicker } from '../../../shared/hooks/useImagePicker';
import { ImageDropTarget, SubmitOnEnter } from '../../../shared/shell/shellInput';
import { useDraft } from '../hooks/useDraft';
import type { MessageContent } from '../store/outboxEntry';
import { AttachmentPreview } from './AttachmentPreview';
import { ComposerInput } from './ComposerInput';

interface ComposerProps {
  draftKey: string;
  placeholder: string;
  onSend(content: MessageContent): void;
}

/** Holds the typed text itself, so that a keystroke renders nothing outside it. */
export function Composer({ draftKey, placeholder, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation('messages');
  const pickImage = useImagePicker();
  const { text, changeText } = useDraft(draftKey);
  const [image, setImage] = useState<LocalImage | null>(null);

  const trimmedText = text.trim();
  const limit = image ? CAPTION_MAX_LENGTH : MESSAGE_MAX_LENGTH;
  const excessCount = countCharacters(trimmedText) - limit;
  const canSend = excessCount <= 0 && (trimmedText !== '' || image !== null);

  async function attachImage(droppedUri?: string): Promise<void> {
    const pickedImage = await pickImage(droppedUri);
    if (pickedImage) setImage(pickedImage);
  }

  function sendContent(): void {
    if (!canSend) return;
    onSend({ text: trimmedText || null, image });
    changeText('');
    setImage(null);
  }

  return (
    <View className="gap-1 px-3.5 pt-2">
      <ImageDropTarget onImage={attachImage} />
      {image && <AttachmentPreview image={image} onRemove={() => setImage(null)} />}
      <View className="flex-row justify-end gap-3 px-1">
        {excessCount > 0 && (
          <Text role="alert" variant="meta" tone="danger" className="flex-1">
            {t('composer.tooLong', { count: excessCount })}
          </Text>
        )}
        <CharacterCounter text={text} limit={limit} />
      </View>
      <View className="flex-row items-end gap-2">
        <IconButton
          icon="add-photo-alternate"
          variant="filled"
          accessibilityLabel={t('composer.addPhoto')}
          onPress={attachImage}
        />
        <SubmitOnEnter onSubmit={sendContent}>
          <ComposerInput
            text={text}
            placeholder={image ? t('composer.caption') : placeholder}
            onChangeText={changeText}
          />
        </SubmitOnEnter>
        <IconButton
          icon="arrow-upward"
          variant="primary"
          accessibilityLabel={t('composer.send')}
          isDisabled={!canSend}
          onPress={sendContent}
        />
      </View>
    </View>
  );
}
