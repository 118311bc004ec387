import {
  type AlignmentValues,
  type CouplingValues,
  type Plane,
  PLANES,
  type Tolerance,
  type TrackedPose,
} from '../../domain';
import {
  addLines,
  computeToleranceUsage,
  type CorrectionPlan,
  getPlaneLine,
  isLineInTolerance,
  type PlaneLine,
  replacePlaneLine,
  subtractLines,
} from '../corrections';
import { projectToFeet } from '../geometry';
import {
  getOtherPlane,
  isNearClockPosition,
  type LiveReading,
  MAX_ESTIMATE_ANGLE_DEG,
  projectPose,
  type ShaftProjection,
  solveProjection,
} from './liveReading';

/** `held`: the last live or estimated values. `computed`: the plan's moves, from the last measurement. */
export type LiveMode = 'live' | 'estimate' | 'held' | 'computed';

export interface TrackerInputs {
  plan: CorrectionPlan;
  /** The plane that the user is correcting. */
  plane: Plane;
  /** Of the measurement that the live reference comes from. */
  uncertainty: AlignmentValues | null;
}

export interface TrackerState extends TrackedPose {
  /** How the plane being corrected is known. */
  mode: LiveMode;
  /** The last live or estimated line of each plane. */
  shownLines: Partial<Record<Plane, PlaneLine>>;
  /** The reading between clock positions that disagrees most with `pose`, until a clock position resolves it. */
  unexplained: ShaftProjection | null;
}

/**
 * Up to this distance from its clock position, a change is attributed to the plane being corrected. Beyond the
 * estimate's range that is not shown, but it keeps the move out of the other plane's values.
 */
const MAX_ATTRIBUTION_ANGLE_DEG = 75;

export function createTrackerState(pose: CouplingValues, saved: TrackedPose | null): TrackerState {
  const tracked: TrackedPose = saved ?? { pose, basis: { vertical: 'measured', horizontal: 'measured' } };
  const livePlanes = PLANES.filter((plane) => tracked.basis[plane] === 'live');
  const shownLines = Object.fromEntries(livePlanes.map((plane) => [plane, getPlaneLine(tracked.pose, plane)]));
  return { ...tracked, mode: 'computed', shownLines, unexplained: null };
}

/** Disagreement of `projection` with `pose`; above 1, measurement error does not explain it. */
function computeMismatch(
  projection: ShaftProjection,
  pose: CouplingValues,
  { plan, uncertainty }: TrackerInputs,
): number {
  const { offsetMm, angleMmPer100 } = plan.request.tolerance;
  const { vOffsetMm = 0, hOffsetMm = 0, vAngle = 0, hAngle = 0 } = uncertainty ?? {};
  const band: Tolerance = {
    offsetMm: Math.max(offsetMm / 2, 2 * (vOffsetMm + hOffsetMm)),
    angleMmPer100: Math.max(angleMmPer100 / 2, 2 * (vAngle + hAngle)),
  };
  return computeToleranceUsage(subtractLines(projection.line, projectPose(pose, projection.angleDeg)), band);
}

function needsMove(pose: CouplingValues, { plan, plane }: Pick<TrackerInputs, 'plan' | 'plane'>): boolean {
  const { goal, residual } = plan[plane];
  return !isLineInTolerance(addLines(subtractLines(getPlaneLine(pose, plane), goal), residual), plan.request.tolerance);
}

function solvePlane(state: TrackerState, projection: ShaftProjection, plane: Plane): PlaneLine {
  return solveProjection(projection, plane, getPlaneLine(state.pose, getOtherPlane(plane)));
}

function trackAtClockPosition(
  state: TrackerState,
  projection: ShaftProjection,
  livePlane: Plane,
  inputs: TrackerInputs,
): TrackerState {
  const line = solvePlane(state, projection, livePlane);
  const pose = replacePlaneLine(state.pose, livePlane, line);
  const basis = { ...state.basis, [livePlane]: 'live' };
  if (state.unexplained && computeMismatch(state.unexplained, pose, inputs) > 1) {
    basis[getOtherPlane(livePlane)] = 'unobserved';
  }
  const mode = livePlane === inputs.plane ? 'live' : state.mode;
  return { pose, basis, mode, shownLines: { ...state.shownLines, [livePlane]: line }, unexplained: null };
}

function trackBetweenPositions(state: TrackerState, projection: ShaftProjection, inputs: TrackerInputs): TrackerState {
  const { plane } = inputs;
  const mismatch = computeMismatch(projection, state.pose, inputs);
  // A finished plane is held, so that the other plane cannot leak into it while the shaft turns.
  if (state.basis[plane] === 'live' && !needsMove(state.pose, inputs)) {
    const worstMismatch = state.unexplained ? computeMismatch(state.unexplained, state.pose, inputs) : 1;
    return mismatch > worstMismatch ? { ...state, unexplained: projection } : state;
  }

  const line = solvePlane(state, projection, plane);
  let next = state;
  const hasMoved = mismatch > 1 || state.basis[plane] === 'unobserved';
  if (hasMoved && isNearClockPosition(projection.angleDeg, plane, MAX_ATTRIBUTION_ANGLE_DEG)) {
    next = {
      ...next,
      pose: replacePlaneLine(state.pose, plane, line),
      basis: { ...state.basis, [plane]: 'unobserved' },
    };
  }
  if (!isNearClockPosition(projection.angleDeg, plane, MAX_ESTIMATE_ANGLE_DEG)) return next;
  return { ...next, mode: 'estimate', shownLines: { ...state.shownLines, [plane]: line } };
}

/** `reading` is null when the instrument gives no live values. */
export function updateTracker(
  previous: TrackerState,
  reading: LiveReading | null,
  inputs: TrackerInputs,
): TrackerState {
  const { plane } = inputs;
  let state: TrackerState = { ...previous, mode: previous.shownLines[plane] ? 'held' : 'computed' };
  if (reading?.state === 'ready') {
    const livePlane = PLANES.find((candidate) => isNearClockPosition(reading.angleDeg, candidate));
    state = livePlane
      ? trackAtClockPosition(state, reading, livePlane, inputs)
      : trackBetweenPositions(state, reading, inputs);
  }
  // The screen is advising a move that nothing would register.
  if (state.mode !== 'live' && needsMove(state.pose, inputs)) {
    return { ...state, basis: { ...state.basis, [plane]: 'unobserved' } };
  }
  return state;
}

/** The values that a report may state as left; null when any of them is an estimate or may be out of date. */
export function getReportableValues(
  { pose, basis, unexplained }: TrackerState,
  plan: CorrectionPlan,
): AlignmentValues | null {
  const bases = Object.values(basis);
  if (unexplained || bases.includes('unobserved') || !bases.includes('live')) return null;
  return projectToFeet(pose, plan.request.feet);
}

/** The planes whose last live values were in tolerance. */
export function listConfirmedPlanes({ pose, basis }: TrackedPose, plan: CorrectionPlan): Plane[] {
  return PLANES.filter((plane) => basis[plane] === 'live' && !needsMove(pose, { plan, plane }));
}
