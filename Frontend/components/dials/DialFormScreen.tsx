import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { getDialPosition, listPositionsFrom } from '../../services/alignment';
import { hasTypedReadings, setReadingText, validateDialEntry } from '../../services/dials/dialEntry';
import {
  type ClockPosition,
  DIAL_SLOTS,
  type DialDistances,
  type DialSlot,
  hasEnoughReadings,
} from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { FlowScreen } from '../flow/FlowScreen';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { ClearReadingsButton } from './ClearReadingsButton';
import { DemoDialTrainer } from './DemoDialTrainer';
import { DialFacePanel } from './DialFacePanel';
import type { DialScreenProps } from './dialScreenProps';

interface FieldId {
  slot: DialSlot;
  position: ClockPosition;
}

function getFieldKey({ slot, position }: FieldId): string {
  return `${slot}-${position}`;
}

/** The readings of both dials, each typed on its own clock face. */
export function DialFormScreen({
  entry,
  distances,
  aside,
  onChange,
  onSubmit,
}: DialScreenProps & { distances: DialDistances }): ReactElement {
  const { session } = useSession();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputs = useRef(new Map<string, TextInput | null>());
  const { dials, source } = validateDialEntry(entry);
  const fields = DIAL_SLOTS.flatMap((slot) =>
    listPositionsFrom(getDialPosition('top', slot, entry.setup.mounting)).map((position) => ({ slot, position })),
  );

  function focusField(field: FieldId | undefined): void {
    if (field) inputs.current.get(getFieldKey(field))?.focus();
    else Keyboard.dismiss();
  }

  function submitEntry(): Promise<void> | void {
    setIsSubmitted(true);
    const invalidField = fields.find(({ slot, position }) => {
      const { errors, readings } = dials[slot];
      return errors[position] ?? (readings[position] === null && !hasEnoughReadings(readings));
    });
    focusField(invalidField);
    if (source) return onSubmit(source);
  }

  return (
    <FlowScreen
      step="measuring"
      mode="form"
      aside={aside}
      footer={
        <>
          {session.demo && <DemoDialTrainer entry={entry} distances={distances} onChange={onChange} />}
          <Button variant="primary" label={dialText.calculate} onPress={submitEntry} />
        </>
      }
    >
      {DIAL_SLOTS.map((slot) => (
        <DialFacePanel
          key={slot}
          entry={entry}
          slot={slot}
          validation={dials[slot]}
          showsMissingReadings={isSubmitted}
          registerInput={(position, input) => inputs.current.set(getFieldKey({ slot, position }), input)}
          onChangeText={(position, text) => onChange(setReadingText(entry, slot, position, text))}
          onSubmitField={(position) =>
            focusField(fields[fields.map(getFieldKey).indexOf(getFieldKey({ slot, position })) + 1])
          }
        />
      ))}
      {entry.method === 'rimFace' && (
        <Text variant="caption" color="textMuted">
          {dialText.endFloatHint}
        </Text>
      )}
      {hasTypedReadings(entry) && <ClearReadingsButton entry={entry} onChange={onChange} />}
    </FlowScreen>
  );
}
