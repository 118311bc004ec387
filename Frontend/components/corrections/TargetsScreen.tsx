import { type ReactElement, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { needsStationaryDistances } from '../../services/alignment';
import { describeTargetPreview } from '../../services/corrections/summary';
import { createTargetForm, TARGET_KINDS, type TargetInput } from '../../services/corrections/targetForm';
import { parseForm } from '../../services/corrections/toolForm';
import { commonText } from '../../services/i18n/common';
import { targetText, toolsText } from '../../services/i18n/corrections';
import { getPresentCorrectionData } from '../../services/session/correctionProgress';
import { Button } from '../ui/Button';
import { RadioRow, ValueRow } from '../ui/ListRow';
import { PanelList, Section } from '../ui/Panel';
import { useLayout } from '../ui/useLayout';
import { StationaryDistanceSection, SupportDiagram } from './SupportFields';
import { CouplingTargetFields, GrowthFields, TemperatureFields } from './TargetFields';
import { ToolField } from './ToolField';
import { ToolScreen } from './ToolScreen';
import { useToolForm } from './useToolForm';

export function TargetsScreen(): ReactElement {
  const { session, dispatchEvent } = useSession();
  const unit = useLengthUnit();
  const { isTwoPane } = useLayout();
  const [form] = useState(() => createTargetForm(session.correctionSetup, unit));
  const state = useToolForm(form);
  const { control, texts, value, setText, submitForm } = state;

  const needsDistances = needsStationaryDistances(parseForm({ buildValue: form.readTarget }, texts).value);
  const diagram = <SupportDiagram showsStationaryDistances={needsDistances} />;
  const preview = (value ? describeTargetPreview(value, session.distances, unit) : []).map(({ title, rows }) => (
    <Section key={title} title={title}>
      <PanelList>
        {rows?.map((row) => (
          <ValueRow key={row.label} {...row} />
        ))}
      </PanelList>
    </Section>
  ));

  /** Shims fitted for the earlier target are recorded first, so that the plan is free to change them. */
  function saveTarget(input: TargetInput): Promise<void> {
    const { setup, log } = getPresentCorrectionData(session);
    return dispatchEvent({ type: 'correctionDataChanged', setup: { ...setup, ...input }, log });
  }

  return (
    <ToolScreen
      title={toolsText.targets}
      mode="form"
      aside={
        isTwoPane && (
          <>
            {diagram}
            {preview}
          </>
        )
      }
      footer={<Button variant="primary" label={commonText.save} onPress={() => submitForm(saveTarget)} />}
    >
      <PanelList role="radiogroup" aria-label={targetText.kindLabel}>
        {TARGET_KINDS.map((kind) => (
          <RadioRow
            key={kind}
            title={targetText.kind[kind]}
            subtitle={targetText.kindHint[kind]}
            isChecked={texts.kind === kind}
            onPress={() => setText('kind', kind)}
          />
        ))}
      </PanelList>
      {!isTwoPane && (texts.kind === 'growth' || texts.kind === 'temperature') && diagram}
      {texts.kind === 'coupling' && <CouplingTargetFields form={form} state={state} />}
      {texts.kind === 'growth' && <GrowthFields form={form} state={state} />}
      {texts.kind === 'temperature' && <TemperatureFields form={form} state={state} />}
      {needsDistances && (
        <StationaryDistanceSection control={control} fields={form.distanceFields} hint={targetText.tiltHint} />
      )}
      {!isTwoPane && preview}
      <Section title={targetText.gapTitle}>
        <ToolField control={control} field={form.diameterField} hint={targetText.couplingDiameterHint} />
      </Section>
    </ToolScreen>
  );
}
