import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { ClockPosition, ClockReadings } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { indicatorText } from '../../services/i18n/indicators';
import { ClockLayout } from '../dials/ClockLayout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { opacities, radii, sizes, spacing } from '../ui/tokens';

interface PositionChoiceProps {
  label: string;
  value: ClockPosition | undefined;
  captures: ClockReadings;
  onChange: (position: ClockPosition) => void;
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.accentSoft },
  pressed: { opacity: opacities.pressed },
}));

/** The clock position of the next capture, with a check mark on each position that has one. */
export function PositionChoice({ label, value, captures, onChange }: PositionChoiceProps): ReactElement {
  const styles = useStyles();

  function renderOption(position: ClockPosition): ReactElement {
    const isSelected = position === value;
    const isCaptured = captures[position] !== null;
    return (
      <Pressable
        role="radio"
        aria-label={dialText.position[position]}
        aria-checked={isSelected}
        accessibilityHint={isCaptured ? indicatorText.captured : undefined}
        onPress={() => onChange(position)}
        style={({ pressed }) => [styles.option, isSelected && styles.selected, pressed && styles.pressed]}
      >
        {isCaptured && <Icon glyph={Check} color="ok" size={20} />}
        <Text variant="strong" color={isSelected ? 'accent' : 'text'}>
          {dialText.formatPositionLabel(dialText.hour[position], dialText.side[position])}
        </Text>
      </Pressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <ClockLayout cellKind="button" renderCell={renderOption} />
    </View>
  );
}
