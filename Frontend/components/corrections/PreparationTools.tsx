import type { ReactElement } from 'react';

import { toolsText } from '../../services/i18n/corrections';
import { Section } from '../ui/Panel';
import { ToolList } from './ToolList';

export function PreparationTools(): ReactElement {
  return (
    <Section title={toolsText.preparationTitle}>
      <ToolList tools={['preChecks', 'softFoot', 'targets', 'limits']} />
    </Section>
  );
}
