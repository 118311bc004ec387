import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconGlyph } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';
import { type Action, useAction } from '../ui/useAction';
import { useLayout } from '../ui/useLayout';

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tall: { minHeight: 136, justifyContent: 'space-between' },
  large: { padding: spacing.xl, gap: spacing.lg },
  pressed: { backgroundColor: colors.surfaceMuted },
}));

export function HomeTile({ icon, label, onPress }: { icon: IconGlyph; label: string; onPress: Action }): ReactElement {
  const styles = useStyles();
  const { runAction } = useAction(onPress);
  const { isShort, isTablet } = useLayout();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => runAction()}
      style={({ pressed }) => [
        styles.tile,
        !isShort && styles.tall,
        isTablet && styles.large,
        pressed && styles.pressed,
      ]}
    >
      <Icon glyph={icon} color="accent" size={isShort ? 28 : 40} />
      <Text variant={isTablet ? 'title' : 'strong'}>{label}</Text>
    </Pressable>
  );
}
