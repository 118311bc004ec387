import type { ClockFace, DialMethod, DialRole, DialSetup, Instrument } from '../domain';

export const instrumentText = {
  title: 'Instrument',
  description: {
    laser: 'Two Bluetooth laser measuring units',
    reverseDial: 'Two dial indicators, one on each hub',
    rimFace: 'Two dial indicators on the motor hub',
    typed: 'Offset and angularity from another system',
  } satisfies Record<Instrument, string>,
  steps: {
    reverseDial: [
      'Clamp a bracket to each shaft. The S dial touches the pump hub, the M dial the motor hub.',
      'Set each plunger square to its hub, at half travel.',
      'Measure the sag of both brackets.',
      'Turn both shafts together, in one direction.',
    ],
    rimFace: [
      'Clamp the bracket to the pump shaft. Both dials touch the motor hub.',
      'Set the face dial on the widest circle you can, with both plungers at half travel.',
      'Measure the sag of the bracket.',
      'Turn both shafts together, and hold them against the same end stop at every reading.',
    ],
    typed: [
      'Measure with your own system, with the motor as the machine to move.',
      'Read offset and angularity at the coupling centre, with its targets switched off.',
      'Systems differ in their signs. You will choose each direction from a picture.',
    ],
  } satisfies Record<Exclude<Instrument, 'laser'>, readonly string[]>,
  changeTitle: 'Change the instrument?',
  changeMessage: 'The readings you have taken so far will be cleared.',
  changeConfirm: 'Change instrument',
} as const;

export const dialText = {
  dial: {
    stationaryDial: 'S dial',
    movableDial: 'M dial',
    rimDial: 'Rim dial',
    faceDial: 'Face dial',
  } satisfies Record<DialRole, string>,
  letter: { stationaryDial: 'S', movableDial: 'M', rimDial: 'R', faceDial: 'F' } satisfies Record<DialRole, string>,
  contact: {
    stationaryDial: 'on the pump hub',
    movableDial: 'on the motor hub',
    rimDial: 'on the motor hub',
  } satisfies Partial<Record<DialRole, string>>,
  hour: { top: '12', right: '3', bottom: '6', left: '9' } satisfies ClockFace<string>,
  position: {
    top: '12 o’clock',
    right: '3 o’clock',
    bottom: '6 o’clock',
    left: '9 o’clock',
  } satisfies ClockFace<string>,
  side: { top: 'top', right: 'right', bottom: 'bottom', left: 'left' } satisfies ClockFace<string>,
  convention: 'Seen from behind the motor, facing the pump. Plunger pushed in is plus.',
  positionHint: 'Any three positions will do. The fourth checks them.',
  endFloatHint: 'End float spoils face readings: hold both shafts against the same stop at every position.',
  inputTitle: 'Source of the readings',
  input: { keyboard: 'Type readings', indicators: 'Bluetooth indicators' } satisfies Record<DialSetup['input'], string>,
  calculate: 'Calculate',
  clear: 'Clear readings',
  clearTitle: 'Clear the readings?',
  clearMessage: 'The dial setup is kept.',
  clearConfirm: 'Clear',
  notSaved: 'Your last change is not saved. Free some storage on this device; keep this screen open until then.',

  setup: 'Dial setup',
  mountingTitle: 'Mounting',
  mounting: { together: 'Together', opposite: '180° apart' } satisfies Record<DialSetup['mounting'], string>,
  mountingQuestion: 'How are the two indicators mounted?',
  faceSideTitle: 'Side of the hub that the face dial touches',
  faceSideQuestion: 'Which side of the hub does the face dial touch?',
  faceSideReason: 'On the other side, every face reading has the opposite sign.',
  faceSide: { near: 'Pump side', far: 'Motor side' } satisfies Record<DialSetup['faceSide'], string>,
  faceContact: {
    near: 'on the pump side of the hub',
    far: 'on the motor side of the hub',
  } satisfies Record<DialSetup['faceSide'], string>,
  resolution: 'Smallest division',
  sag: 'Bracket sag',
  sagMissing: 'Sag not entered',
  sagHelp: 'How to measure sag',
  sagSteps: [
    'Clamp the bracket and dial to a stiff, straight pipe, with the same reach and height as on the machine.',
    'Zero the dial at 12 o’clock, then roll the pipe until the dial is at 6 o’clock.',
    'The reading is the sag. A rim reading is always minus; a face reading can go either way.',
  ],
  faceSagDirection: 'Face dial at 6 o’clock in the sag test',
  faceSagWords: { negative: 'Read minus', positive: 'Read plus' },
  invalidSag: 'Correct the sag, or leave it empty.',
  noSagTitle: 'No bracket sag entered',
  noSagMessage: 'Every bracket bends under the weight of its dial. Left out, that sag ends up in the shims.',
  enterSag: 'Enter sag',
  ignoreSag: 'Continue without sag',

  tooFewReadings: 'Enter at least three positions, including the 0 where you zeroed the dial.',
  checkSign: 'Check this sign',
  invalidTitle: 'The readings do not add up',
  invalidCauses: {
    reverseDial: 'Look for a loose bracket, a sticking plunger or a misread dial.',
    rimFace: 'Look for end float, a loose bracket, a sticking plunger or a misread dial.',
  } satisfies Record<DialMethod, string>,
  invalidConsequence: 'You can use them for a move, but the machine cannot pass on them.',
  checkReadings: 'Check readings',
  useReadings: 'Use them anyway',
  divisionsTitle: 'Are these millimetres?',
  divisionsMessage: 'Whole numbers this large are usually divisions of the dial. Type 12 hundredths as 0.12.',
  divisionsConfirm: 'They are millimetres',

  expectedTitle: 'Dial readings when aligned',
  watchTitle: 'Move by the dials',
  axialMoveHint: 'The face dial also follows any end movement of the motor, so confirm with a re-measure.',
  watchMeasured: 'Measured',
  watchDemo: 'Simulated now',
  watchGoal: 'Move until',
  readingColumn: 'Reading',

  mountingDiagram: 'Close-up of the coupling with both dials mounted',
  sagDiagram: 'The bracket on a pipe: zero at 12 o’clock, the sag at 6 o’clock',
  sagZero: 'Zero at 12',
  sagRead: 'Read at 6',
  viewpointDiagram: 'From behind the motor, facing the pump, 3 o’clock is on the right',
  viewpointCaption: 'Look from here',

  copyDemoReadings: 'Copy',
  copyDemoReadingsLabel: 'Copy the simulated readings',
  demoObstructed: 'The shaft stops short of this position. Tight spaces need the laser kit.',

  formatReadingLabel: (dial: string, position: string): string => `${dial}, ${position}`,
  formatSagLabel: (dial: string): string => `${dial} sag`,
  formatSag: (amounts: readonly string[]): string => `Sag ${amounts.join(' and ')}`,
  formatFaceSide: (side: string): string => `Face dial on the ${side.toLowerCase()}`,
  formatMounting: (mounting: string): string => `Dials ${mounting.toLowerCase()}`,
  formatDivision: (amount: string): string => `Smallest division ${amount}`,
  formatLooksLikeInches: (text: string, mils: string): string => `Readings are in mil. For ${text} in, type ${mils}.`,
  formatSums: (verticalSum: string, horizontalSum: string): string =>
    `Top + bottom is ${verticalSum}, but left + right is ${horizontalSum}.`,
  formatSuspects: (positions: readonly string[]): string =>
    `A wrong sign at ${positions.join(' or ')} would explain it.`,
  formatExpectedHint: (dial: string, isSagMissing: boolean): string =>
    `After zeroing both with the ${dial} at 12 o’clock. ${isSagMissing ? 'No sag was entered.' : 'Sag is included.'}`,
  formatWatchHint: (dial: string, position: string): string =>
    `Turn the ${dial} to ${position} and leave both dials as you measured, without zeroing.`,
  formatPositionLabel: (hour: string, side: string): string => `${hour} · ${side}`,
  formatContact: (contact: string, unitLabel: string): string => `${contact}, in ${unitLabel}`,
  formatOppositeHint: (firstDial: string): string =>
    `Enter each reading where this dial is: at 6 while the ${firstDial} is at 12.`,
  formatValid: (dial: string): string => `${dial} readings add up`,
  formatInvalid: (dial: string): string => `${dial} readings do not add up`,
  formatColumn: (dial: string, unitLabel: string): string => `${dial} (${unitLabel})`,
  formatDemoTurn: (hour: string): string => `To ${hour}`,
  formatDemoReading: (dial: string, hour: string, value: string): string => `${dial} at ${hour}: ${value}`,
  formatDemoSag: (amount: string): string => `The simulated sag test reads ${amount}.`,
} as const;

export const dialReportText = {
  notRead: 'Not read',
  input: { keyboard: 'Typed from the dials', indicators: 'Captured from Bluetooth indicators' },
  inputLabel: 'Readings',
  sagNotEntered: 'Not entered',
  validityLabel: 'Validity check',
  validityUnchecked: 'None: three readings',
  conventionNote:
    'Readings are as taken, at each dial’s own position, seen from behind the motor. Plunger pushed in is plus. Sag is the 6 o’clock reading on a straight bar.',
  invalidNote: 'The readings failed the validity check, top + bottom = left + right, and were used all the same.',
  typedNote: 'Offset and angularity were typed from another alignment system, whose uncertainty is not known.',
  formatContact: (contact: string): string => `Plunger ${contact}`,
  formatValidity: (isValid: boolean, residual: string): string => `${isValid ? 'Passed' : 'Failed'}, ${residual} apart`,
} as const;

export const typedText = {
  intro: 'Type each amount without its sign, then choose where the motor is now.',
  angularityForm: 'Angularity is given as',
  gapForm: 'Coupling gap',
  gapDiameter: 'Diameter for the gap',
  gapDiameterHint: 'The coupling diameter set in the other system.',
  chooseDirection: 'Choose the direction below',
  omitSign: 'Leave out the sign, and choose the direction below',
  remeasureHint: 'After the moves, measure again with your own system and tap Re-measure to type its new results.',
  formatGapLabel: (plane: string): string => `${plane} gap`,
  formatDirectionLabel: (label: string): string => `Direction of ${label.toLowerCase()}`,
  formatDemoValue: (value: string): string => `Simulated system: ${value}`,
} as const;
