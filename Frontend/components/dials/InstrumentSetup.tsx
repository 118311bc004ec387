import type { ReactElement } from 'react';

import { createMountingDiagram, createViewpointDiagram } from '../../services/dials/dialDiagrams';
import { DEFAULT_DIAL_MOUNTING, type Instrument } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { instrumentText } from '../../services/i18n/dials';
import { Drawing } from '../diagram/Drawing';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { NumberedSteps } from './NumberedSteps';
import { SagInstructions } from './SagInstructions';

/** How to mount an instrument other than the laser kit. */
export function InstrumentSetup({ instrument }: { instrument: Exclude<Instrument, 'laser'> }): ReactElement {
  const isTyped = instrument === 'typed';
  return (
    <Panel>
      <Text variant="heading" headingLevel={2}>
        {alignmentText.instrument[instrument]}
      </Text>
      {!isTyped && <Drawing diagram={createMountingDiagram(instrument, DEFAULT_DIAL_MOUNTING)} />}
      <NumberedSteps steps={instrumentText.steps[instrument]} />
      <Drawing diagram={createViewpointDiagram()} />
      {!isTyped && <SagInstructions />}
    </Panel>
  );
}
