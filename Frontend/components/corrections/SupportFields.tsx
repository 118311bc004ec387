import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import type { LimitField, StationaryDistanceFields } from '../../services/corrections/limitsForm';
import { getFullSupportLabel } from '../../services/corrections/summary';
import { createSupportDiagram } from '../../services/corrections/toolDiagrams';
import type { FormTexts } from '../../services/corrections/toolForm';
import { limitsText } from '../../services/i18n/corrections';
import { Drawing } from '../diagram/Drawing';
import { Panel, Section } from '../ui/Panel';
import { useLayout } from '../ui/useLayout';
import { ScenarioFacts } from './ScenarioBriefing';
import { FieldRow, ToolField } from './ToolField';

export function SupportDiagram({ showsStationaryDistances }: { showsStationaryDistances?: boolean }): ReactElement {
  return (
    <Panel isFilling={useLayout().isTwoPane}>
      <Drawing diagram={createSupportDiagram(showsStationaryDistances)} maxHeight={200} />
    </Panel>
  );
}

export function LimitFields({
  control,
  fields,
}: {
  control: Control<FormTexts>;
  fields: LimitField[];
}): ReactElement[] {
  return [...new Set(fields.map(({ support }) => support))].map((support) => {
    const title = getFullSupportLabel(support);
    const [shimsField, ...roomFields] = fields
      .filter((field) => field.support === support)
      .map((field) => <ToolField key={field.name} control={control} field={field} groupLabel={title} />);
    return (
      <Section key={support} title={title}>
        {shimsField}
        <FieldRow>{roomFields}</FieldRow>
      </Section>
    );
  });
}

interface StationaryDistanceSectionProps {
  control: Control<FormTexts>;
  fields: StationaryDistanceFields;
  hint: string;
}

export function StationaryDistanceSection({ control, fields, hint }: StationaryDistanceSectionProps): ReactElement {
  return (
    <Section title={limitsText.stationaryDistancesTitle} hint={hint}>
      <ScenarioFacts topic="stationaryDistances" />
      <ToolField control={control} field={fields.couplingToFrontFeet} />
      <ToolField control={control} field={fields.frontToRearFeet} />
    </Section>
  );
}
