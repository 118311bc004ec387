import type { SoftFootPattern } from '../alignment';
import type { Foot } from '../domain';

export const softFootText = {
  foot: {
    frontLeft: 'Front left',
    frontRight: 'Front right',
    rearLeft: 'Rear left',
    rearRight: 'Rear right',
  } satisfies Record<Foot, string>,
  pattern: {
    none: 'No soft foot',
    single: 'One soft foot',
    diagonal: 'The motor rocks on a diagonal',
    sameEnd: 'Both feet at one end are soft',
    sameSide: 'Both feet on one side are soft',
    widespread: 'Three or more feet are soft',
  } satisfies Record<SoftFootPattern, string>,
  advice: {
    none: 'All four feet are within the limit.',
    single:
      'Loosen it, measure the gap with a feeler gauge and fill it. A tapered gap means a bent foot: step the shims. No gap means dirt or too many shims.',
    diagonal: 'Gauge both soft feet and fill the larger gap first. Then check again: one shim often cures both.',
    sameEnd:
      'Look for bent feet, an uneven base or coupling strain. Gauge each corner of both feet, and step the shims.',
    sameSide:
      'Look for a conduit or pipe that pulls on the motor, or an uneven base. Remove the strain before you shim.',
    widespread:
      'Clean under every foot and replace bent or stacked-up shims. If that does not help, the base needs machining.',
  } satisfies Record<SoftFootPattern, string>,
  checkWithKit: 'Check with the laser kit',
  checkWithKitHint: 'Loosen, read, tighten each foot',
  kitCheckTitle: 'Soft foot check',
  gapsTitle: 'Feeler gauge',
  gapsHint: 'Loosen one bolt, measure the gap under that foot, and tighten it again.',
  gaugeThisFoot: 'Soft: gauge this foot',
  checkAgain: 'Then check that foot again.',
  limit: 'Soft foot limit',
  fitted: 'Shims fitted',
  shimsTitle: 'Soft-foot shims on record',
  removeTitle: 'Were these shims taken out?',
  removeConfirm: 'Taken out',
  soft: 'Soft',
  flat: 'OK',
  notChecked: 'Not checked',
  footColumn: 'Foot',
  lift: 'Lift, from the kit',
  gap: 'Feeler gap',
  distancesHint: 'The check needs the distances to turn the beams’ movement into lift at each foot.',
  step: {
    start: {
      formatTitle: (_foot: string): string => 'Tighten all four bolts',
      hint: 'Then leave the shaft where it is until the feet are read.',
      action: 'All bolts are tight',
    },
    loosen: {
      formatTitle: (foot: string): string => `Loosen the ${foot.toLowerCase()} bolt`,
      hint: 'Keep the other three tight.',
      action: 'Bolt is loose: read',
    },
    tighten: {
      formatTitle: (foot: string): string => `Tighten the ${foot.toLowerCase()} bolt`,
      hint: 'Use the same torque as on the others.',
      action: 'Bolt is tight',
    },
  },
  blocker: {
    unstable: 'Waiting for steady values',
    wrongPosition: 'Turn the shaft to 12 or 6 o’clock',
    shaftTurned: 'The shaft has turned, which hides the lift',
  },
  restartFoot: 'Start this foot again',
  formatFootProgress: (footNumber: number, footCount: number): string => `Foot ${footNumber} of ${footCount}`,
  formatLiftUnit: (unitLabel: string): string => `${unitLabel} lift`,
  formatFix: (foot: string, shims: string): string => `Put ${shims} under the ${foot.toLowerCase()} foot`,
  formatFitted: (foot: string): string => `Shims fitted, ${foot.toLowerCase()}`,
  formatFixRecord: (gap: string, shims: string): string => `Gap of ${gap} filled with ${shims}`,
  formatShimLabel: (foot: string): string => `${foot}: soft-foot shims`,
  formatDiagram: (descriptions: string): string => `The motor’s feet from above. ${descriptions}`,
} as const;
