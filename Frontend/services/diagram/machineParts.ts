import { drawCircle, drawPath, drawRect, type PathStyle, type Shape } from './shapes';

export const DIAGRAM_WIDTH = 360;

/** X coordinates along the machine, pump on the left. The shaft's axis is at y = 0. */
export const STATIONS = {
  stationaryRear: 43,
  stationaryFront: 92,
  s: 124,
  coupling: 156,
  m: 188,
  front: 236,
  rear: 306,
} as const;

/** Y coordinate of the underside of the feet in the side view. */
export const BASE_Y = 46;
/** Y distance of the motor's bolts from the axis in the top view. */
export const BOLT_Y = 41;
const SHAFT_RADIUS = 4;
export const HUB_RADIUS = 15;
export const HUB_LENGTH = 13;

const BODY: PathStyle = { fill: 'machineBody', stroke: 'machineOutline' };
const DETAIL: PathStyle = { fill: 'machineDetail', stroke: 'machineOutline' };
const THIN_LINE: PathStyle = { stroke: 'machineOutline', strokeWidth: 0.75, opacity: 0.7 };

const PUMP_CORE: readonly Shape[] = [
  drawRect(104, -SHAFT_RADIUS, 40, 2 * SHAFT_RADIUS, DETAIL),
  drawRect(STATIONS.coupling - 2 - HUB_LENGTH, -HUB_RADIUS, HUB_LENGTH, 2 * HUB_RADIUS, BODY, 2),
  drawPath('M58 -22L76 -14H104V14H76L58 22Z', BODY),
  drawRect(102, -17, 6, 34, DETAIL, 1.5),
  drawPath('M12 -11H20L28 -17V17L20 11H12Z', BODY),
  drawRect(7, -19, 6, 38, DETAIL, 1.5),
  drawRect(26, -35, 34, 70, BODY, 15),
  drawRect(56, -27, 5, 54, DETAIL, 1.5),
];

const MOTOR_CORE: readonly Shape[] = [
  drawRect(168, -SHAFT_RADIUS, 42, 2 * SHAFT_RADIUS, DETAIL),
  drawRect(STATIONS.coupling + 2, -HUB_RADIUS, HUB_LENGTH, 2 * HUB_RADIUS, BODY, 2),
  drawPath('M222 -29Q210 -27 208 -11V11Q210 27 222 29Z', DETAIL),
  drawRect(221, -32, 99, 64, BODY, 3),
  drawPath([-25, -17, -9, 9, 17, 25].map((y) => `M227 ${y}H313`).join(''), THIN_LINE),
  drawPath('M319 -34H334Q346 -34 346 -20V20Q346 34 334 34H319Z', DETAIL),
];

const MOTOR_FEET_X = [STATIONS.front, STATIONS.rear];

function drawSideFoot(x: number, topY: number): Shape {
  return drawPath(`M${x - 6} ${topY}L${x - 9} ${BASE_Y - 5}h-5v5h28v-5h-5L${x + 6} ${topY}Z`, DETAIL);
}

function drawTopFeet(x: number, boltY: number): Shape[] {
  return [
    drawRect(x - 12, -boltY - 8, 24, 2 * boltY + 16, DETAIL, 3),
    ...[-boltY, boltY].map((y) => drawCircle(x, y, 3.5, { fill: 'machineOutline' })),
  ];
}

export const PUMP_SIDE: readonly Shape[] = [
  drawSideFoot(STATIONS.stationaryRear, 28),
  drawSideFoot(STATIONS.stationaryFront, 12),
  drawRect(34, -49, 18, 20, BODY),
  drawRect(27, -54, 32, 6, DETAIL, 1.5),
  ...PUMP_CORE,
];

export const MOTOR_SIDE: readonly Shape[] = [
  ...MOTOR_FEET_X.map((x) => drawSideFoot(x, 28)),
  drawRect(236, -44, 32, 14, DETAIL, 2),
  drawCircle(290, -37, 4.5, { stroke: 'machineOutline', strokeWidth: 2 }),
  ...MOTOR_CORE,
];

/** In the top view, negative y is to the right as seen from behind the motor. */
export const PUMP_TOP: readonly Shape[] = [
  ...drawTopFeet(STATIONS.stationaryRear, BOLT_Y),
  ...drawTopFeet(STATIONS.stationaryFront, 23),
  ...PUMP_CORE,
  drawCircle(43, 0, 15, DETAIL),
  drawCircle(43, 0, 8, BODY),
];

export const MOTOR_TOP: readonly Shape[] = [
  ...MOTOR_FEET_X.flatMap((x) => drawTopFeet(x, BOLT_Y)),
  ...MOTOR_CORE,
  drawRect(236, -15, 32, 30, DETAIL, 3),
];

const BASEPLATE: Shape = drawRect(16, BASE_Y, 324, 7, BODY, 1);

/** The aligned pump and motor on their baseplate, from y = -54 to y = 53. */
export const MACHINE_SIDE: readonly Shape[] = [BASEPLATE, ...PUMP_SIDE, ...MOTOR_SIDE];
