import { ExpoRoot } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ServicesGate } from './components/shell/ServicesGate';
import { routeContext } from './routeContext';
import type { DeviceServices } from './services/createServices';

interface AppRootProps {
  deviceServices: DeviceServices;
  /** Rendered above the screens, with access to the services. */
  children?: ReactNode;
}

export function AppRoot({ deviceServices, children }: AppRootProps): ReactElement {
  return (
    <ServicesGate deviceServices={deviceServices}>
      <ExpoRoot context={routeContext} />
      {children}
    </ServicesGate>
  );
}
