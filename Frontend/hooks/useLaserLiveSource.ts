import { useMemo } from 'react';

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
  return useMemo(
    () => (isReferenceLost ? null : createLaserLiveSource(createSampleWindow({ kitLink, clock }), measurement)),
    [isReferenceLost, kitLink, clock, measurement],
  );
}
