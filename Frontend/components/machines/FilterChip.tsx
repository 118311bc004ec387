import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { opacities, radii, sizes, spacing } from '../ui/tokens';

interface FilterChipProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  pressed: { opacity: opacities.pressed },
}));

export function FilterChip({ label, isChecked, onChange }: FilterChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.chip, isChecked && styles.checked, pressed && styles.pressed]}
    >
      <Icon glyph={isChecked ? SquareCheck : Square} color={isChecked ? 'accent' : 'borderStrong'} size={20} />
      <Text variant="label" color={isChecked ? 'accent' : 'text'}>
        {label}
      </Text>
    </Pressable>
  );
}
