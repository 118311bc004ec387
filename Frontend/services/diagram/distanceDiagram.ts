import { DISTANCE_KEYS, type DistanceKey, type Instrument } from '../domain';
import { alignmentText, getDistanceLabel } from '../i18n/alignment';
import { diagramText } from '../i18n/diagram';
import { FACE_RADIUS, FACE_X, getMeasuringPlanes, INSTRUMENT_SHAPES } from './instrumentParts';
import { BASE_Y, DIAGRAM_WIDTH, MACHINE_SIDE, STATIONS } from './machineParts';
import { type Diagram, drawCircle, drawPath, drawText, groupShapes, type Point, type Shape } from './shapes';

const UPPER_Y = -70;
const LOWER_Y = BASE_Y + 22;
const MARKER_RADIUS = 10;

/** The letter that links a distance's input to its dimension line. */
export function getDistanceLetter(key: DistanceKey, instrument: Instrument): string {
  const keys: readonly DistanceKey[] = DISTANCE_KEYS[instrument];
  return 'ABCD'.charAt(keys.indexOf(key));
}

interface Dimension {
  line: string;
  extensionLines: string;
  marker: Point;
}

function createAxialDimension(startX: number, endX: number, y: number): Dimension {
  const canFitMarker = endX - startX > 3 * MARKER_RADIUS;
  const getExtensionLine = (x: number): string => `M${x} ${y}V${x >= STATIONS.front ? BASE_Y - 5 : 0}`;
  return {
    line: `M${startX} ${y - 5}v10m0-5H${endX}m0-5v10`,
    extensionLines: getExtensionLine(startX) + getExtensionLine(endX),
    marker: { x: canFitMarker ? (startX + endX) / 2 : startX - MARKER_RADIUS - 4, y },
  };
}

function createDimension(key: DistanceKey, instrument: Instrument): Dimension {
  const { s, m } = getMeasuringPlanes(instrument);
  switch (key) {
    case 'sToM':
      return createAxialDimension(s, m, UPPER_Y);
    case 'couplingToM':
      return createAxialDimension(STATIONS.coupling, m, LOWER_Y);
    case 'mToFrontFeet':
      return createAxialDimension(m, STATIONS.front, LOWER_Y);
    case 'couplingToFrontFeet':
      return createAxialDimension(STATIONS.coupling, STATIONS.front, LOWER_Y);
    case 'frontToRearFeet':
      return createAxialDimension(STATIONS.front, STATIONS.rear, LOWER_Y);
    case 'faceDiameter':
      return {
        line: `M176 ${-FACE_RADIUS}h10m-5 0V${FACE_RADIUS}m-5 0h10`,
        extensionLines: `M${FACE_X} ${-FACE_RADIUS}H176M${FACE_X} ${FACE_RADIUS}H176`,
        marker: { x: 195, y: -17 },
      };
  }
}

function drawDimension(key: DistanceKey, instrument: Instrument, isHighlighted: boolean): Shape[] {
  const { line, extensionLines, marker } = createDimension(key, instrument);
  const stroke = isHighlighted ? 'accent' : 'borderStrong';
  return [
    drawPath(extensionLines, { stroke, strokeWidth: isHighlighted ? 1.5 : 0.75, dashArray: '3 2' }),
    drawPath(line, { stroke, strokeWidth: isHighlighted ? 3 : 1.25 }),
    drawCircle(marker.x, marker.y, MARKER_RADIUS, { stroke, fill: isHighlighted ? 'accent' : 'surface' }),
    drawText(getDistanceLetter(key, instrument), marker.x, marker.y + 4.5, {
      isBold: true,
      fill: isHighlighted ? 'onAccent' : 'text',
    }),
  ];
}

/** The machine with `instrument` mounted and a lettered dimension line for each of its distances. */
export function createDistanceDiagram(instrument: Instrument, highlightedKey: DistanceKey | null = null): Diagram {
  const keys: readonly DistanceKey[] = DISTANCE_KEYS[instrument];
  const dimensions = [
    ...keys.filter((key) => key !== highlightedKey).flatMap((key) => drawDimension(key, instrument, false)),
    ...(highlightedKey ? drawDimension(highlightedKey, instrument, true) : []),
  ];
  return {
    width: DIAGRAM_WIDTH,
    height: 162,
    label: highlightedKey
      ? diagramText.formatHighlighted(getDistanceLabel(highlightedKey, instrument))
      : diagramText.distances,
    shapes: [groupShapes('translate(3 82)', [...MACHINE_SIDE, ...dimensions, ...INSTRUMENT_SHAPES[instrument]])],
  };
}

/** The aligned machine with `instrument` mounted. */
export function createMachineDiagram(instrument: Instrument): Diagram {
  return {
    width: DIAGRAM_WIDTH,
    height: 114,
    label: diagramText.formatMachine(alignmentText.instrument[instrument]),
    shapes: [groupShapes('translate(3 59)', [...MACHINE_SIDE, ...INSTRUMENT_SHAPES[instrument]])],
  };
}
