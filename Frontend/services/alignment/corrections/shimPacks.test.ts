import fc from 'fast-check';

import { DEFAULT_CORRECTION_SETUP, DEFAULT_SHIM_SETS } from '../../domain';
import { replaceShims, selectShimPack, sumShims } from '..';
import { listShimChanges } from './shimChanges';

function listMultisets(sizesMm, maxCount) {
  if (maxCount === 0) return [[]];
  return [
    [],
    ...sizesMm.flatMap((sizeMm, index) =>
      listMultisets(sizesMm.slice(index), maxCount - 1).map((rest) => [sizeMm, ...rest]),
    ),
  ];
}

describe('selectShimPack', () => {
  test('equals exhaustive search in residual and shim count', () => {
    const randomSizes = fc.array(
      fc.integer({ min: 1, max: 120 }).map((step) => step * 0.025),
      { maxLength: 7 },
    );
    fc.assert(
      fc.property(
        fc.integer({ min: -100, max: 1600 }).map((step) => step * 0.005),
        fc.oneof(randomSizes, fc.constantFrom(DEFAULT_SHIM_SETS.mm, DEFAULT_SHIM_SETS.mil)),
        fc.integer({ min: 0, max: 5 }),
        (thicknessMm, sizesMm, maxShimCount) => {
          const getResidual = (pack) => Math.abs(sumShims(pack) - thicknessMm);
          const packs = listMultisets(sizesMm, maxShimCount);
          const minResidual = Math.min(...packs.map(getResidual));
          const minCount = Math.min(
            ...packs.filter((pack) => getResidual(pack) < minResidual + 1e-9).map((pack) => pack.length),
          );
          const selected = selectShimPack(thicknessMm, sizesMm, maxShimCount);
          expect(getResidual(selected)).toBeCloseTo(minResidual, 9);
          expect(selected).toHaveLength(minCount);
          expect(sizesMm).toEqual(expect.arrayContaining(selected));
        },
      ),
      { seed: 7, numRuns: 400 },
    );
  });

  test('repeats a size where the greedy choice needs more shims', () => {
    expect(selectShimPack(0.8, [0.05, 0.4, 0.5], 4)).toEqual([0.4, 0.4]);
  });

  test.each([
    [NaN, [0.1], 4, /thicknessMm/],
    [1, [0.1, 0], 4, /sizesMm/],
    [1, [0.1], 1.5, /maxShimCount/],
  ])('rejects (%p, %p, %p)', (thicknessMm, sizesMm, maxShimCount, message) => {
    expect(() => selectShimPack(thicknessMm, sizesMm, maxShimCount)).toThrow(message);
  });
});

describe('listShimChanges', () => {
  const listChanges = (shims, setup = DEFAULT_CORRECTION_SETUP) =>
    listShimChanges(replaceShims(setup, 'front', shims), 'front', DEFAULT_SHIM_SETS.mm);
  const findChange = (shims, changeMm) =>
    listChanges(shims).find((change) => Math.abs(change.changeMm - changeMm) < 1e-9);

  test('a known stack keeps what it can', () => {
    expect(findChange([2, 0.5], -0.3)).toMatchObject({ removedMm: [0.5], addedMm: [0.2], stackMm: [2, 0.2] });
  });

  test('a stack of which only the total is known comes out whole to go lower', () => {
    expect(findChange(1.35, -0.3)).toMatchObject({ removedStackMm: 1.35, addedMm: [1, 0.05], stackMm: [1, 0.05] });
  });

  test('an unknown stack stays unknown', () => {
    expect(findChange(null, 0.45)).toMatchObject({ removedMm: [], addedMm: [0.4, 0.05], stackMm: null });
    expect(findChange(null, -0.5)).toMatchObject({ removedMm: [0.5], addedMm: [], stackMm: null });
  });

  test('no change leaves more than four shims under a foot, counting its soft-foot shim', () => {
    const setup = { ...DEFAULT_CORRECTION_SETUP, softFootShimsMm: { frontLeft: [0.1] } };
    const changes = listChanges([1, 0.5, 0.2, 0.1, 0.1, 0.05], setup).filter(({ changeMm }) => changeMm !== 0);
    expect(Math.max(...changes.map(({ stackMm }) => stackMm.length))).toBe(3);
    expect(Math.min(...changes.map(({ changeMm }) => changeMm))).toBeCloseTo(-1.95, 9);
  });
});
