import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Icon, type IconGlyph } from './Icon';
import { type ColorName, opacities, sizes } from './tokens';
import { type Action, useAction } from './useAction';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: Action;
  /** Use `onHeader` in a screen's header. */
  color?: ColorName;
  isDisabled?: boolean;
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  dimmed: { opacity: opacities.disabled },
});

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps): ReactElement {
  const { runAction } = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => runAction()}
      style={({ pressed }) => [styles.button, (pressed || isDisabled) && styles.dimmed]}
    >
      <Icon glyph={icon} color={color} size={24} />
    </Pressable>
  );
}
