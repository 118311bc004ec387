import { z } from 'zod';

import { EPSILON_MM, type LengthUnit, MAX_RPM, type Tolerance, type ToleranceRow } from '../domain';
import { numberInputText } from '../i18n/numberInput';
import { toleranceTableText } from '../i18n/settings';
import { formatInputText } from '../units';
import { createToleranceTextsSchema, optionalRpmTextSchema } from './toleranceFields';

export const MAX_TOLERANCE_ROW_COUNT = 12;

export interface ToleranceRowInput extends Record<keyof Tolerance | 'rpmMax', string> {
  rowId: string;
  /** The row for all higher speeds, which has no `rpmMax` and cannot be removed. */
  isUnbounded: boolean;
  /** The limits that the texts were formatted from. */
  stored: Tolerance | null;
}

export interface ToleranceTableInput {
  rows: ToleranceRowInput[];
}

function sortRows(rows: readonly ToleranceRow[]): ToleranceRow[] {
  return [...rows].sort((first, second) => (first.rpmMax ?? MAX_RPM + 1) - (second.rpmMax ?? MAX_RPM + 1));
}

export function formatToleranceTable(rows: readonly ToleranceRow[], unit: LengthUnit): ToleranceTableInput {
  return {
    rows: sortRows(rows).map(({ id, rpmMax, ...stored }) => ({
      rowId: id,
      isUnbounded: rpmMax === null,
      stored,
      rpmMax: String(rpmMax ?? ''),
      offsetMm: formatInputText(stored.offsetMm, 'length', unit),
      angleMmPer100: formatInputText(stored.angleMmPer100, 'angularity', unit),
    })),
  };
}

export function createBlankToleranceRow(rowId: string): ToleranceRowInput {
  return { rowId, isUnbounded: false, stored: null, rpmMax: '', offsetMm: '', angleMmPer100: '' };
}

/** The output rows are sorted by speed. */
export function createToleranceTableSchema(unit: LengthUnit): z.ZodType<{ rows: ToleranceRow[] }, ToleranceTableInput> {
  return z.custom<ToleranceTableInput>().transform((table, context) => {
    const usedSpeeds = new Set<number>();
    const speedSchema = optionalRpmTextSchema.pipe(
      z.number(numberInputText.required).refine((rpm) => !usedSpeeds.has(rpm), toleranceTableText.duplicateSpeed),
    );
    const rows = table.rows.flatMap((input, index) => {
      const { data, error } = createToleranceTextsSchema(unit, input.stored)
        .extend({ rpmMax: input.isUnbounded ? optionalRpmTextSchema : speedSchema })
        .safeParse(input);
      for (const { message, path } of error?.issues ?? []) {
        context.addIssue({ code: 'custom', message, path: ['rows', index, ...path] });
      }
      if (data?.rpmMax) usedSpeeds.add(data.rpmMax);
      return data ? [{ id: input.rowId, ...data }] : [];
    });
    return { rows: sortRows(rows) };
  });
}

/** Whether a limit grows with speed, which usually is a typing mistake. */
export function hasLooserLimitAtHigherSpeed(rows: readonly ToleranceRow[]): boolean {
  return sortRows(rows).some((row, index, sortedRows) => {
    const slowerRow = sortedRows[index - 1] ?? row;
    return row.offsetMm > slowerRow.offsetMm + EPSILON_MM || row.angleMmPer100 > slowerRow.angleMmPer100 + EPSILON_MM;
  });
}
