import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** Returns the ref of a list that scrolls to its top when `resetKey` changes. Unlike a `key`, it keeps the rows mounted. */
export function useScrollReset<TItem>(resetKey: string | undefined) {
  const listRef = useRef<FlashListRef<TItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [resetKey]);
  return listRef;
}
