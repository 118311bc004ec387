import { QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Services } from '../services/createServices';
import type { Repositories, StorageTopic } from '../services/storage/repositories';
import { useServices } from './useServices';

/** A query client that refetches every query whose key starts with a changed `StorageTopic`. */
export function createStorageQueryClient(storage: Pick<Repositories, 'subscribeToChanges'>): QueryClient {
  const queryClient = new QueryClient({
    // Without gcTime 0, a reopened screen would first show a cached record that may have changed since.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
  storage.subscribeToChanges((topic) => void queryClient.invalidateQueries({ queryKey: [topic] }));
  return queryClient;
}

/**
 * Reads from storage, and again after each write to the topic that `queryKey` starts with.
 * A screen lower in the stack defers that until it regains focus.
 */
export function useStorageQuery<Data>(
  queryKey: readonly [StorageTopic, ...unknown[]],
  readData: (services: Services) => Promise<Data>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ queryKey, queryFn: () => readData(services), enabled: useIsFocused() });
}
