import type { Material, MoveCause, MoveDirection } from '../alignment';
import type { Plane, PreCheck, SupportLimits, TargetSpec } from '../domain';

export const toolsText = {
  preparationTitle: 'Optional checks',
  correctionTitle: 'Correction tools',
  preChecks: 'Pre-checks',
  preChecksHint: 'Feet, runout, pipe strain, coupling gap',
  softFoot: 'Soft foot',
  softFootHint: 'Find a foot that does not sit flat',
  targets: 'Thermal growth and targets',
  targetsHint: 'For machines that run hot or cold',
  limits: 'Move limits',
  limitsHint: 'Shims left to remove, room at the bolts',
  limitsSet: 'The moves stay within your limits',
  lockedFeet: 'Locked feet',
  lockedFeetHint: 'Move the pump when the motor cannot',
  pumpMoves: 'The moves include the pump',
  shims: 'Shim packs',
  shimsHint: 'Which shims to take out and put in',
  shimsSet: 'The moves use your shim sizes',
  whatIf: 'What if',
  whatIfHint: 'Try a move before you touch a bolt',
  plane: 'Plane',
  lockout: 'Lock out the drive before you touch the machine.',
  notMeasuredTitle: 'Nothing measured yet',
  notMeasuredMessage: 'This tool works from a result. Measure first, then open it from Results.',
  formatProgress: (doneCount: number, totalCount: number): string => `${doneCount} of ${totalCount} checked`,
  formatNotANumber: (unitLabel: string): string => `Enter a number in ${unitLabel}`,
  formatRange: (min: string, max: string): string => `Must be from ${min} to ${max}`,
  formatFieldLabel: (subject: string, property: string): string => `${subject}: ${property.toLowerCase()}`,
} as const;

export const preCheckText = {
  title: {
    cleanFeet: 'Feet and shims are clean',
    runout: 'Runout is checked',
    pipeStrain: 'No pipe strain',
    couplingGap: 'Coupling gap is set',
  } satisfies Record<PreCheck, string>,
  hint: {
    cleanFeet: 'No rust, paint or burrs. Replace bent shims.',
    runout: 'Turn each shaft under a dial, and compare with the maker’s limit.',
    pipeStrain: 'The pump shaft stays put as the flanges are tightened.',
    couplingGap: 'The hubs are as far apart as the coupling maker says.',
  } satisfies Record<PreCheck, string>,
  intro: 'Check these before you measure. The report lists what you tick.',
  done: 'Confirmed',
  notDone: 'Not confirmed',
} as const;

export const targetText = {
  kindLabel: 'Cold target',
  kind: {
    none: 'No target',
    coupling: 'Maker’s cold targets',
    growth: 'Growth at the feet',
    temperature: 'Material and temperatures',
  } satisfies Record<TargetSpec['kind'] | 'none', string>,
  kindHint: {
    none: 'The shafts are in line when cold',
    coupling: 'Offset and angularity at the coupling',
    growth: 'How far each pair of feet rises when running',
    temperature: 'Collinear works out the growth',
  },
  material: {
    castIron: 'Cast iron',
    mildSteel: 'Mild steel',
    copper: 'Copper',
    bronze: 'Bronze',
    aluminium: 'Aluminium',
    other: 'Other',
  } satisfies Record<Material | 'other', string>,
  couplingHint: 'Where the motor must be when cold. Plus is motor high or right, and rear high or right.',
  growthHint: 'Front feet are nearer the coupling. Use minus for a machine that shrinks.',
  materialLabel: 'Material',
  growth: 'Growth',
  expansion: 'Expansion',
  expansionHint: 'Stainless steel varies by grade: see the data sheet.',
  height: 'Feet to shaft centre',
  cold: 'Temperature now',
  frontHot: 'Front feet running',
  rearHot: 'Rear feet running',
  resultTitle: 'Set the cold motor to',
  tiltHint: 'The pump grows unevenly, so its distances are needed.',
  gapTitle: 'Angularity as a gap',
  couplingDiameter: 'Coupling diameter',
  couplingDiameterHint: 'Optional. Results then show the gap at the rim too.',
  formatTargetSet: (kind: string): string => `Set from ${kind.toLowerCase()}`,
  formatGrowth: (amount: string, isRising: boolean): string => `${isRising ? 'Rises' : 'Sinks'} ${amount}`,
  formatThermalSpec: (material: string, height: string, cold: string, front: string, rear: string): string =>
    `${material}, ${height} from feet to shaft centre. ${cold} cold; running, ${front} at the front feet and ${rear} at the rear.`,
} as const;

export const limitsText = {
  limit: {
    shimsMm: 'Shims now',
    leftRoomMm: 'Room to the left',
    rightRoomMm: 'Room to the right',
  } satisfies Record<keyof SupportLimits, string>,
  limitSuffix: {
    shimsMm: 'of shims',
    leftRoomMm: 'of room to the left',
    rightRoomMm: 'of room to the right',
  } satisfies Record<keyof SupportLimits, string>,
  intro: 'Enter them as the machine stands now. Leave a field empty for no limit.',
  unmeasuredMove: 'If you have moved the machine since measuring, re-measure before you enter limits.',
  stationaryDistancesTitle: 'Pump distances',
  stationaryDistance: {
    couplingToFrontFeet: 'Coupling centre to pump front feet',
    frontToRearFeet: 'Pump front feet to rear feet',
  },
  stationaryLimits: 'The pump has limits too',
  lockIntro: 'Enter the pump’s distances to see which feet can bring the shafts into line.',
  lockTitle: { vertical: 'Feet to shim', horizontal: 'Feet to move sideways' } satisfies Record<Plane, string>,
  lockHint: 'The other two pairs stay locked.',
  movedFeet: { vertical: 'Feet chosen for shimming', horizontal: 'Feet chosen for side moves' } satisfies Record<
    Plane,
    string
  >,
  useMoves: 'Use these moves',
  reachesTolerance: 'Ends in tolerance',
  missesTolerance: 'Cannot reach tolerance',
  boundTitle: { vertical: 'Base-bound', horizontal: 'Bolt-bound' } satisfies Record<Plane, string>,
  boundMessage: 'These feet cannot reach tolerance within your limits. The moves shown come closest.',
  motorBoundMessage: 'The motor alone cannot reach tolerance within your limits.',
  chooseFeet: 'Choose other feet',
  limitedMessage: 'The full correction exceeds your limits. This smaller move reaches tolerance.',
  coarseShimsTitle: 'Your shim sizes cannot reach tolerance',
  coarseShimsMessage: 'Add sizes to the shim set, or work from the exact amounts.',
  pipingTitle: 'Moving the pump strains its pipes',
  pipingMessage: 'Slacken the flanges first, and check pipe strain afterwards.',
  pipingConfirm: 'Move the pump',
  supportDiagram: 'Pump and motor. On both, the front feet are nearer the coupling.',
  front: 'Front',
  rear: 'Rear',
  formatSupportPair: (first: string, second: string): string => `${first} and ${second.toLowerCase()}`,
  formatResidual: (offset: string, angularity: string): string => `Leaves ${offset}; ${angularity}.`,
} as const;

export const whatIfText = {
  direction: 'Direction',
  wouldEnd: 'This move would end',
  noResult: 'Enter both amounts to see the result.',
  resultTitle: 'After this move',
  formatBeyondLimit: (limit: string): string => `Your limit is ${limit}`,
} as const;

export const moveCheckText = {
  title: {
    wrongWay: 'Moved the wrong way?',
    swapped: 'Front and rear swapped?',
    incomplete: 'Move not finished?',
    distance: 'Mistyped distance?',
    softFoot: 'Soft foot?',
  } satisfies Record<MoveCause['cause'], string>,
  wrongWay: {
    vertical: 'Adding shims raises the feet. The new moves put it right.',
    horizontal: 'Stand behind the motor and face the pump. The new moves put it right.',
  } satisfies Record<Plane, string>,
  message: {
    swapped: 'The front feet are nearer the coupling. The new moves put it right.',
    incomplete: 'Some feet moved less than advised. If they cannot go further, enter the move limits.',
    softFoot: 'The motor did not end where it should. A soft foot shifts it as the bolts are tightened.',
  },
  checkDistances: 'Check distances',
  checkSoftFoot: 'Check soft foot',
  enterLimits: 'Enter limits',
  formatDistance: (label: string): string => `The move came out to the wrong scale. Check “${label}” first.`,
  formatTravel: (amount: string, direction: MoveDirection): string =>
    direction === 'none' ? 'no move' : `${amount} ${direction}`,
  formatComparison: (support: string, advised: string, measured: string): string =>
    `${support}: advised ${advised}, measured ${measured}`,
} as const;
