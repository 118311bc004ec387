import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useIsTyping } from '../../hooks/useIsTyping';
import { useManualEntry } from '../../hooks/useManualEntry';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { evaluateManualSource } from '../../services/alignment';
import { createViewpointDiagram } from '../../services/dials/dialDiagrams';
import { isBlankText } from '../../services/dials/readingInput';
import { getTypedQuantity, restoreTypedEntry, validateTypedEntry } from '../../services/dials/typedEntry';
import {
  COUPLING_KEYS,
  type CouplingKey,
  type DirectedText,
  type InstrumentDistances,
  type Plane,
  PLANE_KEYS,
  PLANES,
} from '../../services/domain';
import { alignmentText, describeCouplingValue, describeGap } from '../../services/i18n/alignment';
import { dialText, typedText } from '../../services/i18n/dials';
import { isEditingMeasurement } from '../../services/session/sessionResults';
import { getUnitLabel } from '../../services/units';
import { Drawing } from '../diagram/Drawing';
import { FlowScreen } from '../flow/FlowScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { NumberField } from '../ui/NumberField';
import { Panel, Section } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/useLayout';
import { DirectionChoice } from './DirectionChoice';
import { LabelledChoice } from './LabelledChoice';

const FIELD_NAMES = ['gapDiameter', ...COUPLING_KEYS] as const;
type FieldName = (typeof FIELD_NAMES)[number];

/** Offset and angularity as another alignment system shows them, with each direction chosen from a picture. */
export function TypedResultsScreen({ distances }: { distances: InstrumentDistances }): ReactElement {
  const { simulator } = useServices().demo;
  const { session, dispatchEvent } = useSession();
  const settingsUnit = useLengthUnit();
  const { isTwoPane } = useLayout();
  const { entry, changeEntry, hasSaveFailed } = useManualEntry(() => restoreTypedEntry(session, settingsUnit));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isTyping = useIsTyping(entry);
  const inputs = useRef(new Map<FieldName, TextInput | null>());
  const { unit, angularityForm } = entry;
  const { errors, gapDiameterMm, source } = validateTypedEntry(entry);

  function getVisibleError(name: FieldName, text: string): string | undefined {
    return isSubmitted || !(isTyping || isBlankText(text)) ? errors[name] : undefined;
  }

  function changeValue(key: CouplingKey, changes: Partial<DirectedText>): void {
    changeEntry({ ...entry, values: { ...entry.values, [key]: { ...entry.values[key], ...changes } } });
  }

  async function submitEntry(): Promise<void> {
    setIsSubmitted(true);
    const invalidName = FIELD_NAMES.find((name) => errors[name]);
    if (invalidName) inputs.current.get(invalidName)?.focus();
    if (!source) return;
    await dispatchEvent({ type: 'measurementCompleted', source, estimate: evaluateManualSource(source, distances) });
  }

  function describeDemoValue(key: CouplingKey): string {
    const value = simulator.getTrueValues()[key];
    if (gapDiameterMm && (key === 'vAngle' || key === 'hAngle')) return describeGap(key, value, gapDiameterMm, unit);
    return describeCouplingValue(key, value, unit);
  }

  function renderValue(plane: Plane, key: CouplingKey): ReactElement {
    const isGap = angularityForm === 'gap' && key === PLANE_KEYS[plane].angle;
    const label = isGap ? typedText.formatGapLabel(alignmentText.plane[plane]) : alignmentText.couplingValue[key];
    const { text, direction } = entry.values[key];
    return (
      <Panel>
        <NumberField
          ref={(input) => void inputs.current.set(key, input)}
          label={label}
          unitLabel={getUnitLabel(getTypedQuantity(entry, key), unit)}
          value={text}
          error={getVisibleError(key, text)}
          onChangeText={(changedText) => changeValue(key, { text: changedText })}
        />
        {session.demo && <Text variant="caption">{typedText.formatDemoValue(describeDemoValue(key))}</Text>}
        <DirectionChoice
          couplingKey={key}
          label={label}
          value={direction}
          onChange={(chosen) => changeValue(key, { direction: chosen })}
        />
      </Panel>
    );
  }

  return (
    <FlowScreen
      step="measuring"
      mode="form"
      aside={
        <>
          {hasSaveFailed && <Banner tone="fail" message={dialText.notSaved} />}
          {isEditingMeasurement(session) && <Banner message={dialText.editingNotice} />}
          <Text>{typedText.intro}</Text>
          <LabelledChoice
            label={typedText.angularityForm}
            options={[
              { value: 'slope', label: getUnitLabel('angularity', unit) },
              { value: 'gap', label: typedText.gapForm },
            ]}
            value={angularityForm}
            onChange={(form) => changeEntry({ ...entry, angularityForm: form })}
          />
          {isTwoPane && (
            <Panel>
              <Drawing diagram={createViewpointDiagram()} />
            </Panel>
          )}
        </>
      }
      footer={<Button variant="primary" label={dialText.calculate} onPress={submitEntry} />}
    >
      {angularityForm === 'gap' && (
        <NumberField
          ref={(input) => void inputs.current.set('gapDiameter', input)}
          label={typedText.gapDiameter}
          hint={typedText.gapDiameterHint}
          unitLabel={getUnitLabel('distance', unit)}
          allowsFractions={unit === 'mil'}
          value={entry.gapDiameterText}
          error={getVisibleError('gapDiameter', entry.gapDiameterText)}
          onChangeText={(gapDiameterText) => changeEntry({ ...entry, gapDiameterText })}
        />
      )}
      {PLANES.map((plane) => (
        <Section
          key={plane}
          title={alignmentText.view[plane]}
          hint={plane === 'horizontal' ? alignmentText.viewpoint : undefined}
        >
          {renderValue(plane, PLANE_KEYS[plane].offset)}
          {renderValue(plane, PLANE_KEYS[plane].angle)}
        </Section>
      ))}
    </FlowScreen>
  );
}
