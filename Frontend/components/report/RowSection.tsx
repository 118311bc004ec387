import type { ReactElement } from 'react';

import type { ReportRow } from '../../services/report/reportSection';
import { ValueRow } from '../ui/ListRow';
import { PanelList, Section } from '../ui/Panel';

interface RowSectionProps {
  title: string;
  hint?: string;
  rows: readonly ReportRow[];
}

export function RowSection({ rows, ...sectionProps }: RowSectionProps): ReactElement {
  return (
    <Section {...sectionProps}>
      <PanelList>
        {rows.map((row, index) => (
          <ValueRow key={index} {...row} />
        ))}
      </PanelList>
    </Section>
  );
}
