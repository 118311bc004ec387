import type { DemoScenario, ThermalSpec } from '../domain';
import { DEFAULT_MACHINE_MODEL, FREE_SUPPORT, type MachineModel, type SupportState } from './machineModel';
import type { ShaftModel } from './shaftModel';
import type { SimulatorChanges } from './simulator';

export interface Scenario {
  /** Fixed, so that a scenario finds its demo machine again after it is renamed. */
  machineId: string;
  rpm: number;
  machine: MachineModel;
  shaftLimits?: ShaftModel['limits'];
  /** The data from which a trainee can compute the growth that `machine` has. */
  thermalData?: Record<'movable' | 'stationary', ThermalSpec>;
}

const NOISE_MM = 0.001;
const SUPPORT: SupportState = { ...FREE_SUPPORT, shimsMm: 1.5 };

const BASIC_MACHINE: MachineModel = {
  ...DEFAULT_MACHINE_MODEL,
  distances: { sToM: 300, couplingToM: 90, mToFrontFeet: 220, frontToRearFeet: 400 },
  supports: { front: SUPPORT, rear: SUPPORT, stationaryFront: SUPPORT, stationaryRear: SUPPORT },
  shimSideShiftRatio: 0.04,
};

const CAST_IRON_FRAME = { expansionPpmPerK: 10.6, heightMm: 280, coldCelsius: 20 };

export const SCENARIOS: Record<DemoScenario, Scenario> = {
  basic: { machineId: '6f1d3a52-8c47-4b1e-9a35-d0e7c2b84f01', rpm: 2950, machine: BASIC_MACHINE },
  tightSpace: {
    machineId: '6f1d3a52-8c47-4b1e-9a35-d0e7c2b84f02',
    rpm: 1480,
    machine: {
      ...BASIC_MACHINE,
      distances: { sToM: 240, couplingToM: 100, mToFrontFeet: 160, frontToRearFeet: 320 },
      pose: { vOffsetMm: 0.26, vAngle: 0.06, hOffsetMm: -0.3, hAngle: -0.05 },
    },
    shaftLimits: { minDeg: -10, maxDeg: 55 },
  },
  softFoot: {
    machineId: '6f1d3a52-8c47-4b1e-9a35-d0e7c2b84f03',
    rpm: 2950,
    machine: {
      ...BASIC_MACHINE,
      pose: { vOffsetMm: -0.18, vAngle: -0.08, hOffsetMm: -0.2, hAngle: 0.1 },
      feet: { ...BASIC_MACHINE.feet, rearRight: { gapMm: 0.25, isLoose: false } },
    },
  },
  hotPump: {
    machineId: '6f1d3a52-8c47-4b1e-9a35-d0e7c2b84f04',
    rpm: 2950,
    machine: {
      ...BASIC_MACHINE,
      // In tolerance vertically when cold, so that only the target reveals the misalignment.
      pose: { vOffsetMm: -0.03, vAngle: -0.02, hOffsetMm: 0.18, hAngle: 0.03 },
      supports: {
        front: { ...SUPPORT, growthMm: 0.074 },
        rear: { ...SUPPORT, growthMm: 0.059 },
        stationaryFront: { ...SUPPORT, growthMm: 0.356 },
        stationaryRear: { ...SUPPORT, growthMm: 0.416 },
      },
    },
    thermalData: {
      movable: { ...CAST_IRON_FRAME, frontHotCelsius: 45, rearHotCelsius: 40 },
      stationary: { ...CAST_IRON_FRAME, frontHotCelsius: 140, rearHotCelsius: 160 },
    },
  },
  boltBound: {
    machineId: '6f1d3a52-8c47-4b1e-9a35-d0e7c2b84f05',
    rpm: 2950,
    machine: {
      ...BASIC_MACHINE,
      pose: { vOffsetMm: 0.16, vAngle: 0.05, hOffsetMm: 0.25, hAngle: 0.2 },
      supports: {
        ...BASIC_MACHINE.supports,
        front: { ...SUPPORT, shimsMm: 1, leftRoomMm: 0.8, rightRoomMm: 1.2 },
        rear: { ...SUPPORT, shimsMm: 0.35, leftRoomMm: 0.5, rightRoomMm: 1.5 },
      },
      shimSideShiftRatio: 0,
    },
  },
};

export function getScenarioState(scenario: DemoScenario): SimulatorChanges {
  const { machine, shaftLimits = null } = SCENARIOS[scenario];
  return { machine, shaft: { limits: shaftLimits }, kit: { noiseMm: NOISE_MM } };
}
