import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type View, type ViewStyle } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { type ColorName, opacities, radii, sizes, spacing } from './tokens';
import { type Action, useAction } from './useAction';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'danger';

export interface ButtonProps {
  label: string;
  /** A returned promise keeps the button busy, and its rejection is shown to the user. */
  onPress: Action;
  variant?: ButtonVariant;
  icon?: IconGlyph;
  isDisabled?: boolean;
  /** Shares a wrapping `Row` with other buttons. */
  isFlexible?: boolean;
  /** Overrides `label` for assistive technology. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  plain: 'accent',
  danger: 'fail',
};

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { minHeight: sizes.primaryTarget, backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.borderStrong },
  plain: { paddingHorizontal: spacing.md },
  danger: { backgroundColor: colors.surface, borderColor: colors.fail },
  disabled: { backgroundColor: colors.surfaceMuted, borderColor: 'transparent' },
  pressed: { opacity: opacities.pressed },
  dominant: { flexGrow: 6 },
  flexible: { flexGrow: 1, alignSelf: 'stretch' },
}));

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isDisabled,
  isFlexible,
  accessibilityLabel,
  style,
  ref,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { runAction, isPending } = useAction(onPress);
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => runAction()}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        isFlexible && styles.flexible,
        isFlexible && variant === 'primary' && styles.dominant,
        isDisabled && variant !== 'plain' && styles.disabled,
        (pressed || isPending) && styles.pressed,
        style,
      ]}
    >
      {icon &&
        (isPending ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon glyph={icon} color={color} size={20} />
        ))}
      <Text variant={variant === 'primary' ? 'heading' : 'strong'} color={color} align="center">
        {label}
      </Text>
    </Pressable>
  );
}
