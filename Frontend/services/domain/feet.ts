export const FOOT_PAIRS = ['front', 'rear'] as const;
export type FootPair = (typeof FOOT_PAIRS)[number];

/** `front` and `rear` belong to the movable machine. On both machines, front is nearer the coupling. */
export const SUPPORTS = [...FOOT_PAIRS, 'stationaryFront', 'stationaryRear'] as const;
export type Support = (typeof SUPPORTS)[number];

export const FEET = ['frontLeft', 'frontRight', 'rearLeft', 'rearRight'] as const;
export type Foot = (typeof FEET)[number];

export function getFootPair(foot: Foot): FootPair {
  return foot.startsWith('front') ? 'front' : 'rear';
}
