import { useEffect, useState } from 'react';

import { type BeamZone, classifyBeam, getUnitSample } from '../services/kit/beamZone';
import { type KitLink, type KitSample, MAX_SAMPLE_AGE_MS, UNIT_ROLES, type UnitRole } from '../services/kit/KitLink';
import { useServices } from './useServices';

const BEAMS_IN_RANGE: Record<UnitRole, BeamZone> = { S: 'inRange', M: 'inRange' };
const BEAM_DISPLAY_PERIOD_MS = 50;

/** The zone of the beam on each unit's detector. It renders only when a zone changes. */
export function useBeamZones(link: KitLink): Record<UnitRole, BeamZone> {
  const [zones, setZones] = useState(BEAMS_IN_RANGE);
  useEffect(() => {
    let currentZones: typeof BEAMS_IN_RANGE | null = null;
    return (link.aim?.subscribeToRawSamples ?? link.subscribeToSamples)((sample) => {
      for (const role of UNIT_ROLES) {
        const model = link.getState().units[role]?.model;
        const zone = model && classifyBeam(getUnitSample(sample, role), model, currentZones?.[role]);
        if (!zone || zone === currentZones?.[role]) continue;
        currentZones = { ...(currentZones ?? BEAMS_IN_RANGE), [role]: zone };
        setZones(currentZones);
      }
    });
  }, [link]);
  return zones;
}

/** The beams' positions, also while their aim is unconfirmed; null without a fresh sample. */
export function useBeamSample(link: KitLink): KitSample | null {
  const { clock } = useServices();
  const [sample, setSample] = useState<KitSample | null>(null);
  useEffect(() => {
    let latest: KitSample | null = null;
    const unsubscribe = (link.aim?.subscribeToRawSamples ?? link.subscribeToSamples)((next) => (latest = next));
    const stopUpdates = clock.scheduleInterval(
      () => setSample(latest && clock.getTimeMs() - latest.timeMs < MAX_SAMPLE_AGE_MS ? latest : null),
      BEAM_DISPLAY_PERIOD_MS,
    );
    return () => {
      unsubscribe();
      stopUpdates();
    };
  }, [link, clock]);
  return sample;
}
