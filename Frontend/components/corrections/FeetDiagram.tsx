import type { ReactElement } from 'react';

import { useLengthUnit } from '../../hooks/useSettings';
import { createFeetDiagram, type FeetDiagramOptions } from '../../services/corrections/toolDiagrams';
import { Drawing } from '../diagram/Drawing';
import { Panel } from '../ui/Panel';
import { useLayout } from '../ui/useLayout';

export function FeetDiagram(options: Omit<FeetDiagramOptions, 'unit'>): ReactElement {
  const unit = useLengthUnit();
  return (
    <Panel isCompact isFilling={useLayout().isTwoPane}>
      <Drawing diagram={createFeetDiagram({ ...options, unit })} maxHeight={260} />
    </Panel>
  );
}
