import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent } from 'react-native';

import type { ChatRow } from '@/core/chat/rows';

/** Within this share of a screen from the end, the thread follows new messages. */
export const NEAR_END = 0.5;

/**
 * Keeps the end of a thread in view as its cards or the composer grow, until the member scrolls up.
 * A new `ownLastId` brings the end back, wherever they have scrolled to. A new chat stays at its
 * start, where the partners are.
 */
export function useFollowEnd(ownLastId: string | undefined, isNewChat: boolean) {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const followedId = useRef(ownLastId);
  const lastOffset = useRef(0);
  const hasScrolledUp = useRef(false);
  const [isFarFromEnd, setFarFromEnd] = useState(false);

  useEffect(() => {
    if (!ownLastId || ownLastId === followedId.current) return;
    followedId.current = ownLastId;
    listRef.current?.scrollToEnd({ animated: true });
  }, [ownLastId]);

  function goToEnd() {
    listRef.current?.scrollToEnd({ animated: true });
  }

  function onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    const { contentOffset, contentSize, layoutMeasurement: screen } = nativeEvent;
    const distance = contentSize.height - contentOffset.y - screen.height;
    if (distance <= 1) hasScrolledUp.current = false;
    else if (contentOffset.y < lastOffset.current) hasScrolledUp.current = true;
    lastOffset.current = contentOffset.y;
    setFarFromEnd(hasScrolledUp.current && distance > screen.height * NEAR_END);
  }

  function keepEndInView() {
    if (!isNewChat && !hasScrolledUp.current) goToEnd();
  }

  return { listRef, isFarFromEnd, goToEnd, onScroll, keepEndInView };
}
