import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

const RETRY_DELAY_MS = 50;

type ScrollableList = Pick<FlatList, 'scrollToIndex' | 'scrollToOffset'> & {
  props: { data?: ArrayLike<unknown> | null };
};

type ScrollToIndex<List> = {
  listRef: RefObject<List | null>;
  scrollToIndex: (index: number) => void;
  handleScrollToIndexFailed: (failure: { index: number; averageItemLength: number }) => void;
};

/** Scrolls to a row of unknown height. A row that is not yet measured is approached by estimate, then retried. */
export function useScrollToIndex<List extends ScrollableList>(): ScrollToIndex<List> {
  const listRef = useRef<List>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(retryTimerRef.current), []);

  const scrollToIndex = useCallback((index: number) => {
    const list = listRef.current;
    // The row may have been removed before a retry, and FlatList throws for an index out of range.
    if (list?.props.data?.[index] !== undefined) list.scrollToIndex({ index, viewPosition: 0.5 });
  }, []);

  const handleScrollToIndexFailed: ScrollToIndex<List>['handleScrollToIndexFailed'] = ({
    index,
    averageItemLength,
  }) => {
    listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    clearTimeout(retryTimerRef.current);
    retryTimerRef.current = setTimeout(() => scrollToIndex(index), RETRY_DELAY_MS);
  };

  return { listRef, scrollToIndex, handleScrollToIndexFailed };
}
