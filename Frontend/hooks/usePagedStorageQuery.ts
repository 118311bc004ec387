import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import type { Services } from '../services/createServices';
import type { PageRequest, StorageTopic } from '../services/storage/repositories';
import { useServices } from './useServices';

export interface PagedRows<Row> {
  /** Undefined until the first read ends. While a new `queryKey` loads, these are the previous key's rows. */
  rows: Row[] | undefined;
  isPrevious: boolean;
  hasMore: boolean;
  isError: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

/** Like `useStorageQuery`, for a list that is read one page at a time. */
export function usePagedStorageQuery<Row>(
  queryKey: readonly [StorageTopic, ...unknown[]],
  pageSize: number,
  readPage: (services: Services, page: PageRequest) => Promise<Row[]>,
): PagedRows<Row> {
  const services = useServices();
  const { data, isPlaceholderData, hasNextPage, isError, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(services, { offset: pageParam, limit: pageSize }),
    initialPageParam: 0,
    getNextPageParam: (page, pages) => (page.length < pageSize ? null : pages.length * pageSize),
    placeholderData: keepPreviousData,
    enabled: useIsFocused(),
  });
  return {
    rows: useMemo(() => data?.pages.flat(), [data]),
    isPrevious: isPlaceholderData,
    hasMore: hasNextPage,
    isError,
    loadMore: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
    refetch,
  };
}
