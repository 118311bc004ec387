import type { BatteryLevel } from '../kit/batteryLevels';
import type { UnitRole } from '../kit/KitLink';

const UNIT_NAMES: Record<UnitRole, string> = { S: 'S unit', M: 'M unit' };

export const kitText = {
  title: 'Connect kit',
  statusTitle: 'Kit connection',
  unit: UNIT_NAMES,
  unitPosition: { S: 'Stationary: on the pump', M: 'Movable: on the motor' } satisfies Record<UnitRole, string>,
  formatKitName: (kitNumber: number, modelName: string): string => `Kit ${kitNumber} · ${modelName}`,
  formatUnitBattery: ({ role, batteryPct }: BatteryLevel): string => `${role} ${batteryPct}%`,
  batteryLow: 'Battery low',
  continue: 'Continue',
  disconnect: 'Disconnect and forget kit',
  searching: 'Searching',
  instruction: 'Switch on both units, then tap each one.',
  searchAgain: 'Search again',
  notice: {
    noUnits: {
      title: 'No units found',
      message:
        'Switch both on, bring them closer, and disconnect them from other phones. Only units built for Collinear appear here.',
    },
    severalKits: {
      title: 'More than one kit is in range',
      message: 'Choose the kit number that is printed on your units.',
    },
    onlyStationaryUnits: {
      title: 'These are all S units',
      message: 'You need one S unit and the M unit of the same kit.',
    },
    onlyMovableUnits: {
      title: 'These are all M units',
      message: 'You need one M unit and the S unit of the same kit.',
    },
    missingUnit: { title: 'Only one unit found', message: 'Switch on the other unit of this kit and search again.' },
  },
  alternativesTitle: 'No laser kit?',
  alternativesHint: 'Use dial indicators, typed results or Demo mode.',
  demo: 'Demo mode',
  demoHint: 'Practise on a simulated machine.',
  demoActiveTitle: 'Demo mode needs no kit',
  demoActiveMessage: 'It uses simulated units. Leave demo to connect real ones.',
  notConnectedTitle: 'The kit is not connected',
  connectingTitle: 'Connecting to the kit',
  notConnectedMessage: 'Switch on both units.',
  formatLowBatteryWarning: (levels: readonly string[]): string => `Battery low: ${levels.join(', ')}. Charge soon.`,
  adjustLaser: 'Adjust laser',
  adjustHint: 'See where each beam lands.',
  showBeams: 'Show beams',
  formatBeamOff: (roles: readonly UnitRole[]): string =>
    `No beam on the ${roles.map((role) => UNIT_NAMES[role]).join(' or the ')}. First check that nothing is in its way.`,
  nearEdgeTitle: 'Beam near the edge',
  formatNearEdge: (roles: readonly UnitRole[]): string =>
    `It may soon leave the detector of the ${roles.map((role) => UNIT_NAMES[role]).join(' and the ')}.`,
  adjustInstruction: 'Aim each laser at the middle of the other unit’s detector.',
  adjustWarning: 'If you re-aim a laser, you must measure again.',
  formatDetectorTitle: (role: UnitRole): string => `On the ${UNIT_NAMES[role]}`,
  beamSource: { S: 'Beam of the M unit', M: 'Beam of the S unit' } satisfies Record<UnitRole, string>,
  beamZone: { inRange: 'On target', nearEdge: 'Near the edge', outOfRange: 'No beam' },
  noSignal: 'No signal',
  beamCentred: 'In the middle',
  formatBeamOutward: (distance: string): string => `${distance} away from the shaft`,
  formatBeamInward: (distance: string): string => `${distance} toward the shaft`,
  aimQuestionTitle: 'Was a laser re-aimed?',
  aimQuestionMessage: 'Earlier readings do not hold if a unit was re-aimed, remounted or bumped.',
  aimChanged: 'Yes: measure again',
  aimUnchanged: 'No: continue',
} as const;
