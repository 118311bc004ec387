import {
  getReferenceAngleDifference,
  isBacklashTakenUp,
  type LiveReading,
  type LiveSource,
  projectBeams,
} from '../alignment';
import type { SampleWindow } from '../capture/sampleWindow';
import type { Measurement } from '../domain';

/** Live values against the fit of `measurement`. Returns null unless the laser kit took it. */
export function createLaserLiveSource(
  sampleWindow: SampleWindow,
  { source, distances }: Pick<Measurement, 'source' | 'distances'>,
): LiveSource | null {
  if (distances.instrument !== 'laser' || (source.method !== 'laserReadings' && source.method !== 'laserSweep'))
    return null;
  const referenceDifferenceDeg = getReferenceAngleDifference(source);
  return {
    subscribe: sampleWindow.subscribe,
    getReading(): LiveReading {
      const { state, live, angleDeg } = sampleWindow.getSnapshot();
      if (!live) return { state: 'unavailable', reason: state === 'outOfRange' ? state : 'stale' };
      if (state === 'turning') return { state: 'unavailable', reason: state, angleDeg };
      if (!isBacklashTakenUp(live.unitAngleDifferenceDeg, referenceDifferenceDeg)) {
        return { state: 'unavailable', reason: 'backlash' };
      }
      return { state: 'ready', ...projectBeams(live, source.fit, distances) };
    },
  };
}
