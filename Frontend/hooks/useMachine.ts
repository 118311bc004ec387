import type { UseQueryResult } from '@tanstack/react-query';

import type { Machine } from '../services/domain';
import { useStorageQuery } from './useStorageQuery';

export function useMachine(machineId: string): UseQueryResult<Machine | null> {
  return useStorageQuery(['machines', 'byId', machineId], ({ storage }) => storage.machines.findById(machineId));
}
