import { getFootPositions } from '../alignment';
import { DIAGRAM_WIDTH, STATIONS } from '../diagram/machineParts';
import { computeFullScale, drawMachines, type PlaneDiagramOptions } from '../diagram/planeDiagram';
import { type Diagram, drawText, groupShapes, type TextStyle } from '../diagram/shapes';
import { PLANES, type ReportSnapshot } from '../domain';
import { alignmentText } from '../i18n/alignment';
import { diagramText } from '../i18n/diagram';
import { outcomeText } from '../i18n/report';
import { findAsFoundMeasurement } from '../session/sessionResults';
import { listStages } from './verdict';

interface StageDiagrams {
  title: string;
  /** The side view and the top view. */
  diagrams: Diagram[];
}

const AXIS_Y = 72;
const CAPTION: TextStyle = { fill: 'textMuted', fontSize: 13 };

/** Both views run from left to right, so that they have the same size on the page. */
function createLengthwiseView(options: PlaneDiagramOptions): Diagram {
  const label = alignmentText.view[options.plane];
  // Seen from above with the pump on the left, the right-hand side is at the top.
  const [upperLabel, lowerLabel] =
    options.plane === 'vertical' ? [outcomeText.high, outcomeText.low] : [diagramText.right, diagramText.left];
  const shapes = [
    ...drawMachines(options),
    drawText(label, 0, 12 - AXIS_Y, { ...CAPTION, anchor: 'start' }),
    drawText(upperLabel, STATIONS.coupling, -40, CAPTION),
    drawText(lowerLabel, STATIONS.coupling, 50, CAPTION),
  ];
  return { width: DIAGRAM_WIDTH, height: 2 * AXIS_Y, label, shapes: [groupShapes(`translate(0 ${AXIS_Y})`, shapes)] };
}

/** Draws the machine as found and as left, on one scale. Returns an empty list for a job without a measurement. */
export function createStageDiagrams({ session, outcome, lengthUnit }: ReportSnapshot): StageDiagrams[] {
  const asFoundMeasurement = findAsFoundMeasurement(session);
  const lastMeasurement = session.measurements.at(-1);
  if (!outcome || !asFoundMeasurement || !lastMeasurement) return [];
  const { tolerance } = session;
  const [asFound, asLeft] = listStages(outcome);
  const stages = [
    { ...asFound, feet: getFootPositions(asFoundMeasurement.distances) },
    { ...asLeft, feet: getFootPositions(lastMeasurement.distances) },
  ];
  const fullScaleMm = Math.max(...stages.map(({ result, feet }) => computeFullScale([result], tolerance, feet)));
  return stages.map(({ title, result, feet, isMeasured }) => {
    const options = { result, tolerance, feet, unit: lengthUnit, fullScaleMm, isNeutral: !isMeasured };
    return { title, diagrams: PLANES.map((plane) => createLengthwiseView({ ...options, plane })) };
  });
}
