import { useDeviceConnections } from '../../hooks/useKitConnection';

/** Mounted once, in the shell. */
export function KitAutoConnect(): null {
  useDeviceConnections();
  return null;
}
