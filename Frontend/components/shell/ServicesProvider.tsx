import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState, useSyncExternalStore } from 'react';

import { ServicesContext } from '../../hooks/useServices';
import { createStorageQueryClient } from '../../hooks/useStorageQuery';
import type { Services } from '../../services/createServices';
import { KitAutoConnect } from '../kit/KitAutoConnect';
import { ThemedRoot } from './ThemedRoot';

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }): ReactElement {
  const { storage } = services;
  const [queryClient] = useState(() => createStorageQueryClient(storage));
  const theme = useSyncExternalStore(storage.subscribeToChanges, () => storage.settings.getSettings().theme);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ThemedRoot preference={theme}>
          <KitAutoConnect />
          {children}
        </ThemedRoot>
      </QueryClientProvider>
    </ServicesContext>
  );
}
