import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../../shared/components/Text';
import { useConversation } from '../hooks/useConversation';
import { isRightToLeft, isShortEmojiText } from '../layout/textShape';
import { isStoredMessage, type ListedMessage } from '../store/outboxEntry';
import { DeletedNotice } from './DeletedNotice';
import { LinkedText } from './LinkedText';
import { MessageImage } from './MessageImage';
import { MessageMeta, MessageMetaSpacer, useMessageMeta } from './MessageMeta';
import { MessagePressable } from './MessagePressable';
import { SenderName } from './SenderName';

interface MessageBodyProps {
  message: ListedMessage;
  isOwn: boolean;
}

/** The text and the time. The time shares the last line where it can. */
function MessageBody({ message, isOwn }: MessageBodyProps): ReactElement {
  const { openActions } = useConversation();
  const meta = useMessageMeta(message, isOwn);
  const { text } = message;

  if (!text) {
    return (
      <View className="absolute bottom-3 right-3 rounded-full bg-backdrop px-2 py-0.5">
        <MessageMeta {...meta} tone="text" />
      </View>
    );
  }
  if (isShortEmojiText(text)) {
    return (
      <View className="flex-row flex-wrap items-end justify-between gap-x-2 px-2 py-0.5">
        <Text variant="title" className="py-1">
          {text}
        </Text>
        <MessageMeta {...meta} />
      </View>
    );
  }
  // A right-to-left line ends on the left, so it leaves no room for the time.
  if (text.split('\n').some(isRightToLeft)) {
    return (
      <View className="px-2 py-0.5">
        <LinkedText text={text} onLinkLongPress={() => openActions(message)} />
        <View className="items-end">
          <MessageMeta {...meta} />
        </View>
      </View>
    );
  }
  return (
    <View className="px-2 py-0.5">
      <LinkedText
        text={text}
        suffix={<MessageMetaSpacer {...meta} />}
        onLinkLongPress={() => openActions(message)}
      />
      <View className="absolute bottom-0.5 right-2">
        <MessageMeta {...meta} />
      </View>
    </View>
  );
}

export function MessageBubble({
  message,
  isOwn,
  startsGroup,
}: MessageBodyProps & { startsGroup: boolean }): ReactElement {
  const { showsSenders } = useConversation();
  const sender = isStoredMessage(message) && !isOwn ? message.sender : null;

  if (message.status === 'deleted') {
    return (
      <View className="shrink rounded-card bg-card px-3.5 py-2">
        <DeletedNotice />
      </View>
    );
  }
  return (
    <MessagePressable
      message={message}
      triggerPlacement={isOwn ? 'left' : 'right'}
      className={clsx(
        'max-w-[520px] shrink rounded-card p-1.5',
        isOwn ? 'rounded-br-md bg-outgoing' : 'rounded-bl-md bg-raised',
        !startsGroup && (isOwn ? 'rounded-tr-md' : 'rounded-tl-md'),
        message.image && 'w-[272px]',
      )}
    >
      {showsSenders && startsGroup && sender && (
        <View className={clsx('px-2 pt-0.5', message.image && 'pb-1.5')}>
          <SenderName sender={sender} />
        </View>
      )}
      {message.image && (
        <View className={message.text ? 'pb-1' : 'pb-0'}>
          <MessageImage
            image={message.image}
            uploadProgress={message.status === 'queued' ? message.uploadProgress : undefined}
          />
        </View>
      )}
      <MessageBody message={message} isOwn={isOwn} />
    </MessagePressable>
  );
}
