import { CLOCK_ANGLES_DEG } from '../../Frontend/services/alignment';
import { mountSimulatedDials, readZeroedDial } from '../../Frontend/services/dials/demoDials';
import {
  buildClockFace,
  buildDialPair,
  DEFAULT_DIAL_MOUNTING,
  type DialDistances,
  type DialSetup,
  type DialSource,
} from '../../Frontend/services/domain';
import { traceSagTest } from '../../Frontend/services/simulator/dialTracing';
import type { SimulatorState } from '../../Frontend/services/simulator/kitModel';

/** The exact readings of the simulated machine at all four positions, with the sag from a simulated sag test. */
export function measureSimulatedDials(
  state: SimulatorState,
  distances: DialDistances,
  options: Partial<Omit<DialSetup, 'sagMm'>> = {},
): DialSource {
  const setup = { ...DEFAULT_DIAL_MOUNTING, resolutionMm: 0.01, input: 'keyboard' as const, ...options };
  const dials = mountSimulatedDials(distances, setup);
  return {
    method: distances.instrument,
    setup: { ...setup, sagMm: buildDialPair((slot) => -traceSagTest(state, dials[slot])) },
    readings: buildDialPair((slot) =>
      buildClockFace((position) => {
        const angleDeg = CLOCK_ANGLES_DEG[position] - (dials[slot].mountingAngleDeg ?? 0);
        return readZeroedDial({ ...state, shaft: { ...state.shaft, angleDeg } }, dials[slot]);
      }),
    ),
  };
}
