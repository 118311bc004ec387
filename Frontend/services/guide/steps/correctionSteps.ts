import type { FootMove, MoveDirection } from '../../alignment';
import { FEET, type Foot, FOOT_PAIRS, type FootPair, type LengthUnit } from '../../domain';
import { alignmentText } from '../../i18n/alignment';
import { guideText } from '../../i18n/guide';
import {
  FOOT_TOP_Y,
  FOOT_X,
  getFootPoint,
  type Point,
  READING_ANGLES_DEG,
  SHIM_STACK_HEIGHT,
  SIDE_SIGNS,
} from '../layout';
import { fillValues, JACK_CLEARANCE_MM, type SceneValues } from '../sceneValues';
import type { Cue, GuideStep, SceneLabel, Tween } from '../timeline';
import { createReadingTweens, getReadingLabels } from './measurementSteps';
import { createPushView, VIEWS } from './views';

type FootMoves = Record<FootPair, FootMove>;

/** The moves of the open job in one plane. */
export interface JobMoves {
  moves: FootMoves;
  unit: LengthUnit;
}

const { steps, label } = guideText;

const DIRECTION_SIGNS: Record<MoveDirection, number> = { up: 1, right: 1, down: -1, left: -1, none: 0 };
const MAX_SHIM_TRAVEL_MM = 7;
const MAX_SIDEWAYS_TRAVEL_MM = 16;
/** Limits the motor's yaw, so that the coupling halves never touch. */
const MAX_TRAVEL_DIFFERENCE_MM = 16;
const MIN_TRAVEL_FRACTION = 0.3;
const JACKED_HEIGHT_MM = MAX_SHIM_TRAVEL_MM + 7;
const LOOSE_BOLT_MM = 6;

/** Without a job, the steps show these directions and state no amount. */
const EXAMPLE_SHIM_MOVES: FootMoves = {
  front: { direction: 'up', amountMm: 1 },
  rear: { direction: 'down', amountMm: 1 },
};
const EXAMPLE_SIDEWAYS_MOVES: FootMoves = {
  front: { direction: 'left', amountMm: 0.8 },
  rear: { direction: 'left', amountMm: 1 },
};

/** Signed, exaggerated travel of each foot pair in scene mm. The larger move travels farther. */
function computeTravel(moves: FootMoves, maxTravelMm: number): Record<FootPair, number> {
  const largestMm = Math.max(moves.front.amountMm, moves.rear.amountMm, Number.EPSILON);
  const computeFraction = ({ direction, amountMm }: FootMove): number =>
    DIRECTION_SIGNS[direction] * Math.max(amountMm / largestMm, MIN_TRAVEL_FRACTION);
  const front = computeFraction(moves.front);
  const rear = computeFraction(moves.rear);
  const scaleMm = Math.min(maxTravelMm, MAX_TRAVEL_DIFFERENCE_MM / Math.abs(front - rear));
  return { front: front * scaleMm, rear: rear * scaleMm };
}

function createMoveLabel(pair: FootPair, move: FootMove, unit: LengthUnit | undefined, position: Point): SceneLabel {
  return {
    heading: alignmentText.footPair[pair],
    text: unit ? label.formatMove(move, unit) : alignmentText.moveAction[move.direction],
    position,
    isAccent: move.direction !== 'none',
  };
}

export function createShimStep(job?: JobMoves): GuideStep {
  const moves = job?.moves ?? EXAMPLE_SHIM_MOVES;
  const travel = computeTravel(moves, MAX_SHIM_TRAVEL_MM);
  const getLabels = (): SceneLabel[] =>
    FOOT_PAIRS.map((pair) => createMoveLabel(pair, moves[pair], job?.unit, [FOOT_X[pair], -290, 340]));

  const initialValues: Partial<SceneValues> = {};
  for (const pair of FOOT_PAIRS) {
    initialValues[`${pair}VMm`] = -travel[pair];
    initialValues[`${pair}LeftBoltMm`] = -travel[pair];
    initialValues[`${pair}RightBoltMm`] = -travel[pair];
    initialValues[`${pair}StackMm`] = SHIM_STACK_HEIGHT - Math.max(travel[pair], 0);
    initialValues[`${pair}ShimMm`] = Math.abs(travel[pair]);
    initialValues[`${pair}Shim`] = Number(travel[pair] < 0);
    initialValues[`${pair}VerticalArrow`] = Math.sign(travel[pair]);
  }

  return {
    title: steps.shim.title,
    initialView: VIEWS.motor,
    initialValues,
    cues: [
      {
        caption: steps.shim.raise,
        captionWithoutKit: steps.shim.raiseWithoutKit,
        durationS: 5,
        view: VIEWS.feet,
        tweens: [
          [1.5, 2.9, fillValues(FEET, 'BoltMm', JACKED_HEIGHT_MM + LOOSE_BOLT_MM)],
          [2.4, 3, { liftingScrews: 1 }],
          [3, 4.4, fillValues(FOOT_PAIRS, 'VMm', JACKED_HEIGHT_MM)],
        ],
        getLabels,
      },
      ...FOOT_PAIRS.map((pair): Cue => ({
        caption: job ? guideText.formatJobMove(pair, moves[pair], job.unit) : steps.shim[pair],
        durationS: 5,
        view: VIEWS[`${pair}Foot`],
        tweens: [[1.6, 4.2, fillValues([pair], 'Shim', Number(travel[pair] > 0))]],
        getLabels: () => [createMoveLabel(pair, moves[pair], job?.unit, [pair === 'front' ? 120 : 870, -50, 220])],
      })),
      {
        caption: steps.shim.lower,
        durationS: 6,
        view: VIEWS.feet,
        tweens: [
          [1.7, 3, fillValues(FOOT_PAIRS, 'VMm', 0)],
          [3, 3.5, { liftingScrews: 0 }],
          [3.2, 4.6, fillValues(FEET, 'BoltMm', 0)],
        ],
        getLabels,
      },
    ],
  };
}

/** The foot of `pair` on the side toward which it moves; positive `travelMm` is to the right. */
function getLeadingFoot(pair: FootPair, travelMm: number): Foot {
  return travelMm > 0 ? `${pair}Right` : `${pair}Left`;
}

export function createMoveSidewaysStep(job?: JobMoves): GuideStep {
  const moves = job?.moves ?? EXAMPLE_SIDEWAYS_MOVES;
  const travel = computeTravel(moves, MAX_SIDEWAYS_TRAVEL_MM);
  const labels: SceneLabel[] = [
    ...FOOT_PAIRS.map((pair) =>
      createMoveLabel(pair, moves[pair], job?.unit, getFootPoint(getLeadingFoot(pair, travel[pair]), FOOT_TOP_Y, 680)),
    ),
    { text: label.left, position: [0, 0, SIDE_SIGNS.left * 620] },
    { text: label.right, position: [0, 0, SIDE_SIGNS.right * 620] },
  ];
  const getLabels = (): SceneLabel[] => labels;

  const initialValues: Partial<SceneValues> = {};
  for (const pair of FOOT_PAIRS) {
    if (travel[pair] === 0) continue;
    initialValues[`${pair}HMm`] = -travel[pair];
    initialValues[`${getLeadingFoot(pair, travel[pair])}JackMm`] = -Math.abs(travel[pair]);
    initialValues[`${pair}HorizontalArrow`] = Math.sign(travel[pair]);
  }

  function createPushTweens(pair: FootPair): Tween[] {
    if (travel[pair] === 0) return [];
    const pushedFoot = getLeadingFoot(pair, -travel[pair]);
    return [
      [1, 2.2, fillValues([getLeadingFoot(pair, travel[pair])], 'JackMm', JACK_CLEARANCE_MM)],
      [2.1, 2.6, fillValues([pushedFoot], 'JackMm', Math.abs(travel[pair]))],
      [2.6, 4.2, { ...fillValues([pushedFoot], 'JackMm', 0), ...fillValues([pair], 'HMm', 0) }],
    ];
  }

  const stopCue = { caption: steps.moveSideways.stop, durationS: 4, view: VIEWS.behindMotor };

  return {
    title: steps.moveSideways.title,
    initialView: VIEWS.bolts,
    initialValues,
    cues: [
      { caption: alignmentText.viewpoint, durationS: 4, view: VIEWS.behindMotor, tweens: [], getLabels },
      {
        caption: steps.moveSideways.prepare,
        captionWithoutKit: steps.moveSideways.prepareWithoutKit,
        durationS: 4,
        tweens: [
          [0.2, 2.2, { shaftAngleDeg: 90 }],
          [2.3, 3.2, fillValues(FEET, 'BoltMm', LOOSE_BOLT_MM)],
        ],
        getLabels,
      },
      ...FOOT_PAIRS.map((pair): Cue => ({
        caption: job ? guideText.formatJobMove(pair, moves[pair], job.unit) : steps.moveSideways[pair],
        durationS: 5,
        view: createPushView(pair, travel[pair]),
        tweens: createPushTweens(pair),
        getLabels: () => [createMoveLabel(pair, moves[pair], job?.unit, [FOOT_X[pair], FOOT_TOP_Y, 0])],
      })),
      // A job's step rests on its moves. The example clears them, to show the finished state.
      job
        ? { ...stopCue, tweens: [], getLabels }
        : { ...stopCue, tweens: [[0, 0.5, fillValues(FOOT_PAIRS, 'HorizontalArrow', 0)]] },
    ],
  };
}

const TIGHTENING_ORDER: readonly Foot[] = ['frontLeft', 'rearRight', 'frontRight', 'rearLeft'];

export const TIGHTEN_STEP: GuideStep = {
  title: steps.tighten.title,
  initialView: VIEWS.behindMotor,
  initialValues: {
    shaftAngleDeg: READING_ANGLES_DEG[0],
    ...fillValues(FEET, 'BoltMm', LOOSE_BOLT_MM),
    ...fillValues(['frontRight', 'rearRight'], 'JackMm', 0),
  },
  cues: [
    {
      caption: steps.tighten.torque,
      durationS: 7.5,
      view: VIEWS.bolts,
      tweens: [
        [0.4, 1.5, fillValues(FEET, 'JackMm', JACK_CLEARANCE_MM)],
        ...TIGHTENING_ORDER.flatMap((foot, index): Tween[] => {
          const startS = 1.6 + 1.3 * index;
          return [
            [startS, startS + 0.3, { ...fillValues(FEET, 'Wrench', 0), ...fillValues([foot], 'Wrench', 1) }],
            [startS + 0.3, startS + 1.2, fillValues([foot], 'BoltMm', 0)],
          ];
        }),
      ],
      getLabels: (values) =>
        TIGHTENING_ORDER.map((foot, index) => ({
          text: String(index + 1),
          position: getFootPoint(foot, FOOT_TOP_Y, 540),
          isAccent: values[`${foot}BoltMm`] < LOOSE_BOLT_MM,
        })),
    },
    {
      caption: steps.tighten.remeasure,
      durationS: 7.5,
      view: VIEWS.sweep,
      tweens: [
        [0, 0.5, { ...fillValues(FEET, 'Wrench', 0), strapWrench: 1 }],
        ...createReadingTweens(0, 0.8, 1.3),
        ...createReadingTweens(1, 2.1, 3.5),
        ...createReadingTweens(2, 4.3, 5.7),
      ],
      getLabels: getReadingLabels,
    },
  ],
};
