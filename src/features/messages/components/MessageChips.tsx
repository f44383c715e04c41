import type { Message } from '@samesky/contract';
import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type PressableProps } from 'react-native';

import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { formatCount } from '../../../shared/format/formatCount';
import { useConversation } from '../hooks/useConversation';
import { useReactions } from '../hooks/useReactions';

interface SmallChipProps extends PressableProps {
  isHighlighted?: boolean;
  children: ReactNode;
}

/** 28 points high, in a touch target of 44. */
function SmallChip({ isHighlighted, children, ...pressableProps }: SmallChipProps): ReactElement {
  return (
    <Pressable
      className="-my-1 min-h-11 min-w-11 justify-center active:opacity-70"
      {...pressableProps}
    >
      <View
        className={clsx(
          'min-h-7 flex-row items-center justify-center gap-1.5 rounded-full border px-2.5',
          isHighlighted ? 'border-primary bg-primarySurface' : 'border-transparent bg-control',
        )}
      >
        {children}
      </View>
    </Pressable>
  );
}

/** The reactions and the reply count below a bubble. */
export function MessageChips({
  message,
  isOwn,
}: {
  message: Message;
  isOwn: boolean;
}): ReactElement | null {
  const { t } = useTranslation('messages');
  const { canReact, openThread } = useConversation();
  const { reactions, toggleReaction } = useReactions(message);
  if (reactions.length === 0 && message.replyCount === 0) return null;

  return (
    <View className={clsx('flex-row flex-wrap gap-x-1.5 pt-0.5', isOwn && 'justify-end')}>
      {reactions.map(({ emoji, count, isOwn: isOwnReaction }) => (
        <SmallChip
          key={emoji}
          role="checkbox"
          aria-label={t('reactionCount', { emoji, count })}
          aria-checked={isOwnReaction}
          isHighlighted={isOwnReaction}
          disabled={!canReact}
          onPress={() => toggleReaction(emoji)}
        >
          <Text variant="metaStrong">{`${emoji} ${formatCount(count)}`}</Text>
        </SmallChip>
      ))}
      {message.replyCount > 0 && (
        <SmallChip role="button" onPress={() => openThread(message.id)}>
          <Icon name="forum" size={15} tone="primary" />
          <Text variant="metaStrong" tone="primary">
            {t('replyCount', { count: message.replyCount })}
          </Text>
        </SmallChip>
      )}
    </View>
  );
}
