import { type ReactElement, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { createDistanceDiagram } from '../../services/diagram/distanceDiagram';
import type { DistanceKey } from '../../services/domain';
import { type DistanceTexts, validateDistances } from '../../services/forms/distanceForm';
import { commonText } from '../../services/i18n/common';
import { softFootText } from '../../services/i18n/softFoot';
import { Drawing } from '../diagram/Drawing';
import { DistanceFields } from '../distances/DistanceFields';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { useLayout } from '../ui/useLayout';
import { SoftFootCheck } from './SoftFootCheck';
import { SoftFootScreen } from './SoftFootScreen';
import { ToolScreen } from './ToolScreen';

/** On Setup of a machine's first job, the Distances step has not been reached yet. */
function EarlyDistances(): ReactElement {
  const { dispatchEvent } = useSession();
  const unit = useLengthUnit();
  const { isShort } = useLayout();
  const [texts, setTexts] = useState<DistanceTexts>({});
  const [focusedKey, setFocusedKey] = useState<DistanceKey | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { distances, errors } = validateDistances(texts, 'laser', unit, null);
  useDiscardGuard(Object.values(texts).some(Boolean));

  async function submitDistances(): Promise<void> {
    setIsSubmitted(true);
    if (distances) await dispatchEvent({ type: 'distancesEntered', distances });
  }

  return (
    <ToolScreen
      title={softFootText.kitCheckTitle}
      mode="form"
      isAsidePinned
      aside={<Drawing diagram={createDistanceDiagram('laser', focusedKey)} maxHeight={isShort ? 120 : 220} />}
      footer={<Button variant="primary" label={commonText.next} onPress={submitDistances} />}
    >
      <Text variant="caption" color="textMuted">
        {softFootText.distancesHint}
      </Text>
      <DistanceFields
        instrument="laser"
        texts={texts}
        errors={isSubmitted ? errors : {}}
        onChangeText={(key, text) => setTexts({ ...texts, [key]: text })}
        onFocus={setFocusedKey}
      />
    </ToolScreen>
  );
}

export function SoftFootCheckScreen(): ReactElement {
  const { instrument, distances } = useSession().session;
  if (distances?.instrument === 'laser') return <SoftFootCheck distances={distances} />;
  return instrument === 'laser' ? <EarlyDistances /> : <SoftFootScreen />;
}
