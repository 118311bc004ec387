import { convertAngularityToGap, type FootMove, type MoveDirection } from '../alignment';
import {
  type AlignmentStatus,
  type AppliedTolerance,
  type CouplingKey,
  DEFAULT_RPM,
  type DistanceKey,
  type FootPair,
  type Instrument,
  type LengthUnit,
  type Plane,
  type Support,
} from '../domain';
import { formatLength, type FormatOptions, formatQuantity, type Quantity, roundToDisplay } from '../units';

/** The wording of values and moves that the screens, the speech and the report share. */
export const alignmentText = {
  status: {
    ok: 'In tolerance',
    warn: 'Slightly out',
    fail: 'Out of tolerance',
    inconclusive: 'Inconclusive',
  } satisfies Record<AlignmentStatus, string>,
  plane: { vertical: 'Vertical', horizontal: 'Horizontal' } satisfies Record<Plane, string>,
  view: { vertical: 'Side view', horizontal: 'Top view' } satisfies Record<Plane, string>,
  footPair: { front: 'Front feet', rear: 'Rear feet' } satisfies Record<FootPair, string>,
  instrument: {
    laser: 'Laser kit',
    reverseDial: 'Reverse dial',
    rimFace: 'Rim and face',
    typed: 'Typed results',
  } satisfies Record<Instrument, string>,
  moveAction: {
    up: 'Add shims',
    down: 'Remove shims',
    left: 'Move left',
    right: 'Move right',
    none: 'No change',
  } satisfies Record<MoveDirection, string>,
  closeEnough: 'Close enough',
  /** Follows the unit of a move that is no longer needed. */
  optionalMove: {
    up: 'to add',
    down: 'to remove',
    left: 'to go left',
    right: 'to go right',
    none: '',
  } satisfies Record<MoveDirection, string>,
  couplingValue: {
    vOffsetMm: 'Vertical offset',
    vAngle: 'Vertical angularity',
    hOffsetMm: 'Horizontal offset',
    hAngle: 'Horizontal angularity',
  } satisfies Record<CouplingKey, string>,
  gapOpening: {
    vAngle: { positive: 'Gap open at the bottom', negative: 'Gap open at the top' },
    hAngle: { positive: 'Gap open at 9 o’clock', negative: 'Gap open at 3 o’clock' },
  },
  offset: 'Offset',
  angularity: 'Angularity',
  measured: 'Measured',
  target: 'Target',
  tolerance: 'Tolerance',
  asFound: 'As found',
  asLeft: 'As left',
  stationaryMachine: 'Pump',
  movableMachine: 'Motor',
  tooCloseToCall: 'Too close to call',
  viewpoint: 'Left and right are as seen from behind the motor, facing the pump.',
} as const;

const DISTANCE_LABELS: Record<DistanceKey, string> = {
  sToM: 'S unit to M unit',
  couplingToM: 'Coupling centre to M unit',
  mToFrontFeet: 'M unit to front feet',
  frontToRearFeet: 'Front feet to rear feet',
  couplingToFrontFeet: 'Coupling centre to front feet',
  faceDiameter: 'Face dial circle diameter',
};

const DIAL_DISTANCE_LABELS: Partial<Record<Instrument, Partial<Record<DistanceKey, string>>>> = {
  reverseDial: {
    sToM: 'S dial to M dial',
    couplingToM: 'Coupling centre to M dial',
    mToFrontFeet: 'M dial to front feet',
  },
  rimFace: { couplingToM: 'Coupling centre to rim dial', mToFrontFeet: 'Rim dial to front feet' },
};

export function getDistanceLabel(key: DistanceKey, instrument: Instrument): string {
  return DIAL_DISTANCE_LABELS[instrument]?.[key] ?? DISTANCE_LABELS[key];
}

const SUPPORT_LABELS: Record<Support, string> = {
  front: 'Motor front feet',
  rear: 'Motor rear feet',
  stationaryFront: 'Pump front feet',
  stationaryRear: 'Pump rear feet',
};

/** Names the machine only when `shownSupports` includes a foot pair of the pump. */
export function getSupportLabel(support: Support, shownSupports: readonly Support[]): string {
  const isMovable = (candidate: Support): candidate is FootPair => candidate in alignmentText.footPair;
  return isMovable(support) && shownSupports.every(isMovable)
    ? alignmentText.footPair[support]
    : SUPPORT_LABELS[support];
}

/** "Add shims", or "Close enough" for a move that is not needed because its plane is in tolerance. */
export function describeMoveAction(direction: MoveDirection, isOptional: boolean): string {
  return isOptional && direction !== 'none' ? alignmentText.closeEnough : alignmentText.moveAction[direction];
}

/** "Remove 0.30 mm", "Move 0.12 mm left" or "No change". */
export function describeFootMove({ direction, amountMm }: FootMove, unit: LengthUnit): string {
  const amount = formatLength(amountMm, unit);
  if (direction === 'none') return alignmentText.moveAction.none;
  if (direction === 'up') return `Add ${amount}`;
  if (direction === 'down') return `Remove ${amount}`;
  return `Move ${amount} ${direction}`;
}

const SIGN_WORDS: Record<CouplingKey, { positive: string; negative: string; zero: string }> = {
  vOffsetMm: { positive: 'Motor high', negative: 'Motor low', zero: 'Centred' },
  hOffsetMm: { positive: 'Motor right', negative: 'Motor left', zero: 'Centred' },
  vAngle: { positive: 'Rear high', negative: 'Rear low', zero: 'Parallel' },
  hAngle: { positive: 'Rear right', negative: 'Rear left', zero: 'Parallel' },
};

export function getCouplingQuantity(key: CouplingKey): Quantity {
  return key === 'vAngle' || key === 'hAngle' ? 'angularity' : 'length';
}

/** The words that replace the sign of a coupling value. */
export function describeSign(key: CouplingKey, value: number, unit: LengthUnit): string {
  const displayed = roundToDisplay(value, getCouplingQuantity(key), unit);
  if (displayed === 0) return SIGN_WORDS[key].zero;
  return displayed > 0 ? SIGN_WORDS[key].positive : SIGN_WORDS[key].negative;
}

/** "0.13 mm, motor high". */
export function describeCouplingValue(
  key: CouplingKey,
  value: number,
  unit: LengthUnit,
  options?: FormatOptions,
): string {
  const magnitude = formatQuantity(Math.abs(value), getCouplingQuantity(key), unit, options);
  return `${magnitude}, ${describeSign(key, value, unit).toLowerCase()}`;
}

/** "Gap open at the bottom by 0.08 mm". */
export function describeGap(
  key: 'vAngle' | 'hAngle',
  angularity: number,
  diameterMm: number,
  unit: LengthUnit,
): string {
  const gapMm = roundToDisplay(Math.abs(convertAngularityToGap(angularity, diameterMm)), 'length', unit);
  if (gapMm === 0) return 'Gap even';
  return `${alignmentText.gapOpening[key][angularity > 0 ? 'positive' : 'negative']} by ${formatLength(gapMm, unit)}`;
}

export function describeToleranceSource({ source }: AppliedTolerance, rpm: number | null): string {
  if (source === 'machine') return 'Tolerance set for this machine.';
  if (source === 'defaultRpm') return `No speed entered: the ${DEFAULT_RPM} rpm tolerance applies.`;
  return `Tolerance for ${rpm} rpm.`;
}
