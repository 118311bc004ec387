import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useTheme } from './theme';
import { type ColorName, typography } from './tokens';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Marks the text as a heading for assistive technology. */
  headingLevel?: 1 | 2 | 3;
}

const variantStyles = StyleSheet.create(typography);
const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

export const MAX_FONT_SCALE = 2;
/** Text stops growing at this size, which is already legible from two metres. */
export const MAX_FONT_SIZE = 56;

export function Text({
  variant = 'body',
  color = 'text',
  align,
  headingLevel,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / typography[variant].fontSize)}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      style={[styles.text, variantStyles[variant], align && styles[align], { color: colors[color] }, style]}
      {...props}
    />
  );
}
