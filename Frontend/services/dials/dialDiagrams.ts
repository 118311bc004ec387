import { drawDial } from '../diagram/instrumentParts';
import {
  DIAGRAM_WIDTH,
  HUB_RADIUS,
  MACHINE_SIDE,
  MOTOR_SIDE,
  MOTOR_TOP,
  PUMP_SIDE,
  PUMP_TOP,
  STATIONS,
} from '../diagram/machineParts';
import {
  type Diagram,
  drawArrow,
  drawCircle,
  drawPath,
  drawRect,
  drawText,
  groupShapes,
  type PathStyle,
  type Shape,
} from '../diagram/shapes';
import type { CouplingKey, DialMethod, DialSetup } from '../domain';
import { alignmentText } from '../i18n/alignment';
import { dialText } from '../i18n/dials';

const BRACKET: PathStyle = { stroke: 'text', strokeWidth: 3 };
const STEEL: PathStyle = { fill: 'machineDetail', stroke: 'machineOutline' };

// The close-up has its origin at the coupling centre, and parts the hubs to make room for a face dial.
const CLOSE_UP_SCALE = 2;
const HUB_SHIFT = 20;
const RIM_Y = HUB_RADIUS * CLOSE_UP_SCALE;
const NEAR_FACE_X = 24;
const HUB_X = 37;
const FAR_FACE_X = 50;
const FACE_Y = -24;
const CLAMP_X = 84;

function scaleMachine(shapes: readonly Shape[], shiftX: number): Shape {
  return groupShapes(`translate(${shiftX} 0) scale(${CLOSE_UP_SCALE}) translate(${-STATIONS.coupling} 0)`, shapes);
}

/** A clamp on the axis at `clampX`, and the rods along `rodPath`. */
function drawBracket(clampX: number, rodPath: string): Shape[] {
  return [drawRect(clampX - 6, -14, 12, 28, { fill: 'text' }, 2), drawPath(`M${clampX} 0${rodPath}`, BRACKET)];
}

function drawRimDial(clampX: number, dialX: number, dialY: number, letter: string): Shape[] {
  return [
    ...drawBracket(clampX, `V${dialY}H${dialX}`),
    ...drawDial(dialX, dialY, `V${Math.sign(dialY) * RIM_Y}`, letter),
  ];
}

function drawDials(method: DialMethod, { mounting, faceSide }: Pick<DialSetup, 'mounting' | 'faceSide'>): Shape[] {
  const secondSign = mounting === 'opposite' ? -1 : 1;
  if (method === 'reverseDial') {
    return [
      ...drawRimDial(-CLAMP_X, HUB_X, mounting === 'opposite' ? 50 : -72, dialText.letter.movableDial),
      ...drawRimDial(CLAMP_X, -HUB_X, -50, dialText.letter.stationaryDial),
    ];
  }
  const [dialX, tipX] = faceSide === 'near' ? [-4, NEAR_FACE_X] : [80, FAR_FACE_X];
  return [
    ...drawBracket(-CLAMP_X, `V${-60 * secondSign}H${dialX}V${FACE_Y * secondSign}`),
    ...drawDial(dialX, FACE_Y * secondSign, `H${tipX}`, dialText.letter.faceDial),
    ...drawRimDial(-CLAMP_X, HUB_X, -60, dialText.letter.rimDial),
  ];
}

/** A close-up of the coupling with the dials mounted as `setup` says. */
export function createMountingDiagram(method: DialMethod, setup: Pick<DialSetup, 'mounting' | 'faceSide'>): Diagram {
  return {
    width: DIAGRAM_WIDTH,
    height: 164,
    label: dialText.mountingDiagram,
    shapes: [
      groupShapes('translate(183 88)', [
        drawRect(-NEAR_FACE_X, -6, 2 * NEAR_FACE_X, 12, STEEL),
        scaleMachine(PUMP_SIDE, -HUB_SHIFT),
        scaleMachine(MOTOR_SIDE, HUB_SHIFT),
        drawText(alignmentText.stationaryMachine, -124, 70, { anchor: 'start', fill: 'textMuted' }),
        drawText(alignmentText.movableMachine, 130, 70, { anchor: 'end', fill: 'textMuted' }),
        ...drawDials(method, setup),
      ]),
    ],
  };
}

function drawSagTest(x: number, y: number, dialY: number, reading: string): Shape {
  return groupShapes(`translate(${x} ${y})`, [
    drawRect(-75, -10, 150, 20, STEEL, 2),
    ...drawBracket(-50, `V${dialY}H50`),
    ...drawDial(50, dialY, `V${Math.sign(dialY) * 10}`, reading),
  ]);
}

export function createSagDiagram(): Diagram {
  return {
    width: DIAGRAM_WIDTH,
    height: 92,
    label: dialText.sagDiagram,
    shapes: [
      drawSagTest(82, 52, -38, '0'),
      drawText(dialText.sagZero, 82, 86, { isBold: true }),
      drawArrow(180, 36, 'right', 'accent'),
      drawSagTest(278, 18, 38, '−'),
      drawText(dialText.sagRead, 278, 86, { isBold: true }),
    ],
  };
}

/** The machine, the direction of view, and the clock face that the user sees from there. */
export function createViewpointDiagram(): Diagram {
  const hourStyle = { isBold: true, fontSize: 14 };
  return {
    width: DIAGRAM_WIDTH,
    height: 92,
    label: dialText.viewpointDiagram,
    shapes: [
      groupShapes('translate(0 38) scale(0.62)', MACHINE_SIDE),
      drawArrow(244, 38, 'left', 'accent'),
      drawText(dialText.viewpointCaption, 306, 89, { fill: 'textMuted' }),
      groupShapes('translate(306 38)', [
        drawCircle(0, 0, 35, { fill: 'surface', stroke: 'accent', strokeWidth: 2 }),
        drawCircle(0, 0, 6, STEEL),
        drawText(dialText.hour.top, 0, -17, hourStyle),
        drawText(dialText.hour.right, 24, 5, hourStyle),
        drawText(dialText.hour.bottom, 0, 28, hourStyle),
        drawText(dialText.hour.left, -24, 5, hourStyle),
      ]),
    ],
  };
}

/** The motor displaced in the sense of `key`; `sign` is that of the value. */
export function createDirectionDiagram(key: CouplingKey, sign: 1 | -1, label: string): Diagram {
  const [pump, motor] = key === 'vOffsetMm' || key === 'vAngle' ? [PUMP_SIDE, MOTOR_SIDE] : [PUMP_TOP, MOTOR_TOP];
  const isOffset = key === 'vOffsetMm' || key === 'hOffsetMm';
  return {
    width: DIAGRAM_WIDTH,
    height: 176,
    label,
    shapes: [
      groupShapes('translate(0 88)', [
        ...pump,
        groupShapes(
          isOffset ? `translate(4 ${-26 * sign})` : `translate(4 0) rotate(${-13 * sign} ${STATIONS.coupling} 0)`,
          [...motor, drawPath(`M${STATIONS.coupling} 0H354`, { stroke: 'accent', strokeWidth: 5 })],
        ),
        drawPath(`M0 0H${DIAGRAM_WIDTH}`, { stroke: 'text', strokeWidth: 2.5, dashArray: '10 6' }),
      ]),
    ],
  };
}
