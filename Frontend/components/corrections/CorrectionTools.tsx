import type { ReactElement } from 'react';

import { toolsText } from '../../services/i18n/corrections';
import { Section } from '../ui/Panel';
import { ToolList } from './ToolList';

export function CorrectionTools(): ReactElement {
  return (
    <Section title={toolsText.correctionTitle}>
      <ToolList tools={['shims', 'limits', 'lockedFeet', 'whatIf', 'targets', 'softFoot', 'preChecks']} />
    </Section>
  );
}
