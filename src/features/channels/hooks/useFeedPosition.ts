import type { Post } from '@samesky/contract';
import { useMemo, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The scroll offset at which the channel's name leaves the screen. */
const HEADER_OFFSET = 72;

interface FeedPosition {
  isScrolled: boolean;
  shownPosts: Post[];
  withheldPostCount: number;
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
}

/** Withholds posts that arrive while the list is scrolled, so that its content does not shift. */
export function useFeedPosition(posts: Post[] | undefined): FeedPosition {
  // The newest post when the list left the top. Null while the list is at the top.
  const [topSequence, setTopSequence] = useState<number | null>(null);
  const shownPosts = useMemo(
    () => (posts ?? []).filter(post => post.sequence <= (topSequence ?? Infinity)),
    [posts, topSequence],
  );

  return {
    isScrolled: topSequence !== null,
    shownPosts,
    withheldPostCount: (posts?.length ?? 0) - shownPosts.length,
    handleScroll({ nativeEvent }) {
      const isAtTop = nativeEvent.contentOffset.y < HEADER_OFFSET;
      setTopSequence(isAtTop ? null : (topSequence ?? posts?.[0]?.sequence ?? Infinity));
    },
  };
}
