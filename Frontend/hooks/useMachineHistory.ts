import { useMemo } from 'react';

import type { Machine } from '../services/domain';
import { buildMachineHistory, type HistoryEntry } from '../services/machines/machineHistory';
import { type PagedRows, usePagedStorageQuery } from './usePagedStorageQuery';
import { useStorageQuery } from './useStorageQuery';

const PAGE_SIZE = 12;

export type MachineHistory = Pick<PagedRows<HistoryEntry>, 'rows' | 'isError' | 'loadMore' | 'refetch'>;

export function useMachineHistory({ id, demo }: Machine): MachineHistory {
  const reports = usePagedStorageQuery(['reports', 'byMachine', id], PAGE_SIZE, ({ storage }, page) =>
    storage.reports.listByMachine(id, page),
  );
  const unfinished = useStorageQuery(['sessions', 'unfinished', id], async ({ storage, sessionStore }) => {
    // This abandons expired sessions, so that none is offered for resuming.
    await sessionStore.listResumableSessions(demo);
    return storage.sessions.listUnfinished(id);
  });
  const reportRows = reports.isPrevious ? undefined : reports.rows;
  return {
    rows: useMemo(
      () => reportRows && unfinished.data && buildMachineHistory(reportRows, unfinished.data, reports.hasMore),
      [reportRows, unfinished.data, reports.hasMore],
    ),
    isError: reports.isError || unfinished.isError,
    loadMore: reports.loadMore,
    refetch: () => Promise.all([reports.refetch(), unfinished.refetch()]),
  };
}
