import { getToleranceLimit } from '../alignment';
import { type Diagram, drawCircle, drawPath, drawRect, drawText, type Point, type Shape } from '../diagram/shapes';
import type { AlignmentStatus, CouplingKey, LengthUnit } from '../domain';
import { alignmentText, describeSign } from '../i18n/alignment';
import { formatDate } from '../i18n/dates';
import { historyText } from '../i18n/history';
import { describeStageValue, listStages } from '../report/verdict';
import type { MeasuredEntry } from './machineHistory';

const WIDTH = 320;
const HEIGHT = 180;
const PLOT_TOP = 34;
const PLOT_BOTTOM = 125;
/** With more jobs than this, only the first and the last are dated. */
const MAX_DATED_JOB_COUNT = 3;
const AXIS_TEXT = { fill: 'textMuted', fontSize: 13 } as const;

export function drawAsFoundMarker({ x, y }: Point, fill: AlignmentStatus): Shape {
  return drawPath(`M${x} ${y - 6.5}l6.5 6.5l-6.5 6.5l-6.5 -6.5Z`, { fill });
}

export function drawAsLeftMarker({ x, y }: Point): Shape {
  return drawCircle(x, y, 4, { fill: 'surface', stroke: 'text', strokeWidth: 2 });
}

export function drawToleranceBand(x: number, y: number, width: number, height: number): Shape[] {
  return [
    drawRect(x, y, width, height, { fill: 'okSoft', stroke: 'okSoft', strokeWidth: 0.5 }),
    drawPath(`M${x} ${y}h${width}M${x} ${y + height}h${width}`, { stroke: 'ok', strokeWidth: 0.75 }),
  ];
}

function drawDates(entries: readonly MeasuredEntry[]): Shape[] {
  const y = HEIGHT - 3;
  return entries.flatMap(({ timeMs }, index) => {
    const date = formatDate(timeMs);
    if (entries.length <= MAX_DATED_JOB_COUNT)
      return drawText(date, ((index + 0.5) * WIDTH) / entries.length, y, AXIS_TEXT);
    if (index === 0) return drawText(date, 0, y, { ...AXIS_TEXT, anchor: 'start' });
    return index === entries.length - 1 ? drawText(date, WIDTH, y, { ...AXIS_TEXT, anchor: 'end' }) : [];
  });
}

/**
 * Plots one deviation as found and as left for `entries`, oldest first, each against its own tolerance.
 * A solid line is the movement between two jobs and a dotted one a correction, so drift shows as a sawtooth.
 */
export function createTrendDiagram(entries: readonly MeasuredEntry[], key: CouplingKey, unit: LengthUnit): Diagram {
  const extremes = entries.flatMap(({ outcome, session }) => {
    const limit = getToleranceLimit(session.tolerance, key);
    return [limit, -limit, outcome.asFound.deviation[key], outcome.asLeft.deviation[key]];
  });
  const max = Math.max(...extremes);
  const range = max - Math.min(...extremes);
  const getY = (value: number): number => PLOT_TOP + ((max - value) / range) * (PLOT_BOTTOM - PLOT_TOP);
  const columnWidth = WIDTH / entries.length;

  const bands: Shape[] = [];
  const lines: Shape[] = [];
  const markers: Shape[] = [];
  let previousAsLeft: Point | null = null;
  for (const [index, { outcome, session }] of entries.entries()) {
    const limit = getToleranceLimit(session.tolerance, key);
    bands.push(...drawToleranceBand(index * columnWidth, getY(limit), columnWidth, getY(-limit) - getY(limit)));

    const centreX = (index + 0.5) * columnWidth;
    const asFound = { x: centreX - 7, y: getY(outcome.asFound.deviation[key]) };
    const asLeft =
      outcome.asLeftBasis === 'unverified' ? null : { x: centreX + 7, y: getY(outcome.asLeft.deviation[key]) };
    const getLineData = ({ x, y }: Point): string => `M${asFound.x} ${asFound.y}L${x} ${y}`;
    if (previousAsLeft) lines.push(drawPath(getLineData(previousAsLeft), { stroke: 'text', strokeWidth: 2 }));
    if (asLeft) {
      lines.push(drawPath(getLineData(asLeft), { stroke: 'borderStrong', dashArray: '2 3' }));
      markers.push(drawAsLeftMarker(asLeft));
    }
    const { magnitude, tone } = describeStageValue(listStages(outcome)[0], key, session.tolerance, unit);
    const labelY = asFound.y + (outcome.asFound.deviation[key] < 0 ? 19 : -10);
    markers.push(
      drawAsFoundMarker(asFound, tone),
      drawText(magnitude, asFound.x, labelY, { fill: tone, fontSize: 13, isBold: true }),
    );
    previousAsLeft = asLeft;
  }

  return {
    width: WIDTH,
    height: HEIGHT,
    label: historyText.formatChartLabel(alignmentText.couplingValue[key], entries.length),
    shapes: [
      ...bands,
      drawPath(`M0 ${getY(0)}H${WIDTH}`, { stroke: 'ok', strokeWidth: 0.5, dashArray: '8 3 2 3' }),
      drawPath(`M0 ${HEIGHT - 17}H${WIDTH}`, { stroke: 'border', strokeWidth: 1 }),
      drawText(describeSign(key, 1, unit), 0, 11, { ...AXIS_TEXT, anchor: 'start' }),
      drawText(describeSign(key, -1, unit), 0, HEIGHT - 22, { ...AXIS_TEXT, anchor: 'start' }),
      ...lines,
      ...markers,
      ...drawDates(entries),
    ],
  };
}
