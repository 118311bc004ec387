import type { FootMove } from '../alignment';
import type { FootPair, LengthUnit } from '../domain';
import { formatLength } from '../units';
import { alignmentText, describeFootMove } from './alignment';

const MOVE_HINTS = {
  up: ' of shims under each foot.',
  down: ' of shims from each foot.',
  left: '. Push with the jack screw on the right.',
  right: '. Push with the jack screw on the left.',
  none: '.',
} as const;

/** `steps` and `label` are also burned into the videos: run `npm run render:videos` after changing them. */
export const guideText = {
  title: '3D guide',
  subtitle: 'The whole job, step by step',
  open: 'Show me how',
  previousStep: 'Previous step',
  nextStep: 'Next step',
  replay: 'Replay',
  pause: 'Pause',
  resume: 'Play',
  skipCue: 'Skip ahead',
  watchVideo: 'Watch video',
  orbitHint: 'Drag to look around',
  allSteps: 'All steps',
  unavailable: '3D is not available on this device. Follow the steps below, or watch the video.',
  jobMovesNote: 'This job’s moves, drawn far larger than they are.',
  exampleMovesNote: 'This is an example. Take the directions and amounts from the Correct screen.',
  formatPosition: (stepNumber: number, stepCount: number): string => `${stepNumber} of ${stepCount}`,
  formatSceneLabel: (title: string): string => `3D animation: ${title}`,
  formatJobMove: (pair: FootPair, move: FootMove, unit: LengthUnit): string =>
    `${alignmentText.footPair[pair]}: ${describeFootMove(move, unit).toLowerCase()}${MOVE_HINTS[move.direction]}`,
  label: {
    isolatorOn: 'On',
    isolatorOff: 'Off',
    lock: 'Lock and tag',
    stationaryUnit: 'S: pump side',
    movableUnit: 'M: motor side',
    beamOffCentre: 'Off centre',
    beamCentred: 'Centred',
    turnHere: 'Turn here',
    left: 'Left',
    right: 'Right',
    minimumArc: '40° at least',
    widestArc: '180° is better',
    formatAngleDifference: (angleDeg: number): string => `${Math.round(angleDeg)}° apart`,
    formatMove: (move: FootMove, unit: LengthUnit): string =>
      move.direction === 'left' || move.direction === 'right'
        ? `${formatLength(move.amountMm, unit)} ${move.direction}`
        : describeFootMove(move, unit),
    formatReading: (readingNumber: number): string => `Reading ${readingNumber}`,
  },
  steps: {
    lockOut: {
      title: 'Lock out the machine',
      isolate: 'Stop the machine and switch off its isolator.',
      lock: 'Fit your own lock and tag. Check that the motor cannot start.',
      removeGuard: 'Only then remove the coupling guard.',
    },
    mountUnits: {
      title: 'Mount S and M',
      brackets: 'Set a bracket on clean, bare shaft on each side of the coupling.',
      chains: 'Wrap each chain round its shaft and tighten it, so that nothing can slip.',
      units: 'Slide S onto the pump side, and M onto the motor side.',
      clamp: 'Clamp both units low on their rods, with a clear view over the coupling.',
    },
    matchAngles: {
      title: 'Match their angles',
      compare: 'With the lasers off, look along the shafts. Both units must be at the same angle.',
      match: 'Ease the M chain, line M up with S to within 1°, and tighten it again.',
    },
    aimLasers: {
      title: 'Aim the lasers',
      switchOn: 'Switch on the lasers. Never look into a beam or point it at anyone.',
      aimStationary: 'Slide M on its rods until the S beam meets the middle of its detector.',
      aimMovable: 'Adjust the M laser until its beam meets the middle of the S detector.',
      check: 'Turn to check the beams stay on the detectors. Never re-aim between readings.',
    },
    distances: {
      title: 'Take the four distances',
      sToM: 'Measure from S to M, between the centres of their rods.',
      couplingToM: 'Measure from the centre of the coupling to the M rods.',
      mToFrontFeet: 'Measure from the M rods to the front foot bolt, parallel to the shaft.',
      frontToRearFeet: 'Measure between the centres of the front and rear foot bolts.',
    },
    measure: {
      title: 'Turn and take readings',
      turn: 'Turn the shafts by the coupling. Never lever on the brackets or rods.',
      first: 'Stop at any angle, wait for steady values, and take reading 1.',
      second: 'Turn further and take reading 2. Turn one way only: reversing adds backlash.',
      third: 'Keep turning the same way, and take reading 3.',
      arc: 'Use the widest arc you can. 40° works, but 180° is far more accurate.',
    },
    shim: {
      title: 'Shim the feet',
      raise: 'Put the units at 12 o’clock. Loosen the bolts and jack the motor just clear.',
      raiseWithoutKit: 'Loosen the bolts and jack the motor just clear.',
      front: 'Where the motor is low, add the same shims under both feet.',
      rear: 'Where it is high, remove the same shims from both feet.',
      lower: 'Use few, clean shims: four at most under a foot. Lower the motor and tighten.',
    },
    moveSideways: {
      title: 'Move sideways',
      prepare: 'Turn the units to 3 or 9 o’clock, and just loosen the bolts.',
      prepareWithoutKit: 'Loosen the bolts just enough for the motor to slide.',
      front: 'Back off the opposite jack screw, then push the front feet across.',
      rear: 'Now the rear feet. Watch the live values, and never use a hammer.',
      stop: 'Stop once the coupling is in tolerance. The feet need not read zero.',
    },
    tighten: {
      title: 'Tighten and re-measure',
      torque: 'Back off the jack screws. Tighten the bolts crosswise, in stages, to full torque.',
      remeasure: 'Tightening can move the motor, so always measure again.',
    },
    refitGuard: {
      title: 'Remove the kit, refit the guard',
      removeKit: 'Switch off the units. Take them off, then both brackets.',
      guard: 'Refit the coupling guard and bolt it down.',
      unlock: 'Remove your lock last, once everyone is clear of the machine.',
    },
  },
} as const;
