import type { ColorName } from './palette';

export interface PathStyle {
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  dashArray?: string;
  opacity?: number;
}

export interface TextStyle {
  fill?: ColorName;
  fontSize?: number;
  isBold?: boolean;
  anchor?: 'start' | 'middle' | 'end';
}

export type Shape =
  | ({ kind: 'path'; data: string } & PathStyle)
  | ({ kind: 'text'; text: string; x: number; y: number } & Required<TextStyle>)
  | { kind: 'group'; transform: string; children: readonly Shape[] };

/** A drawing that both the screens and the PDF render. */
export interface Diagram {
  width: number;
  height: number;
  /** Text alternative for assistive technology. */
  label: string;
  shapes: readonly Shape[];
}

export interface Point {
  x: number;
  y: number;
}

export function drawPath(data: string, style: PathStyle): Shape {
  return { kind: 'path', data, ...style };
}

/** `y` is the baseline. */
export function drawText(text: string, x: number, y: number, style: TextStyle = {}): Shape {
  return { kind: 'text', text, x, y, fill: 'text', fontSize: 13, isBold: false, anchor: 'middle', ...style };
}

export function groupShapes(transform: string, children: readonly Shape[]): Shape {
  return { kind: 'group', transform, children };
}

export function drawRect(x: number, y: number, width: number, height: number, style: PathStyle, radius = 0): Shape {
  const getCorner = (dx: number, dy: number): string =>
    radius > 0 ? `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}` : '';
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return drawPath(
    `M${x + radius} ${y}h${innerWidth}${getCorner(1, 1)}v${innerHeight}${getCorner(-1, 1)}` +
      `h${-innerWidth}${getCorner(-1, -1)}v${-innerHeight}${getCorner(1, -1)}Z`,
    style,
  );
}

export function drawCircle(x: number, y: number, radius: number, style: PathStyle): Shape {
  const arc = `a${radius} ${radius} 0 1 0`;
  return drawPath(`M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`, style);
}

const ARROW_ROTATIONS_DEG = { up: 0, right: 90, down: 180, left: 270 };

/** A block arrow, 26 units long, centred on `x` and `y`. */
export function drawArrow(x: number, y: number, direction: keyof typeof ARROW_ROTATIONS_DEG, fill: ColorName): Shape {
  return groupShapes(`translate(${x} ${y}) rotate(${ARROW_ROTATIONS_DEG[direction]})`, [
    drawPath('M0 -13L11 0H4.5V13H-4.5V0H-11Z', { fill }),
  ]);
}

export interface PathAttributes {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeLinejoin: 'round';
  strokeDasharray?: string;
  opacity?: number;
}

export function getPathAttributes(
  shape: Extract<Shape, { kind: 'path' }>,
  palette: Record<ColorName, string>,
): PathAttributes {
  return {
    d: shape.data,
    fill: shape.fill ? palette[shape.fill] : 'none',
    stroke: shape.stroke ? palette[shape.stroke] : 'none',
    strokeWidth: shape.strokeWidth ?? 1.25,
    strokeLinejoin: 'round',
    strokeDasharray: shape.dashArray,
    opacity: shape.opacity,
  };
}
