import { EPSILON_MM, type Plane, type SupportPair, SUPPORTS } from '../../domain';
import { AIMED_TOLERANCE_USAGE } from './boundedMove';
import { type PlanePlan, planPlane, type PlanRequest } from './planner';
import { computeToleranceUsage, isStationarySupport } from './supports';

/** The six ways to lock two of the four foot pairs, as the pairs that move; the movable machine's is first. */
const SUPPORT_PAIRS = SUPPORTS.flatMap((first, index) =>
  SUPPORTS.slice(index + 1).map((second): SupportPair => [first, second]),
);

export function movesStationaryMachine({ supports }: Pick<PlanePlan, 'supports'>): boolean {
  return supports.some(isStationarySupport);
}

/** Whether the limits keep the planned feet from reaching tolerance. */
export function isPlanBound({ isLimited, reachesTolerance }: PlanePlan): boolean {
  return isLimited && !reachesTolerance;
}

function sumStationaryMoves({ moves }: PlanePlan): number {
  return moves.reduce((sumMm, { support, moveMm }) => sumMm + (isStationarySupport(support) ? Math.abs(moveMm) : 0), 0);
}

/**
 * Plans `plane` for every choice of locked feet, best first: those that reach tolerance, then those that do
 * so with a margin, then those that move the stationary machine least. Requires `setup.stationaryDistances`.
 */
export function listLockOptions(request: PlanRequest, plane: Plane): PlanePlan[] {
  const hasMargin = ({ residual }: PlanePlan): boolean =>
    computeToleranceUsage(residual, request.tolerance) <= AIMED_TOLERANCE_USAGE + EPSILON_MM;
  return SUPPORT_PAIRS.map((supports) => planPlane(request, plane, supports)).sort(
    (first, second) =>
      Number(second.reachesTolerance) - Number(first.reachesTolerance) ||
      Number(hasMargin(second)) - Number(hasMargin(first)) ||
      sumStationaryMoves(first) - sumStationaryMoves(second),
  );
}

/** The plan for `selectedSupports`. Without a choice it keeps the request's feet, unless only others reach tolerance. */
export function selectLockOption(request: PlanRequest, plane: Plane, selectedSupports?: SupportPair): PlanePlan {
  const plan = planPlane(request, plane, selectedSupports);
  if (selectedSupports || !isPlanBound(plan)) return plan;
  return listLockOptions(request, plane).find(({ reachesTolerance }) => reachesTolerance) ?? plan;
}
