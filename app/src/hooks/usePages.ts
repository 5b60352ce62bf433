import type { Page } from '@geofence/contract';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { Query } from '../components/states/Loaded';
import { useLiveRefresh } from './useLiveRefresh';

interface PagedQuery<Item> extends Query<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(options?: { refetchCachedPages: boolean }): unknown;
}

// A reload fetches every page again, which is not worth it for someone reading far down.
// Once they are back at the top, it starts over from the first page.
const MAX_LIVE_PAGES = 4;

export type Pages<Item> = ReturnType<typeof usePages<Item>>;

/** The rows of a paged query, kept up to date. Call it in the component that starts the query. */
export function usePages<Item>(query: PagedQuery<Item>) {
  const { currentData, isFetching, hasNextPage, fetchNextPage, refetch } =
    query;
  const pages = currentData?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );

  const isShort = useRef(true);
  const isBackAtTop = useRef(false);
  useEffect(() => {
    isShort.current = (pages?.length ?? 0) <= MAX_LIVE_PAGES;
  }, [pages]);
  useLiveRefresh(
    useCallback(() => {
      if (isShort.current || isBackAtTop.current) {
        refetch({ refetchCachedPages: isShort.current });
      }
    }, [refetch]),
  );

  // A page asked for during a reload would be dropped, so the wish waits for it to end.
  const [wantedAfter, setWantedAfter] = useState<number>();
  useEffect(() => {
    if (wantedAfter !== undefined && !isFetching) {
      setWantedAfter(undefined);
      if (hasNextPage && wantedAfter === pages?.length) {
        fetchNextPage();
      }
    }
  }, [wantedAfter, pages, isFetching, hasNextPage, fetchNextPage]);

  return {
    query,
    items,
    loadMore: () => setWantedAfter(pages?.length),
    onScroll({ nativeEvent: scroll }: NativeSyntheticEvent<NativeScrollEvent>) {
      isBackAtTop.current =
        scroll.contentOffset.y < scroll.layoutMeasurement.height;
    },
  };
}
