import { getToleranceLimit } from '../alignment';
import {
  type AlignmentSession,
  COUPLING_KEYS,
  type CouplingKey,
  isSessionOpen,
  type Report,
  type SessionOutcome,
} from '../domain';
import { computeSessionOutcome } from '../session/sessionResults';

export const MS_PER_DAY = 24 * 60 * 60 * 1000;
/** The number of recent measured jobs that a trend covers. */
const MAX_TREND_JOB_COUNT = 7;

interface Job {
  session: AlignmentSession;
  /** Null for an unfinished job. */
  reportId: string | null;
  outcome: SessionOutcome | null;
  /** The last measurement, or else the start. */
  timeMs: number;
}

export interface ValueChange {
  key: CouplingKey;
  /** As found minus the previous as left, in storage units. */
  change: number;
}

/** What happened to the alignment between two jobs. */
export interface Movement {
  dayCount: number;
  /** The changes that measurement error cannot explain, largest relative to its limit first. */
  changes: ValueChange[];
  /** The machine was left in tolerance, and one of `changes` took it out. */
  isDrift: boolean;
  /** The earlier job ended on live values, so the change may date from tightening the bolts. */
  isBaselineLive: boolean;
}

export interface HistoryEntry extends Job {
  /** Since the previous measured job. Null when either end is unknown. */
  movement: Movement | null;
}

export type MeasuredEntry = HistoryEntry & { outcome: SessionOutcome };

export interface Trend {
  /** Recent measured jobs, oldest first. */
  entries: MeasuredEntry[];
  /** The value that keeps drifting, or else the worst one as found at the latest job. */
  key: CouplingKey;
  /** Null unless the machine drifted repeatedly, and before one of its last two jobs. */
  drift: { count: number; comparisonCount: number; commonChange: ValueChange | null } | null;
}

function isMeasured<Entry extends Job>(job: Entry): job is Entry & { outcome: SessionOutcome } {
  return job.outcome !== null;
}

function computeMovement(earlier: Job | undefined, later: Job): Movement | null {
  if (!earlier?.outcome || !later.outcome || earlier.outcome.asLeftBasis === 'unverified') return null;
  const { asLeft, asLeftBasis } = earlier.outcome;
  const { asFound } = later.outcome;
  const getLimit = (key: CouplingKey): number => getToleranceLimit(later.session.tolerance, key);
  const getLimitRatio = ({ key, change }: ValueChange): number => Math.abs(change) / getLimit(key);
  // Repeats of one measurement may differ by half the tolerance, or by their combined uncertainty.
  const getNoiseFloor = (key: CouplingKey): number =>
    Math.max(getLimit(key) / 2, Math.hypot(asLeft.uncertainty?.[key] ?? 0, asFound.uncertainty?.[key] ?? 0));
  // `measured`, not `deviation`: a new cold target is not a movement.
  const changes = COUPLING_KEYS.map((key) => ({ key, change: asFound.measured[key] - asLeft.measured[key] }))
    .filter(({ key, change }) => Math.abs(change) > getNoiseFloor(key))
    .sort((first, second) => getLimitRatio(second) - getLimitRatio(first));
  return {
    dayCount: Math.max(0, Math.round((later.timeMs - earlier.timeMs) / MS_PER_DAY)),
    changes,
    isDrift: asLeft.status === 'ok' && changes.some(({ key }) => ['warn', 'fail'].includes(asFound.grades[key].status)),
    isBaselineLive: asLeftBasis === 'live',
  };
}

/**
 * Merges a machine's reports and unfinished sessions, newest first. With `hasOlderReports`, `reports` is the
 * newest part of the list, and the history stops at the last of them.
 */
export function buildMachineHistory(
  reports: readonly Report[],
  unfinishedSessions: readonly AlignmentSession[],
  hasOlderReports = false,
): HistoryEntry[] {
  const minStartedAt = hasOlderReports ? (reports.at(-1)?.snapshot.session.startedAt ?? 0) : 0;
  const jobs = [
    ...reports.map(({ id, snapshot: { session, outcome } }) => ({ session, outcome, reportId: id })),
    ...unfinishedSessions
      .filter((session) => isSessionOpen(session) || session.measurements.length > 0)
      // The two lists are read separately, so a session that has just got its report can be in both.
      .filter(({ id, startedAt }) => startedAt >= minStartedAt && !reports.some(({ sessionId }) => sessionId === id))
      .map((session) => ({ session, outcome: computeSessionOutcome(session), reportId: null })),
  ]
    .map((job) => ({ ...job, timeMs: job.session.measurements.at(-1)?.takenAt ?? job.session.startedAt }))
    .sort((first, second) => second.session.startedAt - first.session.startedAt);
  return jobs.map((job, index) => ({ ...job, movement: computeMovement(jobs.slice(index + 1).find(isMeasured), job) }));
}

/** `movements` are newest first. */
function findRepeatedDrift(movements: readonly Movement[]): Trend['drift'] {
  const drifts = movements.filter(({ isDrift }) => isDrift);
  if (drifts.length < 2 || !movements.slice(0, 2).some(({ isDrift }) => isDrift)) return null;
  const commonChange = drifts[0]?.changes.find(({ key, change }) =>
    drifts.every(({ changes }) => changes.some((other) => other.key === key && other.change * change > 0)),
  );
  return { count: drifts.length, comparisonCount: movements.length, commonChange: commonChange ?? null };
}

/** Returns null for fewer than two measured jobs. */
export function computeTrend(history: readonly HistoryEntry[]): Trend | null {
  const entries = history.filter(isMeasured).slice(0, MAX_TREND_JOB_COUNT);
  const [latest, previous] = entries;
  if (!latest || !previous) return null;
  const drift = findRepeatedDrift(entries.slice(0, -1).flatMap(({ movement }) => movement ?? []));
  const getLimitRatio = (key: CouplingKey): number =>
    Math.abs(latest.outcome.asFound.deviation[key]) / getToleranceLimit(latest.session.tolerance, key);
  const worstKey = COUPLING_KEYS.reduce((worst, key) => (getLimitRatio(key) > getLimitRatio(worst) ? key : worst));
  return { entries: entries.reverse(), key: drift?.commonChange?.key ?? worstKey, drift };
}
