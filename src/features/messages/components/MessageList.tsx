import {
  FlashList,
  type FlashListRef,
  type ListRenderItemInfo,
  type ViewToken,
} from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Keyboard, View } from 'react-native';

import { NextPageStatus } from '../../../shared/components/PagedList';
import { useCurrentUser } from '../../../shared/session/useSession';
import { useFollowLatest } from '../hooks/useFollowLatest';
import type { ConversationMessages } from '../hooks/useMessages';
import { useOlderMessages } from '../hooks/useOlderMessages';
import type { UnreadDivider } from '../hooks/useUnreadDivider';
import { getRowKey, getRowLayout, isFirstUnread } from '../layout/rows';
import type { ListedMessage } from '../store/outboxEntry';
import { FloatingDayLabel, type FloatingDayHandle } from './FloatingDayLabel';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';

/** FlashList first renders from the opening row, so this must cover the viewport above that row. */
const DRAW_DISTANCE = 800;
/** Leaves the end of the last read message visible above the divider. */
const DIVIDER_SCROLL_PARAMS = { viewOffset: -48 };
const VIEWABILITY_CONFIG = { minimumViewTime: 0, waitForInteraction: true };

export interface MessageListHandle {
  scrollToLatest(): void;
}

interface MessageListProps extends ConversationMessages, UnreadDivider {
  ref: Ref<MessageListHandle>;
  /** Where messages lie while they do not fill the list. */
  alignment: 'top' | 'bottom';
}

/** `messages` must not be empty, because the list chooses its opening row when it mounts. */
export function MessageList({
  ref,
  history,
  messages,
  alignment,
  firstUnreadId,
  opensAtDivider,
}: MessageListProps): ReactElement {
  const currentUserId = useCurrentUser().id;
  const listRef = useRef<FlashListRef<ListedMessage>>(null);
  const floatingDayRef = useRef<FloatingDayHandle>(null);
  const { isFollowing, scrollToLatest, listProps } = useFollowLatest(listRef, !opensAtDivider);
  const loadOlderMessages = useOlderMessages(history);
  const [openingIndex] = useState(() => {
    const dividerIndex = messages.findIndex(message => isFirstUnread(message, firstUnreadId));
    return opensAtDivider && dividerIndex >= 0 ? dividerIndex : messages.length - 1;
  });
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  const layoutOptions = { currentUserId, firstUnreadId, hasOlderMessages: history.hasNextPage };

  function renderRow({ item, index }: ListRenderItemInfo<ListedMessage>): ReactElement {
    const neighbours = { previous: messages[index - 1], next: messages[index + 1] };
    return <MessageRow message={item} {...getRowLayout(item, neighbours, layoutOptions)} />;
  }

  function showTopDay({
    viewableItems: [topRow],
  }: {
    viewableItems: ViewToken<ListedMessage>[];
  }): void {
    const isInsideHistory = !isFollowing && topRow !== undefined && topRow.index !== 0;
    floatingDayRef.current?.showDay(isInsideHistory ? topRow.item.createdAt : null);
  }

  return (
    <View className="flex-1">
      <FlashList
        {...listProps}
        ref={listRef}
        testID="messageList"
        data={messages}
        renderItem={renderRow}
        keyExtractor={message => getRowKey(message, currentUserId)}
        getItemType={message => (message.image ? 'image' : 'text')}
        drawDistance={DRAW_DISTANCE}
        initialScrollIndex={Math.min(openingIndex, messages.length - 1)}
        initialScrollIndexParams={opensAtDivider ? DIVIDER_SCROLL_PARAMS : undefined}
        maintainVisibleContentPosition={{ startRenderingFromBottom: alignment === 'bottom' }}
        onStartReached={loadOlderMessages}
        onStartReachedThreshold={1}
        onViewableItemsChanged={showTopDay}
        viewabilityConfig={VIEWABILITY_CONFIG}
        // In a browser, `keyboardDismissMode` would blur the input whenever a message arrives.
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
      />
      <FloatingDayLabel ref={floatingDayRef} />
      <View className="absolute top-10 min-w-[52px] self-center rounded-full bg-raised">
        <NextPageStatus query={history} />
      </View>
      {!isFollowing && (
        <JumpToLatestButton messages={history.data ?? []} onPress={scrollToLatest} />
      )}
    </View>
  );
}
