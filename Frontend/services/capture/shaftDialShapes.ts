import { toRadians } from '../alignment';
import type { ColorName } from '../diagram/palette';
import { drawCircle, drawPath, drawRect, drawText, groupShapes, type Point, type Shape } from '../diagram/shapes';
import type { Sector } from './sampleTrace';

export const DIAL_SIZE = 200;
const CENTER = DIAL_SIZE / 2;
const TRACK_RADIUS = 70;
const TRACK_WIDTH = 9;
const LABEL_RADIUS = 91;
const SHAFT_RADIUS = 17;
const MARKER_RADIUS = 10;

function getDialPoint(angleDeg: number, radius: number): Point {
  return { x: CENTER + radius * Math.sin(toRadians(angleDeg)), y: CENTER - radius * Math.cos(toRadians(angleDeg)) };
}

export function drawSector({ startDeg, endDeg }: Sector, stroke: ColorName): Shape {
  const arcDeg = Math.min(endDeg - startDeg, 360);
  // One SVG arc cannot close a circle, and an arc of exactly 180° has an ill-conditioned centre.
  const points = [0, 1, 2, 3].map((third) => getDialPoint(startDeg + (arcDeg * third) / 3, TRACK_RADIUS));
  const data = points.map(({ x, y }) => `${x} ${y}`).join(`A${TRACK_RADIUS} ${TRACK_RADIUS} 0 0 1 `);
  return drawPath(`M${data}`, { stroke, strokeWidth: TRACK_WIDTH });
}

function drawHourMark(hour: number): Shape {
  if (hour % 3 === 0) {
    const { x, y } = getDialPoint(hour * 30, LABEL_RADIUS);
    return drawText(String(hour), x, y + 4.5, { fill: 'textMuted', isBold: true });
  }
  const [inner, outer] = [getDialPoint(hour * 30, 81), getDialPoint(hour * 30, 87)];
  return drawPath(`M${inner.x} ${inner.y}L${outer.x} ${outer.y}`, { stroke: 'borderStrong' });
}

export function drawDialFace(): Shape[] {
  return [
    drawCircle(CENTER, CENTER, TRACK_RADIUS, { stroke: 'border', strokeWidth: TRACK_WIDTH }),
    drawCircle(CENTER, CENTER, SHAFT_RADIUS, { stroke: 'machineOutline', fill: 'machineBody' }),
    ...Array.from({ length: 12 }, (_, index) => drawHourMark(index + 1)),
  ];
}

/** The shaft with its bracket and unit at 12 o'clock, around the origin. */
export function drawMountedUnit(): Shape[] {
  const outline = { stroke: 'machineOutline' } as const;
  return [
    drawRect(-10, -56, 3, 34, { ...outline, fill: 'machineDetail' }),
    drawRect(7, -56, 3, 34, { ...outline, fill: 'machineDetail' }),
    drawCircle(0, 0, 20.5, { ...outline, fill: 'machineDetail' }),
    drawPath('M-16 -10V-26H16V-10L0 -20Z', { ...outline, fill: 'machineDetail' }),
    drawCircle(0, 0, SHAFT_RADIUS, { ...outline, fill: 'machineBody' }),
    drawPath('M-5 0H5M0 -5V5', outline),
    drawRect(-15, -52, 30, 19, { fill: 'text' }, 3),
    drawPath('M-9 -42.5H9', { stroke: 'laser', strokeWidth: 2.5 }),
    drawPath('M0 -64L5 -54H-5Z', { fill: 'text' }),
  ];
}

export function rotateOnDial(shapes: readonly Shape[], angleDeg: number): Shape {
  return groupShapes(`translate(${CENTER} ${CENTER}) rotate(${angleDeg})`, shapes);
}

function translateToTrack(angleDeg: number, shapes: readonly Shape[]): Shape {
  const { x, y } = getDialPoint(angleDeg, TRACK_RADIUS);
  return groupShapes(`translate(${x} ${y})`, shapes);
}

export function drawCheckMark(angleDeg: number): Shape {
  return translateToTrack(angleDeg, [
    drawCircle(0, 0, MARKER_RADIUS, { fill: 'ok', stroke: 'surface' }),
    drawPath('M-5 0L-1.5 3.5L5 -3.5', { stroke: 'surface', strokeWidth: 2.25 }),
  ]);
}

export function drawTargetMark(angleDeg: number): Shape {
  return translateToTrack(angleDeg, [
    drawCircle(0, 0, MARKER_RADIUS, { fill: 'surface', stroke: 'accent', strokeWidth: 2.5 }),
    drawCircle(0, 0, 4, { fill: 'accent' }),
  ]);
}
