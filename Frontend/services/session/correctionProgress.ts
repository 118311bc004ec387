import {
  applyMeasuredRise,
  applyShimChange,
  applySideMove,
  computeMoveNoise,
  getFootPositions,
  getPlaneLine,
  getSupportLayout,
  mapPair,
  predictPose,
  replacePlaneLine,
  replaceShims,
  solveMoves,
  subtractLines,
} from '../alignment';
import {
  type AlignmentSession,
  type CorrectionLog,
  type CorrectionSetup,
  type CouplingValues,
  couplingValuesSchema,
  isSessionOpen,
  type Measurement,
  PLANES,
} from '../domain';
import { hasUnmeasuredCorrection } from './sessionResults';

export interface CorrectionData {
  setup: CorrectionSetup;
  log: CorrectionLog;
}

/** Applies to the limits and stacks the moves that led from `measurement` to `pose`, and the confirmed shims. */
function advanceCorrectionData(
  session: AlignmentSession,
  measurement: Measurement,
  pose: CouplingValues,
): CorrectionData {
  const log = session.correctionLog;
  let setup = session.correctionSetup;
  const layout = getSupportLayout({ feet: getFootPositions(measurement.distances), setup });
  for (const plane of PLANES) {
    const supports = log.movedSupports[plane];
    const change = subtractLines(getPlaneLine(pose, plane), getPlaneLine(log.originPose ?? measurement.values, plane));
    const movesMm = solveMoves(layout, supports, change);
    const noiseMm = computeMoveNoise(measurement.uncertainty, plane);
    for (const index of [0, 1] as const) {
      const support = supports[index];
      const fitted = log.pendingShimChanges.find((shimChange) => shimChange.support === support);
      if (plane === 'horizontal') setup = applySideMove(setup, support, movesMm[index], noiseMm);
      else setup = fitted ? applyShimChange(setup, fitted) : applyMeasuredRise(setup, support, movesMm[index], noiseMm);
    }
  }
  return {
    setup,
    log: {
      ...log,
      statedLimits: log.statedLimits ?? session.correctionSetup.limits,
      shimChanges: [...log.shimChanges, ...log.pendingShimChanges.filter(({ changeMm }) => changeMm !== 0)],
      pendingShimChanges: [],
      originPose: couplingValuesSchema.parse(pose),
    },
  };
}

/** The setup and log of the machine as it stands, including the moves of a correction in progress. */
export function getPresentCorrectionData(session: AlignmentSession): CorrectionData {
  const { correctionSetup: setup, correctionLog: log } = session;
  const measurement = session.measurements.at(-1);
  if (!measurement || !hasUnmeasuredCorrection(session)) return { setup, log };
  return advanceCorrectionData(session, measurement, findPresentPose(session, measurement));
}

/** Confirmed shims stand in for a vertical move that no live values followed. */
function findPresentPose(
  { correctionSetup: setup, correctionLog: log }: AlignmentSession,
  measurement: Measurement,
): CouplingValues {
  const originPose = log.originPose ?? measurement.values;
  const supports = log.movedSupports.vertical;
  const changesMm = mapPair(
    supports,
    (support) => log.pendingShimChanges.find((change) => change.support === support)?.changeMm ?? 0,
  );
  let pose = predictPose(
    { pose: originPose, feet: getFootPositions(measurement.distances), setup },
    'vertical',
    supports,
    changesMm,
  );
  for (const plane of PLANES) {
    if (log.trackedPose?.basis[plane] === 'live')
      pose = replacePlaneLine(pose, plane, getPlaneLine(log.trackedPose.pose, plane));
  }
  return pose;
}

function closeCorrection(session: AlignmentSession): CorrectionData {
  const { trackedPose, movedSupports, pendingShimChanges } = session.correctionLog;
  const present = getPresentCorrectionData(session);
  const isVerticalKnown = trackedPose !== null && trackedPose.basis.vertical !== 'unobserved';
  if (isVerticalKnown || pendingShimChanges.length > 0) return present;
  // Shims were advised, and nothing shows what was fitted.
  const setup = movedSupports.vertical.reduce(
    (current, support) => replaceShims(current, support, current.limits[support].shimsMm),
    present.setup,
  );
  return { ...present, setup };
}

/** Keeps the correction data of `next`, the successor of `previous`, true to the machine as it was moved. */
export function carryCorrectionData(previous: AlignmentSession, next: AlignmentSession): AlignmentSession {
  let { correctionSetup: setup, correctionLog: log } = next;
  const latest = next.measurements.at(-1);
  if (latest && next.measurements !== previous.measurements) {
    const beforeMove = next.measurements.findLast(({ correctionCount }) => correctionCount < latest.correctionCount);
    if (beforeMove && latest.correctionCount !== previous.measurements.at(-1)?.correctionCount) {
      ({ setup, log } = advanceCorrectionData(next, beforeMove, latest.values));
    }
    const prediction = next.distances === previous.distances ? log.prediction : null;
    log = { ...log, originPose: null, trackedPose: null, prediction };
  } else if (isSessionOpen(previous) && !isSessionOpen(next) && hasUnmeasuredCorrection(next)) {
    ({ setup, log } = closeCorrection(next));
  } else {
    return next;
  }
  return { ...next, correctionSetup: setup, correctionLog: log };
}
