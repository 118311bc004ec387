import type { ReactElement } from 'react';

import type { DeviceServices } from '../../services/createServices';
import { ErrorState } from '../ui/StateMessage';

interface StorageFailureScreenProps {
  error: unknown;
  deviceServices: DeviceServices;
  onRetry: () => Promise<void>;
}

// STUB. Rendered without services and without a router, so it cannot use `Screen`.
export function StorageFailureScreen({ onRetry }: StorageFailureScreenProps): ReactElement {
  return <ErrorState onRetry={onRetry} />;
}
