import { DISTANCE_KEYS, FEET, FOOT_PAIRS } from '../domain';
import { SHIM_STACK_HEIGHT } from './layout';

/** Gives `value` to the key `prefix + suffix` for each of `prefixes`. */
export function fillValues<Prefix extends string, Suffix extends string>(
  prefixes: readonly Prefix[],
  suffix: Suffix,
  value: number,
): Record<`${Prefix}${Suffix}`, number> {
  return Object.fromEntries(prefixes.map((prefix) => [prefix + suffix, value])) as Record<`${Prefix}${Suffix}`, number>;
}

/** Distance from the side of an aligned foot to a jack screw that is backed off. */
export const JACK_CLEARANCE_MM = 22;

/**
 * Every animated quantity, for an aligned, locked-out machine with the kit mounted and switched on.
 * A value without a unit runs from 0 (absent) to 1 (in position).
 */
export const DEFAULT_SCENE_VALUES = {
  isolatorOff: 1,
  lock: 1,
  guard: 0,
  brackets: 1,
  chains: 1,
  stationaryChainTension: 1,
  movableChainTension: 1,
  stationaryUnit: 1,
  movableUnit: 1,
  /** Distance of each unit above its working position on the rods. */
  stationaryRaiseMm: 0,
  movableRaiseMm: 0,
  lasers: 1,
  /** Distance of the M unit's beam above the middle of the S unit's detector. */
  movableBeamErrorMm: 0,
  shaftAngleDeg: 0,
  /** Angle of the M unit relative to the S unit. */
  movableAngleErrorDeg: 0,
  strapWrench: 0,
  /** 0 withdraws the vertical jack screws into the feet; 1 stands them on the pads. */
  liftingScrews: 0,
  sweepArc: 0,
  arcSectors: 0,
  readingCount: 0,
  ...fillValues(DISTANCE_KEYS.laser, 'Dimension', 0),
  /** Position of each foot pair relative to the aligned position, with the signs of `AlignmentValues`. */
  ...fillValues(FOOT_PAIRS, 'VMm', 0),
  ...fillValues(FOOT_PAIRS, 'HMm', 0),
  /** Move arrows: 1 points up or right, -1 down or left. */
  ...fillValues(FOOT_PAIRS, 'VerticalArrow', 0),
  ...fillValues(FOOT_PAIRS, 'HorizontalArrow', 0),
  /** Height of the shims that stay under the feet. */
  ...fillValues(FOOT_PAIRS, 'StackMm', SHIM_STACK_HEIGHT),
  /** The shim that is added or removed, and its thickness. */
  ...fillValues(FOOT_PAIRS, 'Shim', 0),
  ...fillValues(FOOT_PAIRS, 'ShimMm', 0),
  /** Height of each bolt's head above its tight position on an aligned foot. */
  ...fillValues(FEET, 'BoltMm', 0),
  /** Distance of each jack screw's tip outward from the side of an aligned foot. */
  ...fillValues(FEET, 'JackMm', JACK_CLEARANCE_MM),
  ...fillValues(FEET, 'Wrench', 0),
};

export type SceneValues = typeof DEFAULT_SCENE_VALUES;
