import { alignmentText } from '../../i18n/alignment';
import { guideText } from '../../i18n/guide';
import { translatePoint } from '../../utils/vector';
import { ISOLATOR_POSITION, type Point, UNIT_OFFSET_X } from '../layout';
import type { GuideStep, SceneLabel } from '../timeline';
import { VIEWS } from './views';

const { steps, label } = guideText;

const NO_UNITS = { stationaryUnit: 0, movableUnit: 0 };
const SLACK_CHAINS = { stationaryChainTension: 0, movableChainTension: 0 };
const NO_KIT = { ...NO_UNITS, ...SLACK_CHAINS, brackets: 0, chains: 0, lasers: 0 };
const UNAIMED = { lasers: 0, movableRaiseMm: 15, movableBeamErrorMm: -15 };

export const LOCK_OUT_STEP: GuideStep = {
  title: steps.lockOut.title,
  initialView: VIEWS.overviewFromPump,
  initialValues: { ...NO_KIT, isolatorOff: 0, lock: 0, guard: 1 },
  cues: [
    {
      caption: steps.lockOut.isolate,
      durationS: 4,
      view: VIEWS.overview,
      tweens: [[2.3, 3, { isolatorOff: 1 }]],
      getLabels: ({ isolatorOff }) => [
        {
          text: isolatorOff < 1 ? label.isolatorOn : label.isolatorOff,
          position: translatePoint(ISOLATOR_POSITION, [0, 1, 0], 270),
          isAccent: isolatorOff === 1,
        },
      ],
    },
    {
      caption: steps.lockOut.lock,
      durationS: 5,
      view: VIEWS.isolator,
      tweens: [[1.6, 3, { lock: 1 }]],
      getLabels: () => [{ text: label.lock, position: translatePoint(ISOLATOR_POSITION, [1, -0.3, 0], 245) }],
    },
    { caption: steps.lockOut.removeGuard, durationS: 5, view: VIEWS.overview, tweens: [[1.8, 4, { guard: 0 }]] },
  ],
};

export const MOUNT_UNITS_STEP: GuideStep = {
  title: steps.mountUnits.title,
  initialView: VIEWS.overview,
  initialValues: { ...NO_KIT, stationaryRaiseMm: 40, movableRaiseMm: 40 },
  cues: [
    {
      caption: steps.mountUnits.brackets,
      durationS: 5,
      view: VIEWS.brackets,
      tweens: [[1.4, 3.4, { brackets: 1 }]],
      getLabels: () => [
        { text: alignmentText.stationaryMachine, position: [-300, 240, 0] },
        { text: alignmentText.movableMachine, position: [290, 240, 0] },
      ],
    },
    {
      caption: steps.mountUnits.chains,
      durationS: 6,
      view: VIEWS.chains,
      tweens: [
        [1.4, 3.2, { chains: 1 }],
        [3.3, 4.8, { stationaryChainTension: 1, movableChainTension: 1 }],
      ],
    },
    {
      caption: steps.mountUnits.units,
      durationS: 5,
      view: VIEWS.units,
      tweens: [
        [1, 2.5, { stationaryUnit: 1 }],
        [2.2, 3.7, { movableUnit: 1 }],
      ],
      getLabels: () => [
        { text: label.stationaryUnit, position: [-UNIT_OFFSET_X - 50, 340, 0], isAccent: true },
        { text: label.movableUnit, position: [UNIT_OFFSET_X + 50, 340, 0], isAccent: true },
      ],
    },
    {
      caption: steps.mountUnits.clamp,
      durationS: 5,
      view: VIEWS.unitsClose,
      tweens: [[1.4, 2.8, { stationaryRaiseMm: 0, movableRaiseMm: 0 }]],
    },
  ],
};

function getAngleLabels({ movableAngleErrorDeg }: { movableAngleErrorDeg: number }): SceneLabel[] {
  const differenceDeg = Math.abs(movableAngleErrorDeg);
  return [{ text: label.formatAngleDifference(differenceDeg), position: [0, 265, -205], isAccent: differenceDeg < 1 }];
}

export const MATCH_ANGLES_STEP: GuideStep = {
  title: steps.matchAngles.title,
  initialView: VIEWS.unitsClose,
  initialValues: { ...UNAIMED, movableAngleErrorDeg: -24 },
  cues: [
    {
      caption: steps.matchAngles.compare,
      durationS: 5,
      view: VIEWS.alongShafts,
      tweens: [],
      getLabels: getAngleLabels,
    },
    {
      caption: steps.matchAngles.match,
      durationS: 6,
      tweens: [
        [0.2, 1, { movableChainTension: 0.5 }],
        [1, 3.6, { movableAngleErrorDeg: 0 }],
        [3.7, 4.5, { movableChainTension: 1 }],
      ],
      getLabels: getAngleLabels,
    },
  ],
};

function createBeamLabel(errorMm: number, position: Point): SceneLabel {
  const isCentred = Math.abs(errorMm) < 0.5;
  return { text: isCentred ? label.beamCentred : label.beamOffCentre, position, isAccent: isCentred };
}

export const AIM_LASERS_STEP: GuideStep = {
  title: steps.aimLasers.title,
  initialView: VIEWS.alongShafts,
  initialValues: UNAIMED,
  cues: [
    { caption: steps.aimLasers.switchOn, durationS: 5, view: VIEWS.beams, tweens: [[1.5, 2.2, { lasers: 1 }]] },
    {
      caption: steps.aimLasers.aimStationary,
      durationS: 6,
      view: VIEWS.movableDetector,
      tweens: [[2.4, 4.4, { movableRaiseMm: 0 }]],
      getLabels: ({ movableRaiseMm }) => [createBeamLabel(movableRaiseMm, [UNIT_OFFSET_X, 285, 0])],
    },
    {
      caption: steps.aimLasers.aimMovable,
      durationS: 6,
      view: VIEWS.stationaryDetector,
      tweens: [[2.4, 4.4, { movableBeamErrorMm: 0 }]],
      getLabels: ({ movableBeamErrorMm }) => [createBeamLabel(movableBeamErrorMm, [-UNIT_OFFSET_X, 285, 0])],
    },
    {
      caption: steps.aimLasers.check,
      durationS: 6,
      view: VIEWS.sweep,
      tweens: [[1.2, 4.4, { shaftAngleDeg: -90 }]],
    },
  ],
};

export const REFIT_GUARD_STEP: GuideStep = {
  title: steps.refitGuard.title,
  initialView: VIEWS.sweep,
  initialValues: {},
  cues: [
    {
      caption: steps.refitGuard.removeKit,
      durationS: 5,
      view: VIEWS.units,
      tweens: [
        [0.6, 1, { lasers: 0 }],
        [1.4, 2.6, { ...NO_UNITS, ...SLACK_CHAINS }],
        [2.6, 3.4, { chains: 0 }],
        [3.4, 4.6, { brackets: 0 }],
      ],
    },
    { caption: steps.refitGuard.guard, durationS: 4, view: VIEWS.guard, tweens: [[0.8, 3, { guard: 1 }]] },
    { caption: steps.refitGuard.unlock, durationS: 5, view: VIEWS.overview, tweens: [[2, 3.2, { lock: 0 }]] },
  ],
};
