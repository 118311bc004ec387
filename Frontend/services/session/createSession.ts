import { resolveTolerance } from '../alignment';
import {
  type AlignmentSession,
  EMPTY_CORRECTION_LOG,
  getMachineDistances,
  type Machine,
  type Settings,
} from '../domain';

export function createSession(id: string, machine: Machine, settings: Settings, timeMs: number): AlignmentSession {
  return {
    id,
    machineId: machine.id,
    demo: machine.demo,
    state: 'setup',
    instrument: settings.instrument,
    distances: getMachineDistances(machine, settings.instrument),
    distanceEntry: null,
    rpm: machine.rpm,
    tolerance: resolveTolerance(machine, settings.tolerances),
    readings: [],
    isExtendingMeasurement: false,
    manualEntry: null,
    measurements: [],
    correctionCount: 0,
    correctionPlane: 'vertical',
    liveValues: null,
    isReferenceLost: false,
    correctionSetup: machine.correctionSetup,
    correctionLog: EMPTY_CORRECTION_LOG,
    startedAt: timeMs,
    lastActivityAt: timeMs,
  };
}
