import {
  type CorrectionSetup,
  FEET,
  getFootPair,
  MAX_SHIMS_PER_FOOT,
  type ShimChange,
  type Support,
} from '../../domain';
import { listShimPacks, type ShimPack, sortShims, sumShims, toThicknessKey } from './shimPacks';

type Exchange = Omit<ShimChange, 'support'>;

const NO_EXCHANGE: Exchange = { changeMm: 0, removedMm: [], removedStackMm: 0, addedMm: [], stackMm: null };

/** Soft-foot shims count toward the limit of their foot. */
function getMaxShimCount({ softFootShimsMm }: CorrectionSetup, support: Support): number {
  const counts = FEET.filter((foot) => getFootPair(foot) === support).map((foot) => softFootShimsMm[foot]?.length ?? 0);
  return Math.max(2, MAX_SHIMS_PER_FOOT - Math.max(0, ...counts));
}

/** Every way to keep at most `maxShimCount` shims of `stackMm`. */
function listStackSplits(stackMm: number[], maxShimCount: number): { keptMm: number[]; removedMm: number[] }[] {
  return stackMm.reduce(
    (splits, sizeMm) =>
      splits.flatMap(({ keptMm, removedMm }) => [
        ...(keptMm.length < maxShimCount ? [{ keptMm: [...keptMm, sizeMm], removedMm }] : []),
        { keptMm, removedMm: [...removedMm, sizeMm] },
      ]),
    [{ keptMm: [] as number[], removedMm: [] as number[] }],
  );
}

function listKnownStackExchanges(stackMm: number[], packs: ShimPack[], maxShimCount: number): Exchange[] {
  const exchanges = listStackSplits(stackMm, maxShimCount).flatMap(({ keptMm, removedMm }) =>
    packs
      .filter((pack) => keptMm.length + pack.sizesMm.length <= maxShimCount)
      .map((pack) => ({
        changeMm: pack.totalMm - sumShims(removedMm),
        removedMm,
        removedStackMm: 0,
        addedMm: pack.sizesMm,
        stackMm: sortShims([...keptMm, ...pack.sizesMm]),
      })),
  );
  return [{ ...NO_EXCHANGE, stackMm }, ...exchanges];
}

function listUnknownStackExchanges(totalMm: number | null, packs: ShimPack[], maxShimCount: number): Exchange[] {
  // The stack that stays counts as at least one shim.
  const additions = packs
    .filter((pack) => pack.sizesMm.length < maxShimCount)
    .map((pack) => ({ ...NO_EXCHANGE, changeMm: pack.totalMm, addedMm: pack.sizesMm }));
  const others = packs.map(({ totalMm: packMm, sizesMm }) =>
    totalMm === null
      ? { ...NO_EXCHANGE, changeMm: -packMm, removedMm: sizesMm }
      : { ...NO_EXCHANGE, changeMm: packMm - totalMm, removedStackMm: totalMm, addedMm: sizesMm, stackMm: sizesMm },
  );
  return [...additions, ...others];
}

function countHandledShims({ removedMm, removedStackMm, addedMm }: Exchange): number {
  return removedMm.length + addedMm.length + (removedStackMm > 0 ? 1 : 0);
}

/** Every change of thickness that `sizesMm` can make under `support`, each by handling the fewest shims. */
export function listShimChanges(setup: CorrectionSetup, support: Support, sizesMm: readonly number[]): ShimChange[] {
  const maxShimCount = getMaxShimCount(setup, support);
  const packs = listShimPacks(sizesMm, maxShimCount);
  const totalMm = setup.limits[support].shimsMm;
  const stackMm = totalMm === 0 ? [] : setup.shimStacksMm[support];
  const exchanges = stackMm
    ? listKnownStackExchanges(stackMm, packs, maxShimCount)
    : listUnknownStackExchanges(totalMm, packs, maxShimCount);

  const bestByChange = new Map<number, Exchange>();
  for (const exchange of exchanges) {
    const key = toThicknessKey(exchange.changeMm);
    const best = bestByChange.get(key);
    if (!best || countHandledShims(exchange) < countHandledShims(best)) bestByChange.set(key, exchange);
  }
  return [...bestByChange.values()].map((exchange) => ({ ...exchange, support }));
}

type ShimState = Pick<CorrectionSetup, 'limits' | 'shimStacksMm'>;

/** Records what lies under `support`: its sizes, only its total, or nothing. Keeps stack and limit consistent. */
export function replaceShims<State extends ShimState>(
  state: State,
  support: Support,
  shims: number[] | number | null,
): State {
  const { [support]: _replacedStack, ...otherStacks } = state.shimStacksMm;
  const shimsMm = Array.isArray(shims) ? sumShims(shims) : shims;
  return {
    ...state,
    limits: { ...state.limits, [support]: { ...state.limits[support], shimsMm } },
    shimStacksMm: Array.isArray(shims) ? { ...otherStacks, [support]: sortShims(shims) } : otherStacks,
  };
}
