import {
  addLines,
  applyMeasuredRise,
  applyShimChange,
  applySideMove,
  computeMoveNoise,
  getFootPositions,
  getPlaneLine,
  getSupportLayout,
  listRunDifferences,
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
  COUPLING_KEYS,
  type CouplingValues,
  couplingValuesSchema,
  createUnobservedPose,
  isSessionOpen,
  LIMIT_KEYS,
  limitUpdateSchema,
  type Measurement,
  PLANES,
  SUPPORTS,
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

/** Whether shims, an entry in a tool or live values show that the machine moved since `measurement`. */
export function hasRecordedMove(
  { correctionLog: log, tolerance }: AlignmentSession,
  measurement: Measurement,
): boolean {
  const { originPose, trackedPose, pendingShimChanges } = log;
  if (pendingShimChanges.length > 0) return true;
  if (originPose && COUPLING_KEYS.some((key) => originPose[key] !== measurement.values[key])) return true;
  return trackedPose !== null && listRunDifferences(trackedPose.pose, measurement.values, tolerance).length > 0;
}

/** Keeps the moves recorded since a measurement whose values changed from `mistyped` to `corrected`. */
function rebaseLog(log: CorrectionLog, mistyped: CouplingValues, corrected: CouplingValues): CorrectionLog {
  const shiftPose = (pose: CouplingValues): CouplingValues =>
    PLANES.reduce((shifted, plane) => {
      const move = subtractLines(getPlaneLine(pose, plane), getPlaneLine(mistyped, plane));
      return replacePlaneLine(shifted, plane, addLines(getPlaneLine(corrected, plane), move));
    }, pose);
  return {
    ...log,
    originPose: log.originPose && shiftPose(log.originPose),
    trackedPose: log.trackedPose && createUnobservedPose(shiftPose(log.trackedPose.pose)),
    prediction: null,
  };
}

/** The data of `next`, in which `latest` has succeeded `replaced` as the last measurement. */
function applyMeasurementChange(next: AlignmentSession, latest: Measurement, replaced: Measurement): CorrectionData {
  const { correctionSetup: setup, correctionLog: log } = next;
  if (latest.correctionCount > replaced.correctionCount) {
    const advanced = advanceCorrectionData(next, next.measurements.at(-2) ?? replaced, latest.values);
    const limitUpdate = limitUpdateSchema.parse({ setup, log, updatedLimits: advanced.setup.limits });
    return { setup: advanced.setup, log: { ...advanced.log, originPose: null, trackedPose: null, limitUpdate } };
  }
  // The limits already include the moves up to a re-measure that was then rejected.
  const isRemeasureRejected = latest.correctionCount < replaced.correctionCount;
  const originPose = isRemeasureRejected ? couplingValuesSchema.parse(replaced.values) : null;
  return { setup, log: { ...log, originPose, trackedPose: null, limitUpdate: null } };
}

/** Repeats the last limit update with the values of `revised`. A limit that the user entered since is kept. */
function reviseLimitUpdate(session: AlignmentSession, revised: Measurement): CorrectionData {
  const { correctionSetup: setup, correctionLog } = session;
  const log = { ...correctionLog, originPose: null, trackedPose: null };
  const [update, previous] = [log.limitUpdate, session.measurements.at(-2)];
  if (!update || !previous) return { setup, log };

  const updated = advanceCorrectionData(
    { ...session, correctionSetup: { ...setup, ...update.setup }, correctionLog: { ...log, ...update.log } },
    previous,
    revised.values,
  ).setup;
  const [limits, shimStacksMm] = [{ ...setup.limits }, { ...setup.shimStacksMm }];
  for (const support of SUPPORTS) {
    for (const key of LIMIT_KEYS) {
      const valueMm = updated.limits[support][key];
      if (limits[support][key] !== update.updatedLimits[support][key] || limits[support][key] === valueMm) continue;
      limits[support] = { ...limits[support], [key]: valueMm };
      if (key !== 'shimsMm') continue;
      const stackMm = updated.shimStacksMm[support];
      if (stackMm) shimStacksMm[support] = stackMm;
      else delete shimStacksMm[support];
    }
  }
  return {
    setup: { ...setup, limits, shimStacksMm },
    log: { ...log, limitUpdate: { ...update, updatedLimits: updated.limits } },
  };
}

/** Keeps the correction data of `next`, the successor of `previous`, true to the machine as it was moved. */
export function propagateCorrectionData(previous: AlignmentSession, next: AlignmentSession): AlignmentSession {
  let { correctionSetup: setup, correctionLog: log } = next;
  const [replaced, latest] = [previous.measurements.at(-1), next.measurements.at(-1)];
  if (replaced && latest && next.measurements !== previous.measurements) {
    const isRevised = previous.isExtendingMeasurement && next.measurements.length === previous.measurements.length;
    if (next.distances !== previous.distances) log = rebaseLog(log, replaced.values, latest.values);
    else
      ({ setup, log } = isRevised ? reviseLimitUpdate(next, latest) : applyMeasurementChange(next, latest, replaced));
  } else if (isSessionOpen(previous) && !isSessionOpen(next) && hasUnmeasuredCorrection(next)) {
    ({ setup, log } = closeCorrection(next));
  } else {
    return next;
  }
  return { ...next, correctionSetup: setup, correctionLog: log };
}
