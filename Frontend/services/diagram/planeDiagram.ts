import {
  ANGULARITY_BASE_MM,
  type FootMove,
  type FootPositions,
  getPlaneStatus,
  listFootMoves,
  type SupportMove,
  toDegrees,
} from '../alignment';
import { type AlignmentResult, type LengthUnit, type Plane, PLANE_KEYS, PLANES, type Tolerance } from '../domain';
import { alignmentText, describeFootMove, getSupportLabel } from '../i18n/alignment';
import { diagramText } from '../i18n/diagram';
import { formatLength } from '../units';
import { DIAGRAM_WIDTH, MOTOR_SIDE, MOTOR_TOP, PUMP_SIDE, PUMP_TOP, STATIONS } from './machineParts';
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
  type TextStyle,
} from './shapes';

export interface PlaneDiagramOptions {
  plane: Plane;
  result: AlignmentResult;
  tolerance: Tolerance;
  feet: FootPositions;
  unit: LengthUnit;
  /** The deviation drawn at full deflection. Fix it with `computeFullScale` to compare or animate diagrams. */
  fullScaleMm?: number;
  /** Defaults to the moves that remove the deviation; an empty list draws none. */
  moves?: readonly SupportMove[];
  /** Draws the centreline without a status colour, for estimated or stale values. */
  isNeutral?: boolean;
  /** Omits the amounts and the legend, for a screen that shows the moves in large type. */
  isCompact?: boolean;
  /** Draws the top view at a larger scale, for a pane with height to spare. */
  isTall?: boolean;
}

const FULL_DEFLECTION = 17;
/** Moves the amounts of two neighbouring foot pairs apart. */
const LABEL_SPREAD = 9;
const LINE_END_X = 354;
const MOTOR_SPAN = STATIONS.rear - STATIONS.coupling;
const BAND: PathStyle = { fill: 'ok', opacity: 0.22 };
const CAPTION: TextStyle = { fill: 'textMuted', fontSize: 13 };
const AMOUNT: TextStyle = { isBold: true, fontSize: 14 };

function getBandHalfWidth(tolerance: Tolerance, axialMm: number): number {
  return tolerance.offsetMm + (tolerance.angleMmPer100 / ANGULARITY_BASE_MM) * axialMm;
}

/** The smallest `fullScaleMm` that holds the tolerance band and every one of `results`, in both planes. */
export function computeFullScale(
  results: readonly AlignmentResult[],
  tolerance: Tolerance,
  feet: FootPositions,
): number {
  const magnitudes = results.flatMap(({ deviation }) =>
    PLANES.flatMap((plane) => [deviation[PLANE_KEYS[plane].offset], deviation[PLANE_KEYS[plane].rear]].map(Math.abs)),
  );
  return Math.max(getBandHalfWidth(tolerance, feet.rearMm), ...magnitudes);
}

/**
 * Deflections of the drawn centreline at the coupling and the rear feet, in mm. The drawing's proportions
 * differ from the machine's, so a zero crossing is moved to keep the sign of the front feet as well.
 */
export function computeDrawnLine(
  offsetMm: number,
  rearMm: number,
  feet: FootPositions,
): { couplingMm: number; rearMm: number } {
  if (offsetMm * rearMm >= 0) return { couplingMm: offsetMm, rearMm };
  const crossing = offsetMm / (offsetMm - rearMm);
  const front = feet.frontMm / feet.rearMm;
  const drawnFront = (STATIONS.front - STATIONS.coupling) / MOTOR_SPAN;
  const drawnCrossing =
    crossing <= front ? (crossing / front) * drawnFront : 1 - ((1 - crossing) / (1 - front)) * (1 - drawnFront);
  const riseMm = rearMm - offsetMm;
  return { couplingMm: -riseMm * drawnCrossing, rearMm: riseMm * (1 - drawnCrossing) };
}

/** Both machines with the movable one displaced; positive values are toward negative y. */
export function drawMachines({ plane, result, tolerance, feet, fullScaleMm, isNeutral }: PlaneDiagramOptions): Shape[] {
  const keys = PLANE_KEYS[plane];
  const line = computeDrawnLine(result.deviation[keys.offset], result.deviation[keys.rear], feet);
  const scaleMm = fullScaleMm ?? computeFullScale([result], tolerance, feet);
  const scale = FULL_DEFLECTION / Math.max(scaleMm, Math.abs(line.couplingMm), Math.abs(line.rearMm));
  const tiltDeg = -toDegrees(Math.atan2((line.rearMm - line.couplingMm) * scale, MOTOR_SPAN));
  const displacement = `translate(0 ${(-line.couplingMm * scale).toFixed(1)}) rotate(${tiltDeg.toFixed(1)} ${STATIONS.coupling} 0)`;

  const nearWidth = (getBandHalfWidth(tolerance, 0) * scale).toFixed(1);
  const farWidth = (
    getBandHalfWidth(tolerance, (feet.rearMm * (LINE_END_X - STATIONS.coupling)) / MOTOR_SPAN) * scale
  ).toFixed(1);
  const stroke = isNeutral ? 'inconclusive' : getPlaneStatus(result, plane);
  return [
    ...(plane === 'vertical' ? PUMP_SIDE : PUMP_TOP),
    groupShapes(displacement, plane === 'vertical' ? MOTOR_SIDE : MOTOR_TOP),
    drawPath(
      `M${STATIONS.coupling} -${nearWidth}L${LINE_END_X} -${farWidth}V${farWidth}L${STATIONS.coupling} ${nearWidth}Z`,
      BAND,
    ),
    drawPath(`M0 0H${LINE_END_X}`, { stroke: 'text', strokeWidth: 1, dashArray: '9 3 2 3' }),
    groupShapes(displacement, [drawPath(`M${STATIONS.coupling} 0H${LINE_END_X}`, { stroke, strokeWidth: 3.5 })]),
  ];
}

function drawLegend(x: number, y: number): Shape[] {
  return [
    drawRect(x, y - 10, 16, 11, BAND, 2),
    drawText(diagramText.toleranceBand, x + 22, y, { ...CAPTION, anchor: 'start' }),
  ];
}

function formatAmount(move: FootMove, unit: LengthUnit): string {
  return move.direction === 'none' ? alignmentText.moveAction.none : formatLength(move.amountMm, unit);
}

type Layout = Pick<Diagram, 'height' | 'shapes'>;

function layOutSideView(options: PlaneDiagramOptions, moves: readonly SupportMove[]): Layout {
  const axisY = 64;
  const arrowY = axisY + 80;
  const shapes = [groupShapes(`translate(3 ${axisY})`, drawMachines(options))];
  const midpointX = moves.reduce((sum, { support }) => sum + STATIONS[support], 0) / moves.length;
  for (const { support, move } of moves) {
    const x = STATIONS[support] + 3;
    const labelX = x + Math.sign(STATIONS[support] - midpointX) * LABEL_SPREAD;
    if (move.direction !== 'none') shapes.push(drawArrow(x, arrowY, move.direction, 'accent'));
    if (!options.isCompact) shapes.push(drawText(formatAmount(move, options.unit), labelX, arrowY + 29, AMOUNT));
  }
  const height = moves.length > 0 ? arrowY + (options.isCompact ? 15 : 34) : arrowY - 6;
  if (!options.isCompact) shapes.push(...drawLegend(10, height - 5));
  return { height, shapes };
}

/** The pump is at the top, so that left and right on the screen are the viewer's left and right. */
function layOutTopView(options: PlaneDiagramOptions, moves: readonly SupportMove[]): Layout {
  const centerX = DIAGRAM_WIDTH / 2;
  const axialScale = (options.isCompact ? 0.4 : 0.54) * (options.isTall ? 1.8 : 1);
  const lateralScale = axialScale * 1.25;
  const viewerY = LINE_END_X * axialScale + 10;
  const shapes = [
    groupShapes(`translate(${centerX} 0) rotate(90) scale(${axialScale} ${lateralScale})`, drawMachines(options)),
    drawRect(centerX - 14, viewerY - 2, 28, 9, { fill: 'textMuted' }, 4.5),
    drawCircle(centerX, viewerY, 6.5, { fill: 'textMuted', stroke: 'surface', strokeWidth: 1.5 }),
    drawText(diagramText.viewer, centerX + 22, viewerY + 6, { ...CAPTION, anchor: 'start' }),
    drawText(diagramText.left, centerX - 60, STATIONS.coupling * axialScale + 4, {
      ...CAPTION,
      isBold: true,
      anchor: 'end',
    }),
    drawText(diagramText.right, centerX + 60, STATIONS.coupling * axialScale + 4, {
      ...CAPTION,
      isBold: true,
      anchor: 'start',
    }),
  ];
  for (const { support, move } of moves) {
    const y = STATIONS[support] * axialScale;
    const side = move.direction === 'left' ? -1 : 1;
    const arrowX = centerX + side * (70 * lateralScale + 16);
    if (move.direction !== 'none') shapes.push(drawArrow(arrowX, y, move.direction, 'accent'));
    if (!options.isCompact) {
      shapes.push(
        drawText(formatAmount(move, options.unit), arrowX + side * 20, y + 5, {
          ...AMOUNT,
          anchor: side < 0 ? 'end' : 'start',
        }),
      );
    }
  }
  if (!options.isCompact) shapes.push(...drawLegend(10, viewerY + 6));
  return { height: viewerY + 11, shapes };
}

/** The side or top view: the exaggerated deviation of the motor, the tolerance band, and the move at each foot. */
export function createPlaneDiagram(options: PlaneDiagramOptions): Diagram {
  const { plane, result, unit, moves = listFootMoves(result.deviation, plane, unit) } = options;
  const supports = moves.map(({ support }) => support);
  const descriptions = moves.map(
    ({ support, move }) => `${getSupportLabel(support, supports)}: ${describeFootMove(move, unit)}`,
  );
  return {
    width: DIAGRAM_WIDTH,
    label: [alignmentText.view[plane], ...descriptions].join('. '),
    ...(plane === 'vertical' ? layOutSideView(options, moves) : layOutTopView(options, moves)),
  };
}
