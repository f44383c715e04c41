import { REACTION_EMOJIS, type Message } from '@samesky/contract';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { useReactions } from '../hooks/useReactions';
import { getOwnEmoji } from '../store/messageUpdates';

interface ReactionPickerProps {
  message: Message;
  onPicked(): void;
}

export function ReactionPicker({ message, onPicked }: ReactionPickerProps): ReactElement {
  const { t } = useTranslation('messages');
  const { reactions, toggleReaction } = useReactions(message);
  const ownEmoji = getOwnEmoji(reactions);

  function pickEmoji(emoji: string): void {
    toggleReaction(emoji);
    onPicked();
  }

  return (
    <View className="-mx-0.5 flex-row justify-evenly pb-2">
      {REACTION_EMOJIS.map(emoji => (
        <Pressable
          key={emoji}
          role="button"
          aria-label={t(emoji === ownEmoji ? 'actions.removeReaction' : 'actions.react', { emoji })}
          onPress={() => pickEmoji(emoji)}
          className={clsx(
            'h-11 w-11 items-center justify-center rounded-full border active:bg-pressed',
            emoji === ownEmoji ? 'border-primary bg-primarySurface' : 'border-transparent',
          )}
        >
          <Text variant="headline" allowFontScaling={false}>
            {emoji}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
