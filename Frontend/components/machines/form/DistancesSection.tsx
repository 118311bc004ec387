import { type ReactElement, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';

import type { MachineFormApi } from '../../../hooks/useMachineForm';
import { createDistanceDiagram } from '../../../services/diagram/distanceDiagram';
import type { DistanceKey } from '../../../services/domain';
import { alignmentText } from '../../../services/i18n/alignment';
import { machineFormText } from '../../../services/i18n/machines';
import { type MachineFormContext, validateOptionalDistances } from '../../../services/machines/machineForm';
import { Drawing } from '../../diagram/Drawing';
import { DistanceFields } from '../../distances/DistanceFields';
import { Panel, Section } from '../../ui/Panel';

interface DistancesSectionProps extends Pick<MachineFormApi, 'control'> {
  context: MachineFormContext;
}

export function DistancesSection({ control, context }: DistancesSectionProps): ReactElement {
  const { instrument } = context;
  const { field, fieldState } = useController({ control, name: 'distances' });
  const [focusedKey, setFocusedKey] = useState<DistanceKey | null>(null);
  const diagram = useMemo(() => createDistanceDiagram(instrument, focusedKey), [instrument, focusedKey]);
  return (
    <Section
      title={machineFormText.field.distances}
      hint={machineFormText.formatDistancesHint(alignmentText.instrument[instrument])}
    >
      <Panel>
        <Drawing diagram={diagram} maxHeight={170} />
      </Panel>
      <DistanceFields
        instrument={instrument}
        texts={field.value}
        errors={fieldState.invalid ? validateOptionalDistances(field.value, context).errors : {}}
        onChangeText={(key, text) => field.onChange({ ...field.value, [key]: text })}
        onFocus={setFocusedKey}
        onBlur={() => setFocusedKey(null)}
      />
    </Section>
  );
}
