import type { ReactElement } from 'react';

import { useLengthUnit } from '../../hooks/useSettings';
import { MATERIALS } from '../../services/alignment';
import { describeGrowth } from '../../services/corrections/summary';
import { MACHINE_ROLES, type TargetForm, type TargetInput } from '../../services/corrections/targetForm';
import type { FormField, FormTexts } from '../../services/corrections/toolForm';
import { COUPLING_KEYS, SUPPORTS } from '../../services/domain';
import { alignmentText, describeSign } from '../../services/i18n/alignment';
import { targetText, toolsText } from '../../services/i18n/corrections';
import { Section } from '../ui/Panel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ScenarioFacts } from './ScenarioBriefing';
import { FieldRow, ToolField } from './ToolField';
import type { ToolFormState } from './useToolForm';

interface TargetFieldsProps {
  form: TargetForm;
  state: ToolFormState<TargetInput>;
}

/** Repeats a signed input in words. */
function describeInput(
  field: FormField,
  texts: FormTexts,
  describeValue: (value: number) => string,
): string | undefined {
  const { value } = field.validateText(texts[field.name] ?? '');
  return value === undefined ? undefined : describeValue(value);
}

export function CouplingTargetFields({ form, state: { control, texts } }: TargetFieldsProps): ReactElement {
  const unit = useLengthUnit();
  return (
    <Section title={targetText.kind.coupling} hint={`${targetText.couplingHint} ${alignmentText.viewpoint}`}>
      {COUPLING_KEYS.map((key) => {
        const field = form.couplingFields[key];
        const hint = describeInput(field, texts, (value) => describeSign(key, value, unit));
        return <ToolField key={key} control={control} field={field} placeholder="0" hint={hint} />;
      })}
    </Section>
  );
}

export function GrowthFields({ form, state: { control, texts } }: TargetFieldsProps): ReactElement {
  const unit = useLengthUnit();
  return (
    <Section title={targetText.kind.growth} hint={targetText.growthHint}>
      {SUPPORTS.map((support) => {
        const field = form.growthFields[support];
        const hint = describeInput(field, texts, (growthMm) => describeGrowth(growthMm, unit));
        return <ToolField key={support} control={control} field={field} hint={hint} />;
      })}
    </Section>
  );
}

export function TemperatureFields({ form, state: { control, texts, setText } }: TargetFieldsProps): ReactElement[] {
  const materialOptions = [...MATERIALS, 'other' as const].map((value) => ({
    value,
    label: targetText.material[value],
  }));
  return MACHINE_ROLES.map((role) => {
    const title = alignmentText[`${role}Machine`];
    const { materialName, numbers } = form.thermalFields[role];
    const renderField = (field: FormField, hint?: string): ReactElement => (
      <ToolField control={control} field={field} groupLabel={title} hint={hint} />
    );
    return (
      <Section key={role} title={title}>
        <ScenarioFacts topic={role} />
        <SegmentedControl<string>
          label={toolsText.formatFieldLabel(title, targetText.materialLabel)}
          options={materialOptions}
          value={texts[materialName] ?? ''}
          onChange={(material) => setText(materialName, material)}
        />
        {texts[materialName] === 'other' && renderField(numbers.expansionPpmPerK, targetText.expansionHint)}
        <FieldRow>
          {renderField(numbers.heightMm)}
          {renderField(numbers.coldCelsius)}
        </FieldRow>
        <FieldRow>
          {renderField(numbers.frontHotCelsius)}
          {renderField(numbers.rearHotCelsius)}
        </FieldRow>
      </Section>
    );
  });
}
