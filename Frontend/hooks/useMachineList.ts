import type { MachineFilter, MachineSummary } from '../services/storage/repositories';
import { type PagedRows, usePagedStorageQuery } from './usePagedStorageQuery';

const PAGE_SIZE = 40;

export function useMachineList(filter: MachineFilter): PagedRows<MachineSummary> {
  return usePagedStorageQuery(['machines', 'list', filter], PAGE_SIZE, ({ storage }, page) =>
    storage.machines.list(filter, page),
  );
}
