import { type ReactElement, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { getDistanceLetter } from '../../services/diagram/distanceDiagram';
import { DISTANCE_KEYS, type DistanceKey, type Instrument } from '../../services/domain';
import type { DistanceTexts, DistanceValidation } from '../../services/forms/distanceForm';
import { getDistanceLabel } from '../../services/i18n/alignment';
import { Column } from '../ui/Flex';
import { QuantityField } from '../ui/QuantityField';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';
import { useLayout } from '../ui/useLayout';

interface DistanceFieldsProps {
  instrument: Instrument;
  texts: DistanceTexts;
  errors: DistanceValidation['errors'];
  onChangeText: (key: DistanceKey, text: string) => void;
  onFocus?: (key: DistanceKey) => void;
  onBlur?: (key: DistanceKey) => void;
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    minWidth: 26,
    marginLeft: spacing.md,
    paddingVertical: 2.5,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));

/** One input for each of the instrument's distances, lettered as in `createDistanceDiagram`. */
export function DistanceFields({
  instrument,
  texts,
  errors,
  onChangeText,
  onFocus,
  onBlur,
}: DistanceFieldsProps): ReactElement {
  const styles = useStyles();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const { isShort } = useLayout();
  const keys = DISTANCE_KEYS[instrument];
  return (
    <Column gap={isShort ? 'xs' : 'md'}>
      {keys.map((key, index) => (
        <QuantityField
          key={key}
          ref={(input) => {
            inputsRef.current[index] = input;
          }}
          quantity="distance"
          label={getDistanceLabel(key, instrument)}
          leading={
            <View aria-hidden style={styles.marker}>
              <Text variant="label" align="center">
                {getDistanceLetter(key, instrument)}
              </Text>
            </View>
          }
          value={texts[key] ?? ''}
          error={errors[key]}
          onChangeText={(text) => onChangeText(key, text)}
          onFocus={() => onFocus?.(key)}
          onBlur={() => onBlur?.(key)}
          {...(index < keys.length - 1 && { returnKeyType: 'next', submitBehavior: 'submit' })}
          onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
        />
      ))}
    </Column>
  );
}
