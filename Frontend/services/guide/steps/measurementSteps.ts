import { getDistanceLetter } from '../../diagram/distanceDiagram';
import { DISTANCE_KEYS } from '../../domain';
import { getDistanceLabel } from '../../i18n/alignment';
import { guideText } from '../../i18n/guide';
import { DIMENSIONS, getClockPoint, type Point, READING_ANGLES_DEG, SWEEP_ARC_RADIUS } from '../layout';
import { fillValues, type SceneValues } from '../sceneValues';
import type { Cue, GuideStep, SceneLabel, Tween } from '../timeline';
import { VIEWS } from './views';

const { steps, label } = guideText;
const [FIRST_ANGLE_DEG] = READING_ANGLES_DEG;
const DIMENSION_VIEWS = [VIEWS.upperDimensions, undefined, VIEWS.lowerDimensions];
const READING_LABEL_POSITIONS: Point[] = [
  [-130, 0, 400],
  [0, 365, 0],
  [150, 0, -410],
];

export const DISTANCES_STEP: GuideStep = {
  title: steps.distances.title,
  initialView: VIEWS.guard,
  initialValues: {},
  cues: DISTANCE_KEYS.laser.map((key, index): Cue => {
    const { from, to, y, z } = DIMENSIONS[key];
    // A centred label would hide the M unit.
    const labelX = key === 'mToFrontFeet' ? to[0] + 130 : (from[0] + to[0]) / 2;
    return {
      caption: steps.distances[key],
      durationS: 4.5,
      view: DIMENSION_VIEWS[index],
      tweens: [
        [0, 0.3, fillValues(DISTANCE_KEYS.laser, 'Dimension', 0)],
        [0.4, 2, fillValues([key], 'Dimension', 1)],
      ],
      getLabels: () => [
        {
          text: `${getDistanceLetter(key, 'laser')}: ${getDistanceLabel(key, 'laser')}`,
          position: [labelX, y + 72, z],
          isAccent: true,
        },
      ],
    };
  }),
};

export function getReadingLabels({ readingCount }: SceneValues): SceneLabel[] {
  return READING_LABEL_POSITIONS.slice(0, Math.floor(readingCount)).map((position, index) => ({
    text: label.formatReading(index + 1),
    position,
    isAccent: true,
  }));
}

/** Turns the shafts to the reading with `index` between `startS` and `endS`, and then marks that reading. */
export function createReadingTweens(index: 0 | 1 | 2, startS: number, endS: number): Tween[] {
  return [
    [startS, endS, { shaftAngleDeg: READING_ANGLES_DEG[index], sweepArc: 1 }],
    [endS + 0.3, endS + 0.6, { readingCount: index + 1 }],
  ];
}

export const MEASURE_STEP: GuideStep = {
  title: steps.measure.title,
  initialView: VIEWS.guard,
  initialValues: { shaftAngleDeg: FIRST_ANGLE_DEG - 30 },
  cues: [
    {
      caption: steps.measure.turn,
      durationS: 5,
      view: VIEWS.sweep,
      tweens: [
        [0.6, 1.4, { strapWrench: 1 }],
        [2, 4, { shaftAngleDeg: FIRST_ANGLE_DEG }],
      ],
      getLabels: () => [{ text: label.turnHere, position: [85, 265, -100], isAccent: true }],
    },
    {
      caption: steps.measure.first,
      durationS: 4,
      tweens: createReadingTweens(0, 0.6, 1.2),
      getLabels: getReadingLabels,
    },
    {
      caption: steps.measure.second,
      durationS: 6,
      tweens: createReadingTweens(1, 0.5, 3),
      getLabels: getReadingLabels,
    },
    {
      caption: steps.measure.third,
      durationS: 5,
      tweens: createReadingTweens(2, 0.3, 2.8),
      getLabels: getReadingLabels,
    },
    {
      caption: steps.measure.arc,
      durationS: 6,
      tweens: [
        [0, 0.5, { strapWrench: 0 }],
        [0.3, 2.3, { arcSectors: 1 }],
      ],
      getLabels: () => [
        { text: label.minimumArc, position: getClockPoint(-60, SWEEP_ARC_RADIUS + 160, -68) },
        { text: label.widestArc, position: getClockPoint(90, SWEEP_ARC_RADIUS + 170, 62), isAccent: true },
      ],
    },
  ],
};
