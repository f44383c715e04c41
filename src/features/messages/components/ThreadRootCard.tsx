import type { Message } from '@samesky/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { RemoteImage } from '../../../shared/components/RemoteImage';
import { Text } from '../../../shared/components/Text';
import { formatCount } from '../../../shared/format/formatCount';
import { useTimeFormatter } from '../../../shared/format/timeFormatter';
import { useReactions } from '../hooks/useReactions';
import { DeletedNotice } from './DeletedNotice';
import { LinkedText } from './LinkedText';
import { MessagePressable } from './MessagePressable';
import { SenderName } from './SenderName';

const COLLAPSED_LINE_COUNT = 3;
const COLLAPSED_MAX_LENGTH = 140;

/** The message that a thread replies to. It stays above the replies, shortened if it is long. */
export function ThreadRootCard({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation('messages');
  const { formatListTime } = useTimeFormatter();
  const { reactions } = useReactions(message);
  const [isExpanded, setIsExpanded] = useState(false);
  const text = message.text ?? '';
  const isLong =
    text.length > COLLAPSED_MAX_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;

  if (message.status === 'deleted') {
    return (
      <View className="mx-3.5 mb-1 rounded-card bg-card p-3.5">
        <DeletedNotice />
      </View>
    );
  }
  return (
    <View className="mx-3.5 mb-1 max-h-[50%] overflow-hidden rounded-card bg-card">
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <MessagePressable
          message={message}
          triggerPlacement="corner"
          className="flex-row gap-3 p-3.5"
        >
          {message.image && (
            <RemoteImage
              url={message.image.thumbnailUrl}
              aria-label={t('photo')}
              className="h-[52px] w-[52px] rounded-xl bg-control"
            />
          )}
          <View className="flex-1 justify-center gap-0.5">
            <View className="flex-row items-center justify-between gap-2">
              {message.sender && <SenderName sender={message.sender} />}
              <Text variant="caption" tone="muted">
                {formatListTime(message.createdAt)}
              </Text>
            </View>
            {text !== '' && (
              <LinkedText
                text={text}
                numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
              />
            )}
            {reactions.length > 0 && (
              <Text variant="metaStrong" tone="muted" className="pt-1">
                {reactions.map(({ emoji, count }) => `${emoji} ${formatCount(count)}`).join('   ')}
              </Text>
            )}
          </View>
        </MessagePressable>
      </ScrollView>
      {isLong && (
        <Pressable
          role="button"
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-11 items-center justify-center bg-card active:bg-pressed"
        >
          <Text variant="metaStrong" tone="primary">
            {t(isExpanded ? 'thread.showLess' : 'thread.readMore')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
