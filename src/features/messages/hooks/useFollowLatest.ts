import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const BOTTOM_TOLERANCE = 60;
const MAX_ANIMATED_DISTANCE = 400;

interface FollowLatest {
  isFollowing: boolean;
  scrollToLatest(): void;
  listProps: {
    onEndReachedThreshold: number;
    onEndReached(): void;
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
    onContentSizeChange(width: number, height: number): void;
    onLayout(): void;
  };
}

/**
 * Keeps the newest message in view until the user scrolls up. FlashList's own auto-scroll goes by
 * distance alone, so a burst of messages or the opening keyboard would end it.
 */
export function useFollowLatest<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  isInitiallyFollowing: boolean,
): FollowLatest {
  const isMotionReduced = useReducedMotion();
  const [isFollowing, setIsFollowing] = useState(isInitiallyFollowing);
  const previousScroll = useRef({ offset: 0, contentHeight: 0 });

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const contentHeight = nativeEvent.contentSize.height;
    const distanceToBottom = contentHeight - nativeEvent.layoutMeasurement.height - offset;
    // The list also lowers the offset by itself, when content above the viewport shrinks.
    const hasUserScrolledUp =
      offset < previousScroll.current.offset &&
      contentHeight >= previousScroll.current.contentHeight;
    previousScroll.current = { offset, contentHeight };

    if (distanceToBottom <= BOTTOM_TOLERANCE) setIsFollowing(true);
    else if (hasUserScrolledUp) setIsFollowing(false);
  }

  /** A few new rows slide in. A new page appears at its end at once. */
  function handleContentSizeChange(_width: number, height: number): void {
    const list = listRef.current;
    if (!isFollowing || !list) return;
    const addedHeight = height - previousScroll.current.contentHeight;
    const isSmallAddition = addedHeight > 0 && addedHeight < MAX_ANIMATED_DISTANCE;
    list.getNativeScrollRef()?.scrollToEnd({ animated: isSmallAddition && !isMotionReduced });
  }

  function handleLayout(): void {
    if (isFollowing) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function scrollToLatest(): void {
    if (isFollowing) return;
    setIsFollowing(true);
    listRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  return {
    isFollowing,
    scrollToLatest,
    listProps: {
      // Content that fits in the viewport causes no scroll event.
      onEndReachedThreshold: 0,
      onEndReached: () => setIsFollowing(true),
      onScroll: handleScroll,
      onContentSizeChange: handleContentSizeChange,
      onLayout: handleLayout,
    },
  };
}
