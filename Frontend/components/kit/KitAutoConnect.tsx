import { useLastKit } from '../../hooks/useKitConnection';

/** Mounted once, in the shell. */
export function KitAutoConnect(): null {
  useLastKit();
  return null;
}
