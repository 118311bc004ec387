import type { ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { useIsTyping } from '../../hooks/useIsTyping';
import type { DialValidation } from '../../services/dials/dialEntry';
import { getDialName, getDialNoun } from '../../services/dials/dialFormatting';
import { describeDialContact } from '../../services/dials/dialSetup';
import { type ClockPosition, type DialEntry, type DialSlot, hasEnoughReadings } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { getUnitLabel } from '../../services/units';
import { Column, Row } from '../ui/Flex';
import { NumberField } from '../ui/NumberField';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { spacing } from '../ui/tokens';
import { ClockLayout } from './ClockLayout';
import { ValidityNotice } from './ValidityNotice';

interface DialFacePanelProps {
  entry: DialEntry;
  slot: DialSlot;
  validation: DialValidation;
  showsMissingReadings: boolean;
  registerInput: (position: ClockPosition, input: TextInput | null) => unknown;
  onChangeText: (position: ClockPosition, text: string) => void;
  onSubmitField: (position: ClockPosition) => void;
}

const LABEL_ALIGNMENTS = { top: 'center', right: 'right', bottom: 'center', left: undefined } as const;

const styles = StyleSheet.create({ panel: { padding: spacing.md, gap: spacing.sm }, title: { rowGap: 0 } });

/** One dial's four readings on a clock face, with the validity rule's verdict. */
export function DialFacePanel({
  entry,
  slot,
  validation: { readings, errors, hasErrors, validity },
  showsMissingReadings,
  registerInput,
  onChangeText,
  onSubmitField,
}: DialFacePanelProps): ReactElement {
  const { method, setup, texts, unit } = entry;
  const name = getDialName(method, slot);
  const isTyping = useIsTyping(texts[slot]);

  function renderField(position: ClockPosition): ReactElement {
    const signError = validity?.suspectPositions.includes(position) ? dialText.checkSign : undefined;
    return (
      <Column gap="none">
        <Text variant="label" align={LABEL_ALIGNMENTS[position]}>
          {dialText.formatPositionLabel(dialText.hour[position], dialText.side[position])}
        </Text>
        <NumberField
          ref={(input) => void registerInput(position, input)}
          isSigned
          isLabelHidden
          label={dialText.formatReadingLabel(name, dialText.position[position])}
          placeholder={getUnitLabel('length', unit)}
          value={texts[slot][position]}
          error={isTyping ? undefined : (errors[position] ?? signError)}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={(text) => onChangeText(position, text)}
          onSubmitEditing={() => onSubmitField(position)}
        />
      </Column>
    );
  }

  function renderVerdict(): ReactElement {
    if (validity && (validity.isValid || !isTyping)) {
      return <ValidityNotice entry={entry} slot={slot} validity={validity} />;
    }
    if (showsMissingReadings && !hasErrors && !hasEnoughReadings(readings)) {
      return <FieldError message={dialText.tooFewReadings} />;
    }
    return (
      <Text variant="caption" color="textMuted">
        {dialText.positionHint}
      </Text>
    );
  }

  return (
    <Panel style={styles.panel}>
      <Column gap="none">
        <Row isWrapping align="baseline" style={styles.title}>
          <Text variant="heading" headingLevel={2}>
            {name}
          </Text>
          <Text>{dialText.formatContact(describeDialContact(method, slot, setup), getUnitLabel('length', unit))}</Text>
        </Row>
        <Text variant="caption" color="textMuted">
          {dialText.convention}
        </Text>
        {slot === 'second' && setup.mounting === 'opposite' && (
          <Text variant="label">{dialText.formatOppositeHint(getDialNoun(method, 'first'))}</Text>
        )}
      </Column>
      <ClockLayout cellKind="input" renderCell={renderField} />
      {renderVerdict()}
    </Panel>
  );
}
