import { EPSILON_MM } from '../../domain';

export interface ShimPack {
  totalMm: number;
  /** Thickest first. */
  sizesMm: number[];
}

/** An integer that is equal for thicknesses that differ only by floating-point error. */
export function toThicknessKey(thicknessMm: number): number {
  return Math.round(thicknessMm / EPSILON_MM);
}

export function sumShims(sizesMm: readonly number[]): number {
  return sizesMm.reduce((totalMm, sizeMm) => totalMm + sizeMm, 0);
}

export function sortShims(sizesMm: readonly number[]): number[] {
  return [...sizesMm].sort((first, second) => second - first);
}

/**
 * Lists every total that up to `maxShimCount` shims can make, each with its fewest shims, in order of shim
 * count. The search is breadth-first, and does not extend a pack that has reached `maxTotalMm`.
 */
export function listShimPacks(sizesMm: readonly number[], maxShimCount: number, maxTotalMm = Infinity): ShimPack[] {
  const sortedSizesMm = sortShims(sizesMm);
  const packs: ShimPack[] = [{ totalMm: 0, sizesMm: [] }];
  const seenKeys = new Set([0]);
  for (const pack of packs) {
    if (pack.sizesMm.length >= maxShimCount || pack.totalMm >= maxTotalMm) continue;
    for (const sizeMm of sortedSizesMm) {
      const totalMm = pack.totalMm + sizeMm;
      if (seenKeys.has(toThicknessKey(totalMm))) continue;
      seenKeys.add(toThicknessKey(totalMm));
      packs.push({ totalMm, sizesMm: sortShims([...pack.sizesMm, sizeMm]) });
    }
  }
  return packs;
}

/** Returns the sizes to stack, thickest first: smallest residual, then fewest shims. Sizes may repeat. */
export function selectShimPack(thicknessMm: number, sizesMm: readonly number[], maxShimCount: number): number[] {
  if (!Number.isFinite(thicknessMm)) throw new RangeError(`thicknessMm must be finite, got ${thicknessMm}`);
  if (!Number.isInteger(maxShimCount) || maxShimCount < 0) {
    throw new RangeError(`maxShimCount must be a non-negative integer, got ${maxShimCount}`);
  }
  if (!sizesMm.every((sizeMm) => Number.isFinite(sizeMm) && sizeMm > 0)) {
    throw new RangeError(`sizesMm must be positive and finite, got [${sizesMm.join(', ')}]`);
  }
  const getResidual = (pack: ShimPack): number => toThicknessKey(Math.abs(pack.totalMm - thicknessMm));
  return listShimPacks(sizesMm, maxShimCount, thicknessMm).reduce((best, pack) =>
    getResidual(pack) < getResidual(best) ? pack : best,
  ).sizesMm;
}
