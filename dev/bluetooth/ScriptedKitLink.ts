import type { Clock, Unsubscribe } from '../../Frontend/services/device/clock';
import type { BeamReading } from '../../Frontend/services/domain';
import type {
  BluetoothKitLink,
  BluetoothKitState,
  BluetoothUnitStatus,
} from '../../Frontend/services/kit/bluetoothKitLink';
import type { KitSample, UnitRole } from '../../Frontend/services/kit/KitLink';
import { KIT_PROFILES } from '../../Frontend/services/kit/kitProfile';
import { SAMPLE_PERIOD_MS } from '../../Frontend/services/simulator/simulatedKitLink';
import { createEmitter } from '../../Frontend/services/utils/emitter';

export interface ScriptedKitLink extends BluetoothKitLink {
  /** Reports the kit as connected and repeats exactly `reading`, without noise or quantisation. Null ends the script. */
  setScriptedReading: (reading: BeamReading | null) => void;
}

function createUnitStatus(role: UnitRole): BluetoothUnitStatus {
  return {
    role,
    deviceId: `scripted-${role}`,
    modelId: 'C30',
    model: KIT_PROFILES.C30.model,
    kitNumber: 1,
    batteryPct: 100,
    phase: 'connected',
    failure: null,
    reconnectDeadlineMs: null,
  };
}

const SCRIPTED_STATE: BluetoothKitState = {
  phase: 'connected',
  units: { S: createUnitStatus('S'), M: createUnitStatus('M') },
  reconnectDeadlineMs: null,
};

type Subscribe<Listener> = (listener: Listener) => Unsubscribe;

function mergeSources<Listener>(...sources: Subscribe<Listener>[]): Subscribe<Listener> {
  return (listener) => {
    const subscriptions = sources.map((subscribe) => subscribe(listener));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}

/** Behaves as `link` until a reading is scripted. */
export function createScriptedKitLink(link: BluetoothKitLink, clock: Clock): ScriptedKitLink {
  const stateChanges = createEmitter();
  const samples = createEmitter<KitSample>();
  let stopScript: Unsubscribe | null = null;

  function emitReading({ angleDeg, sMm, mMm }: BeamReading): void {
    samples.emit({
      timeMs: clock.getTimeMs(),
      stationary: { angleDeg, detectorMm: mMm, isOutOfRange: false },
      movable: { angleDeg, detectorMm: -sMm, isOutOfRange: false },
    });
  }

  return {
    ...link,
    getState: () => (stopScript ? SCRIPTED_STATE : link.getState()),
    subscribeToState: mergeSources<() => void>(link.subscribeToState, stateChanges.subscribe),
    subscribeToSamples: mergeSources(link.subscribeToSamples, samples.subscribe),
    aim: { ...link.aim, subscribeToRawSamples: mergeSources(link.aim.subscribeToRawSamples, samples.subscribe) },
    setScriptedReading(reading) {
      if (stopScript) stopScript();
      else if (reading) link.disconnect();
      stopScript = reading && clock.scheduleInterval(() => emitReading(reading), SAMPLE_PERIOD_MS);
      stateChanges.emit();
    },
  };
}
