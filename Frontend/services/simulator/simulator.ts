import { createStore, type StoreApi } from 'zustand/vanilla';

import { computeAngleDifference } from '../alignment';
import type { Clock, Unsubscribe } from '../device/clock';
import type { AlignmentValues, CouplingValues, Foot, Support } from '../domain';
import type { KitSample, UnitRole } from '../kit/KitLink';
import { createKitSampler, DEFAULT_KIT_MODEL, type SimulatorState } from './kitModel';
import {
  computeOperatingPose,
  computeTrueValues,
  DEFAULT_MACHINE_MODEL,
  type MachineModel,
  pushSupport,
  setFootLoose,
  shimFoot,
  shimSupport,
} from './machineModel';
import { DEFAULT_SHAFT_MODEL, rotateShaft } from './shaftModel';

export type SimulatorChanges = { [Part in keyof SimulatorState]?: Partial<SimulatorState[Part]> };

/** A machine with a true pose, and a kit whose values are traced from it in 3D. */
export interface Simulator {
  state: StoreApi<SimulatorState>;
  applyChanges: (changes: SimulatorChanges) => void;
  /** Returns to the default state with `changes` applied. */
  resetState: (changes?: SimulatorChanges) => void;
  takeSample: () => KitSample;
  /** Positive `rotationDeg` is clockwise. */
  turnShaftBy: (rotationDeg: number) => void;
  /** Turns the shorter way round. */
  turnShaftTo: (angleDeg: number) => void;
  /** Turns from rest to rest with half-cosine easing. Any other turn interrupts it. */
  sweepShaftBy: (rotationDeg: number, durationMs: number) => void;
  /** Positive `changeMm` adds shims. */
  changeShims: (support: Support, changeMm: number) => void;
  /** Positive `moveMm` is to the right, seen from behind the movable machine. */
  moveSideways: (support: Support, moveMm: number) => void;
  setFootLoose: (foot: Foot, isLoose: boolean) => void;
  shimFoot: (foot: Foot, thicknessMm: number) => void;
  /** Shifts the beam that `role` emits away from the shaft, as a slipped bracket or a re-aimed laser does. */
  shiftBeam: (role: UnitRole, shiftMm: number) => void;
  getTrueValues: () => AlignmentValues;
  getOperatingPose: () => CouplingValues;
}

const DEFAULT_STATE: SimulatorState = {
  machine: DEFAULT_MACHINE_MODEL,
  shaft: DEFAULT_SHAFT_MODEL,
  kit: DEFAULT_KIT_MODEL,
};

const SWEEP_STEP_MS = 50;

function mergeChanges(state: SimulatorState, changes: SimulatorChanges): SimulatorState {
  return {
    machine: { ...state.machine, ...changes.machine },
    shaft: { ...state.shaft, ...changes.shaft },
    kit: { ...state.kit, ...changes.kit },
  };
}

export function createSimulator({
  clock,
  seed,
  ...initial
}: { clock: Clock; seed: number } & SimulatorChanges): Simulator {
  const state = createStore<SimulatorState>(() => mergeChanges(DEFAULT_STATE, initial));
  const sampleKit = createKitSampler(seed);
  let stopSweep: Unsubscribe | undefined;

  function updateMachine(update: (machine: MachineModel) => MachineModel): void {
    state.setState(({ machine }) => ({ machine: update(machine) }));
  }

  function turnShaftBy(rotationDeg: number): void {
    stopSweep?.();
    state.setState(({ shaft }) => ({ shaft: rotateShaft(shaft, rotationDeg) }));
  }

  return {
    state,
    applyChanges: (changes) => state.setState((current) => mergeChanges(current, changes)),
    resetState(changes = {}) {
      stopSweep?.();
      state.setState(mergeChanges(DEFAULT_STATE, changes));
    },
    takeSample: () => sampleKit(state.getState(), clock.getTimeMs()),
    turnShaftBy,
    turnShaftTo: (angleDeg) => turnShaftBy(computeAngleDifference(state.getState().shaft.angleDeg, angleDeg)),
    sweepShaftBy(rotationDeg, durationMs) {
      stopSweep?.();
      const startMs = clock.getTimeMs();
      const startDeg = state.getState().shaft.angleDeg;
      const arcDeg = rotateShaft(state.getState().shaft, rotationDeg).angleDeg - startDeg;
      stopSweep = clock.scheduleInterval(() => {
        const progress = Math.min((clock.getTimeMs() - startMs) / durationMs, 1);
        const angleDeg = startDeg + (arcDeg * (1 - Math.cos(Math.PI * progress))) / 2;
        state.setState(({ shaft }) => ({ shaft: rotateShaft(shaft, angleDeg - shaft.angleDeg) }));
        if (progress === 1) stopSweep?.();
      }, SWEEP_STEP_MS);
    },
    changeShims: (support, changeMm) => updateMachine((machine) => shimSupport(machine, support, changeMm)),
    moveSideways: (support, moveMm) => updateMachine((machine) => pushSupport(machine, support, moveMm)),
    setFootLoose: (foot, isLoose) => updateMachine((machine) => setFootLoose(machine, foot, isLoose)),
    shimFoot: (foot, thicknessMm) => updateMachine((machine) => shimFoot(machine, foot, thicknessMm)),
    shiftBeam: (role, shiftMm) =>
      state.setState(({ kit }) => {
        const beam = { ...kit.beams[role], beamOffsetMm: kit.beams[role].beamOffsetMm + shiftMm };
        return { kit: { ...kit, beams: { ...kit.beams, [role]: beam } } };
      }),
    getTrueValues: () => computeTrueValues(state.getState().machine),
    getOperatingPose: () => computeOperatingPose(state.getState().machine),
  };
}
