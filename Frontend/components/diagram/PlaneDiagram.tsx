import type { ReactElement } from 'react';

import { useLengthUnit } from '../../hooks/useSettings';
import { createPlaneDiagram, type PlaneDiagramOptions } from '../../services/diagram/planeDiagram';
import { Drawing } from './Drawing';

export function PlaneDiagram({
  maxHeight,
  ...options
}: Omit<PlaneDiagramOptions, 'unit'> & { maxHeight?: number }): ReactElement {
  const unit = useLengthUnit();
  return <Drawing diagram={createPlaneDiagram({ ...options, unit })} maxHeight={maxHeight} />;
}
