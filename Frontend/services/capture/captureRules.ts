import {
  areAnglesTooClose,
  computeDisplayedDifference,
  computeEnclosingArc,
  isBacklashTakenUp,
  MIN_SPAN_DEG,
  roundAngle,
} from '../alignment';
import { MIN_READING_COUNT, type Reading } from '../domain';
import type { Sector } from './sampleTrace';
import type { WindowSnapshot, WindowState } from './sampleWindow';

export const MAX_UNIT_DIFFERENCE_DEG = 1;

/** Why nothing can be captured now. */
export type CaptureBlocker =
  | { reason: Exclude<WindowState, 'stable'> }
  | { reason: 'spacing'; readingIndex: number }
  /** `remainingDeg` is the rotation to the nearest permitted angle; clockwise is positive. */
  | { reason: 'span'; remainingDeg: number }
  | { reason: 'sweepArc'; arcDeg: number }
  | { reason: 'unitsApart'; differenceDeg: number }
  | { reason: 'backlash'; differenceDeg: number; referenceDeg: number };

/** The displayed rotation from reading 1 to `angleDeg`, with the whole turns that `trackedRotationDeg` implies. */
export function computeRotation([first]: readonly Reading[], angleDeg: number, trackedRotationDeg: number): number {
  if (!first) return 0;
  const differenceDeg = computeDisplayedDifference(first.angleDeg, angleDeg);
  return differenceDeg + 360 * Math.round((trackedRotationDeg - differenceDeg) / 360);
}

function toShaftAngle([first]: readonly Reading[], rotationDeg: number): number {
  return roundAngle(first?.angleDeg ?? 0) + rotationDeg;
}

function findCloseReading(readings: readonly Reading[], rotationDeg: number): Reading | undefined {
  return readings.find(({ angleDeg }) => areAnglesTooClose(angleDeg, toShaftAngle(readings, rotationDeg)));
}

function meetsSpanRule(readings: readonly Reading[], rotationDeg: number): boolean {
  if (readings.length !== MIN_READING_COUNT - 1) return true;
  const anglesDeg = [...readings.map(({ angleDeg }) => angleDeg), toShaftAngle(readings, rotationDeg)];
  return Math.abs(roundAngle(rotationDeg)) >= MIN_SPAN_DEG && computeEnclosingArc(anglesDeg) >= MIN_SPAN_DEG;
}

function isRotationPermitted(readings: readonly Reading[], rotationDeg: number): boolean {
  return meetsSpanRule(readings, rotationDeg) && !findCloseReading(readings, rotationDeg);
}

export function findAngleBlocker(readings: readonly Reading[], rotationDeg: number): CaptureBlocker | null {
  if (!meetsSpanRule(readings, rotationDeg)) {
    let remainingDeg = 1;
    while (!isRotationPermitted(readings, rotationDeg + remainingDeg) && remainingDeg < 180) {
      remainingDeg = remainingDeg > 0 ? -remainingDeg : 1 - remainingDeg;
    }
    return { reason: 'span', remainingDeg };
  }
  const closeReading = findCloseReading(readings, rotationDeg);
  return closeReading ? { reason: 'spacing', readingIndex: closeReading.index } : null;
}

/** Where the next reading may be taken, to the nearest degree, within half a turn of `centerRotationDeg`. */
export function listPermittedSectors(readings: readonly Reading[], centerRotationDeg: number): Sector[] {
  const sectors: Sector[] = [];
  let openSector: Sector | null = null;
  // The two ends overlap, so that no seam is drawn where they meet.
  for (let rotationDeg = centerRotationDeg - 180; rotationDeg <= centerRotationDeg + 181; rotationDeg += 1) {
    const angleDeg = toShaftAngle(readings, rotationDeg);
    if (!isRotationPermitted(readings, rotationDeg)) openSector = null;
    else if (openSector) openSector.endDeg = angleDeg;
    else sectors.push((openSector = { startDeg: angleDeg, endDeg: angleDeg }));
  }
  return sectors;
}

function findBacklashBlocker([first]: readonly Reading[], unitAngleDifferenceDeg: number): CaptureBlocker | null {
  const differenceDeg = roundAngle(Math.abs(unitAngleDifferenceDeg));
  if (!first) return differenceDeg > MAX_UNIT_DIFFERENCE_DEG ? { reason: 'unitsApart', differenceDeg } : null;
  const referenceDeg = Math.abs(first.unitAngleDifferenceDeg ?? 0);
  return isBacklashTakenUp(unitAngleDifferenceDeg, referenceDeg)
    ? null
    : { reason: 'backlash', differenceDeg, referenceDeg };
}

function findStabilityBlocker({ state }: WindowSnapshot): CaptureBlocker | null {
  return state === 'stable' ? null : { reason: state };
}

/** The first condition that blocks the reading that follows `readings`; null when it can be taken. */
export function findReadingBlocker(
  snapshot: WindowSnapshot,
  readings: readonly Reading[],
  trackedRotationDeg: number,
): CaptureBlocker | null {
  if (!snapshot.live) return findStabilityBlocker(snapshot);
  const { unitAngleDifferenceDeg } = snapshot.stableReading ?? snapshot.live;
  return (
    findAngleBlocker(readings, computeRotation(readings, snapshot.angleDeg, trackedRotationDeg)) ??
    (snapshot.state === 'turning' ? null : findBacklashBlocker(readings, unitAngleDifferenceDeg)) ??
    findStabilityBlocker(snapshot)
  );
}

export function getSectorArc(sector: Sector | null): number {
  return sector ? Math.min(roundAngle(sector.endDeg - sector.startDeg), 360) : 0;
}

/** A sweep ends at rest, so that a slip at the very end of the turn still shows as a lasting step. */
export function findSweepEndBlocker(snapshot: WindowSnapshot, sweptSector: Sector | null): CaptureBlocker | null {
  const arcDeg = getSectorArc(sweptSector);
  return snapshot.live && arcDeg < MIN_SPAN_DEG ? { reason: 'sweepArc', arcDeg } : findStabilityBlocker(snapshot);
}
