import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  computeCorrectionView,
  type CorrectionView,
  createTrackerState,
  getReportableValues,
  listConfirmedPlanes,
  type LiveSource,
  type TrackerInputs,
  updateTracker,
} from '../alignment';
import type { Unsubscribe } from '../device/clock';
import {
  type AlignmentValues,
  type CouplingValues,
  createUnobservedPose,
  type Plane,
  type TrackedPose,
} from '../domain';

/** What a correction has established so far. */
export interface CorrectionProgress {
  trackedPose: TrackedPose;
  goalPose: CouplingValues;
  confirmedPlanes: Plane[];
  reportableValues: AlignmentValues | null;
}

/** Follows the machine's pose through one correction, across changes of plane, plan and source. */
export interface LiveCorrection {
  view: StoreApi<CorrectionView>;
  /** Tracks `source` until the returned function is called. A null `source` gives computed moves. */
  startTracking: (source: LiveSource | null, inputs: TrackerInputs) => Unsubscribe;
  getProgress: () => CorrectionProgress;
}

interface LiveCorrectionOptions {
  inputs: TrackerInputs;
  savedPose: TrackedPose | null;
  /** Without a measured angle a turn of the shaft looks like a move, so no value is saved or reported. */
  measuresAngle: boolean;
}

export function createLiveCorrection({ savedPose, measuresAngle, ...options }: LiveCorrectionOptions): LiveCorrection {
  let { inputs } = options;
  let state = createTrackerState(inputs.plan.request.pose, savedPose);
  const view = createStore(() => computeCorrectionView(state, null, inputs));

  return {
    view,
    startTracking(source, nextInputs) {
      inputs = nextInputs;
      function updateView(): void {
        const reading = source?.getReading() ?? null;
        state = updateTracker(state, reading, inputs);
        view.setState(computeCorrectionView(state, reading, inputs), true);
      }
      const unsubscribe = source?.subscribe(updateView);
      updateView();
      return () => unsubscribe?.();
    },
    getProgress() {
      const { plan } = inputs;
      const known = measuresAngle
        ? state
        : createTrackerState(plan.request.pose, createUnobservedPose(plan.request.pose));
      return {
        trackedPose: { pose: known.pose, basis: known.basis },
        goalPose: plan.goalPose,
        confirmedPlanes: listConfirmedPlanes(known, plan),
        reportableValues: getReportableValues(known, plan),
      };
    },
  };
}
