import {
  type AlignmentEstimate,
  type AlignmentResult,
  type AlignmentStatus,
  type AlignmentValues,
  type CouplingKey,
  EPSILON_MM,
  type Plane,
  PLANE_KEYS,
  type Tolerance,
  type ValueGrade,
} from '../domain';
import { buildAlignmentValues } from './geometry';

const STATUSES_BY_SEVERITY: readonly AlignmentStatus[] = ['fail', 'warn', 'inconclusive'];

export function getToleranceLimit(tolerance: Tolerance, key: CouplingKey): number {
  return key === 'vAngle' || key === 'hAngle' ? tolerance.angleMmPer100 : tolerance.offsetMm;
}

/** Grades an unrounded `deviation`, so that the display unit never changes a status. */
export function gradeValue(deviation: number, limit: number, halfWidth = 0): ValueGrade {
  const magnitude = Math.abs(deviation) - EPSILON_MM;
  const straddlesLimit = magnitude - halfWidth <= limit && magnitude + halfWidth > limit;
  if (magnitude > 2 * limit) return { status: 'fail', straddlesLimit };
  if (magnitude > limit) return { status: 'warn', straddlesLimit };
  // Written so that a NaN deviation or half-width can never pass.
  const isConclusive = magnitude <= limit && halfWidth <= limit + EPSILON_MM;
  return { status: isConclusive ? 'ok' : 'inconclusive', straddlesLimit };
}

function findWorstStatus(grades: readonly ValueGrade[]): AlignmentStatus {
  return STATUSES_BY_SEVERITY.find((status) => grades.some((grade) => grade.status === status)) ?? 'ok';
}

export function gradeAlignment(
  { values, uncertainty }: AlignmentEstimate,
  tolerance: Tolerance,
  target: AlignmentValues | null = null,
): AlignmentResult {
  const deviation = buildAlignmentValues((key) => values[key] - (target?.[key] ?? 0));
  const gradeKey = (key: CouplingKey): ValueGrade =>
    gradeValue(deviation[key], getToleranceLimit(tolerance, key), uncertainty?.[key]);
  const grades = {
    vOffsetMm: gradeKey('vOffsetMm'),
    vAngle: gradeKey('vAngle'),
    hOffsetMm: gradeKey('hOffsetMm'),
    hAngle: gradeKey('hAngle'),
  };
  return { measured: values, uncertainty, target, deviation, grades, status: findWorstStatus(Object.values(grades)) };
}

/** Turns a pass in any of `keys` into `inconclusive`. */
export function markPassesInconclusive(result: AlignmentResult, keys: readonly CouplingKey[]): AlignmentResult {
  const grades = { ...result.grades };
  for (const key of keys) {
    if (grades[key].status === 'ok') grades[key] = { ...grades[key], status: 'inconclusive' };
  }
  return { ...result, grades, status: findWorstStatus(Object.values(grades)) };
}

export function getPlaneStatus(result: AlignmentResult, plane: Plane): AlignmentStatus {
  const keys = PLANE_KEYS[plane];
  return findWorstStatus([result.grades[keys.offset], result.grades[keys.angle]]);
}
