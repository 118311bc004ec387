import { type ReactElement, useMemo } from 'react';
import { Pressable, View } from 'react-native';

import { createDirectionDiagram } from '../../services/dials/dialDiagrams';
import type { CouplingKey, DirectedText } from '../../services/domain';
import { alignmentText, describeSign } from '../../services/i18n/alignment';
import { typedText } from '../../services/i18n/dials';
import { Drawing } from '../diagram/Drawing';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { opacities, radii, spacing } from '../ui/tokens';

type Direction = NonNullable<DirectedText['direction']>;

interface DirectionChoiceProps {
  couplingKey: CouplingKey;
  /** The label of the value whose direction is chosen. */
  label: string;
  value: Direction | null;
  onChange: (direction: Direction) => void;
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flex: 1,
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selected: { padding: spacing.sm - 2, borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  pressed: { opacity: opacities.pressed },
}));

function DirectionOption({
  couplingKey,
  direction,
  value,
  onChange,
}: DirectionChoiceProps & { direction: Direction }): ReactElement {
  const styles = useStyles();
  const sign = direction === 'positive' ? 1 : -1;
  const words = describeSign(couplingKey, sign, 'mm');
  const diagram = useMemo(() => createDirectionDiagram(couplingKey, sign, words), [couplingKey, sign, words]);
  const isAngularity = couplingKey === 'vAngle' || couplingKey === 'hAngle';
  const gapOpening = isAngularity ? alignmentText.gapOpening[couplingKey][direction] : undefined;
  const isSelected = direction === value;
  return (
    <Pressable
      role="radio"
      aria-label={words}
      aria-checked={isSelected}
      accessibilityHint={gapOpening}
      onPress={() => onChange(direction)}
      style={({ pressed }) => [styles.option, isSelected && styles.selected, pressed && styles.pressed]}
    >
      <View aria-hidden>
        <Drawing diagram={diagram} maxHeight={84} />
      </View>
      <Text variant="strong" align="center" color={isSelected ? 'accent' : 'text'}>
        {words}
      </Text>
      {gapOpening && (
        <Text variant="caption" align="center" color="textMuted">
          {gapOpening}
        </Text>
      )}
    </Pressable>
  );
}

/** The two senses of a coupling value, each as a picture and in words. Neither is preselected. */
export function DirectionChoice(props: DirectionChoiceProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label={typedText.formatDirectionLabel(props.label)} align="stretch">
      <DirectionOption {...props} direction="positive" />
      <DirectionOption {...props} direction="negative" />
    </Row>
  );
}
