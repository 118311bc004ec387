import { type Diagram, drawPath, type Point } from '../diagram/shapes';
import { SIGNATURE_SIZE } from '../domain';
import { reportText } from '../i18n/report';

export type Stroke = readonly Point[];

/** In pad coordinates (dp). Anything smaller is an accidental touch. */
const MIN_SIGNATURE_EXTENT = 24;
const MIN_POINT_SPACING = 1.5;
const MAX_SCALE = 2.5;
const STROKE_WIDTH = 4;
const PADDING = 2 * STROKE_WIDTH;

/** Extends the last stroke. Returns `strokes` itself while the finger rests. */
export function appendPoint(strokes: readonly Stroke[], point: Point): readonly Stroke[] {
  const stroke = strokes.at(-1) ?? [];
  const previous = stroke.at(-1);
  if (previous && Math.hypot(point.x - previous.x, point.y - previous.y) < MIN_POINT_SPACING) return strokes;
  return [...strokes.slice(0, -1), [...stroke, point]];
}

function formatPoint({ x, y }: Point): string {
  return `${Number(x.toFixed(1))} ${Number(y.toFixed(1))}`;
}

/** Returns SVG path data that rounds each vertex of `stroke`. A single point gives a dot. */
export function buildStrokePath(stroke: Stroke): string {
  return stroke
    .map((point, index) => {
      const next = stroke[index + 1];
      if (index === 0)
        return next ? `M${formatPoint(point)}` : `M${formatPoint(point)}L${formatPoint({ ...point, x: point.x + 1 })}Z`;
      if (!next) return `L${formatPoint(point)}`;
      return `Q${formatPoint(point)} ${formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`;
    })
    .join('');
}

function measureAxis(strokes: readonly Stroke[], axis: keyof Point): { center: number; extent: number } {
  const coordinates = strokes.flat().map((point) => point[axis]);
  const min = coordinates.reduce((lowest, value) => Math.min(lowest, value), Infinity);
  const max = coordinates.reduce((highest, value) => Math.max(highest, value), -Infinity);
  return { center: (min + max) / 2, extent: max - min };
}

export function meetsMinimumSignatureSize(strokes: readonly Stroke[]): boolean {
  return Math.max(measureAxis(strokes, 'x').extent, measureAxis(strokes, 'y').extent) >= MIN_SIGNATURE_EXTENT;
}

/** Centres `strokes` in `SIGNATURE_SIZE`, keeping their proportions. */
export function buildSignaturePath(strokes: readonly Stroke[]): string {
  const horizontal = measureAxis(strokes, 'x');
  const vertical = measureAxis(strokes, 'y');
  const { width, height } = SIGNATURE_SIZE;
  const scale = Math.min(
    MAX_SCALE,
    (width - 2 * PADDING) / horizontal.extent,
    (height - 2 * PADDING) / vertical.extent,
  );
  const transformPoint = ({ x, y }: Point): Point => ({
    x: width / 2 + (x - horizontal.center) * scale,
    y: height / 2 + (y - vertical.center) * scale,
  });
  return strokes.map((stroke) => buildStrokePath(stroke.map(transformPoint))).join('');
}

export function createSignatureDiagram(signatureSvg: string): Diagram {
  const shapes = [drawPath(signatureSvg, { stroke: 'text', strokeWidth: STROKE_WIDTH })];
  return { ...SIGNATURE_SIZE, label: reportText.signature, shapes };
}
