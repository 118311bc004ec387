import { getFootPositions } from '../alignment';
import { computeFullScale, createPlaneDiagram } from '../diagram/planeDiagram';
import type { Diagram } from '../diagram/shapes';
import { PLANES, type ReportSnapshot } from '../domain';
import { findAsFoundMeasurement } from '../session/sessionResults';
import { listStages } from './verdict';

interface StageDiagrams {
  title: string;
  /** The side view and the top view. */
  diagrams: Diagram[];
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
    const options = { result, tolerance, feet, unit: lengthUnit, fullScaleMm, isNeutral: !isMeasured, moves: [] };
    return { title, diagrams: PLANES.map((plane) => createPlaneDiagram({ ...options, plane, isCompact: true })) };
  });
}
