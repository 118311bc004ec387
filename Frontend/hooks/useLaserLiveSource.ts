import { useEffect, useMemo } from 'react';

import type { LiveSource } from '../services/alignment';
import { createSampleWindow } from '../services/capture/sampleWindow';
import { createLaserLiveSource } from '../services/corrections/laserLiveSource';
import type { Measurement } from '../services/domain';
import { useServices } from './useServices';
import { useSession, useSessionKitLink } from './useSession';

/** Null unless the laser kit took `measurement` and has not been re-aimed or remounted since. */
export function useLaserLiveSource(measurement: Measurement): LiveSource | null {
  const { clock } = useServices();
  const { isReferenceLost } = useSession().session;
  const kitLink = useSessionKitLink();
  const source = useMemo(
    () => (isReferenceLost ? null : createLaserLiveSource(createSampleWindow({ kitLink, clock }), measurement)),
    [isReferenceLost, kitLink, clock, measurement],
  );
  // Keeps the samples while a new plan resubscribes; otherwise the averaging of vibration would restart.
  useEffect(() => source?.subscribe(() => undefined), [source]);
  return source;
}
