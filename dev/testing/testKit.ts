import { createStore } from 'zustand/vanilla';

import type { ConnectionPhase, KitLink } from '../../Frontend/services/kit/KitLink';
import { createSimulatedKitLink, SAMPLE_PERIOD_MS } from '../../Frontend/services/simulator/simulatedKitLink';
import { createSimulator, type Simulator, type SimulatorChanges } from '../../Frontend/services/simulator/simulator';
import { createManualClock, type ManualClock } from './manualClock';

interface TestKitOptions extends SimulatorChanges {
  seed?: number;
  periodMs?: number;
  isPacketLost?: () => boolean;
}

export interface TestKit {
  clock: ManualClock;
  simulator: Simulator;
  kitLink: KitLink;
  setPhase: (phase: ConnectionPhase) => void;
}

/** The simulator's `KitLink` on a manual clock, with a packet period, packet loss and a connection phase to set. */
export function createTestKit({
  seed = 1,
  periodMs = SAMPLE_PERIOD_MS,
  isPacketLost,
  ...changes
}: TestKitOptions = {}): TestKit {
  const clock = createManualClock();
  const simulator = createSimulator({ clock, seed, ...changes });
  const link = createSimulatedKitLink(simulator, {
    ...clock,
    scheduleInterval: (callback) => clock.scheduleInterval(callback, periodMs),
  });
  const state = createStore(link.getState);
  return {
    clock,
    simulator,
    kitLink: {
      ...link,
      getState: state.getState,
      subscribeToState: state.subscribe,
      subscribeToSamples: (listener) =>
        link.subscribeToSamples((sample) => {
          if (!isPacketLost?.()) listener(sample);
        }),
    },
    setPhase: (phase) => state.setState({ phase }),
  };
}
