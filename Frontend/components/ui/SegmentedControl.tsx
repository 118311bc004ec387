import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from './Text';
import { createStyles } from './theme';
import { opacities, radii, sizes, spacing } from './tokens';
import { type Action, useAction } from './useAction';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: Action<[value: Value]>;
}

const useStyles = createStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.surface },
  pressed: { opacity: opacities.pressed },
}));

export function SegmentedControl<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { runAction } = useAction(onChange);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => runAction(option.value)}
            style={({ pressed }) => [styles.segment, isSelected && styles.selected, pressed && styles.pressed]}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'textMuted'} align="center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
