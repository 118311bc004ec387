import { type AppliedTolerance, DEFAULT_RPM, type Machine, type ToleranceRow } from '../domain';

/** Returns the row with the lowest `rpmMax` that covers `rpm`, or `DEFAULT_RPM` when `rpm` is null. */
export function findToleranceRow(rows: readonly ToleranceRow[], rpm: number | null): ToleranceRow {
  const getRpmMax = (row: ToleranceRow): number => row.rpmMax ?? Number.MAX_SAFE_INTEGER;
  const [row] = rows
    .filter((candidate) => getRpmMax(candidate) >= (rpm ?? DEFAULT_RPM))
    .sort((first, second) => getRpmMax(first) - getRpmMax(second));
  if (!row) throw new RangeError(`No tolerance row covers rpm = ${rpm ?? DEFAULT_RPM}`);
  return row;
}

export function resolveTolerance(
  machine: Pick<Machine, 'rpm' | 'toleranceOverride'>,
  rows: readonly ToleranceRow[],
): AppliedTolerance {
  if (machine.toleranceOverride) return { ...machine.toleranceOverride, source: 'machine' };
  const { offsetMm, angleMmPer100 } = findToleranceRow(rows, machine.rpm);
  return { offsetMm, angleMmPer100, source: machine.rpm === null ? 'defaultRpm' : 'table' };
}
