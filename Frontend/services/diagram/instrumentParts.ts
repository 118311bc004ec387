import type { Instrument } from '../domain';
import { HUB_LENGTH, HUB_RADIUS, STATIONS } from './machineParts';
import { drawCircle, drawPath, drawRect, drawText, type PathStyle, type Shape } from './shapes';

const ROD: PathStyle = { stroke: 'text', strokeWidth: 2 };
const UNIT_Y = -44;
const DIAL_RADIUS = 11;

const HUB_CENTER_OFFSET = 2 + HUB_LENGTH / 2;
const STATIONARY_HUB_X = STATIONS.coupling - HUB_CENTER_OFFSET;
const MOVABLE_HUB_X = STATIONS.coupling + HUB_CENTER_OFFSET;

/** The face dial touches the movable hub on the side toward the stationary machine. */
export const FACE_X = STATIONS.coupling + 2;
export const FACE_RADIUS = 28;

function drawClamp(x: number): Shape {
  return drawRect(x - 4, -8, 8, 16, { fill: 'text' }, 1.5);
}

function drawLaserUnit(x: number, label: string): Shape[] {
  return [
    drawClamp(x),
    drawPath(`M${x} 0V${UNIT_Y}`, ROD),
    drawRect(x - 10, UNIT_Y - 13, 20, 26, { fill: 'text' }, 3),
    drawText(label, x, UNIT_Y + 5, { fill: 'surface', isBold: true, fontSize: 14 }),
  ];
}

/** A dial indicator centred on `x` and `y`; `plunger` is the path from its centre to its tip. */
export function drawDial(x: number, y: number, plunger: string, label: string): Shape[] {
  return [
    drawPath(`M${x} ${y}${plunger}`, ROD),
    drawCircle(x, y, DIAL_RADIUS, { ...ROD, fill: 'surface' }),
    drawText(label, x, y + 4.5, { isBold: true }),
  ];
}

/** Each instrument as mounted on `MACHINE_SIDE`. */
export const INSTRUMENT_SHAPES: Record<Instrument, readonly Shape[]> = {
  laser: [
    drawPath(`M${STATIONS.s} ${UNIT_Y - 5}H${STATIONS.m}M${STATIONS.s} ${UNIT_Y + 5}H${STATIONS.m}`, {
      stroke: 'laser',
    }),
    ...drawLaserUnit(STATIONS.s, 'S'),
    ...drawLaserUnit(STATIONS.m, 'M'),
  ],
  reverseDial: [
    drawClamp(STATIONS.s),
    drawPath(`M${STATIONS.s} 0V-40H${MOVABLE_HUB_X}`, ROD),
    ...drawDial(MOVABLE_HUB_X, -40, `V${-HUB_RADIUS}`, 'M'),
    drawClamp(STATIONS.m),
    drawPath(`M${STATIONS.m} 0V32H${STATIONARY_HUB_X}`, ROD),
    ...drawDial(STATIONARY_HUB_X, 32, `V${HUB_RADIUS}`, 'S'),
  ],
  rimFace: [
    drawClamp(STATIONS.s),
    drawRect(FACE_X, -FACE_RADIUS - 4, 3, 2 * FACE_RADIUS + 8, { fill: 'machineBody', stroke: 'machineOutline' }, 1),
    drawPath(`M${STATIONS.s} 0V-46H${MOVABLE_HUB_X}M${STATIONS.s} ${-FACE_RADIUS}h4`, ROD),
    ...drawDial(MOVABLE_HUB_X, -46, `V${-HUB_RADIUS}`, 'R'),
    ...drawDial(STATIONS.s + 14, -FACE_RADIUS, `H${FACE_X}`, 'F'),
  ],
  typed: [],
};

/** X coordinates of the planes in which `instrument` measures. */
export function getMeasuringPlanes(instrument: Instrument): { s: number; m: number } {
  return instrument === 'laser' ? STATIONS : { s: STATIONARY_HUB_X, m: MOVABLE_HUB_X };
}
