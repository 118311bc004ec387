import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { clampNumber } from '../../services/utils/numbers';
import { useTheme } from './theme';
import { type ColorName, typography } from './tokens';
import { useLayout } from './useLayout';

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
const MAX_PINNED_FONT_SCALE = 1.3;
/** Text stops growing at this size, which is already legible from two metres. */
const MAX_FONT_SIZE = 56;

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
      maxFontSizeMultiplier={clampNumber(MAX_FONT_SIZE / typography[variant].fontSize, 1, MAX_FONT_SCALE)}
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      style={[styles.text, variantStyles[variant], align && styles[align], { color: colors[color] }, style]}
      {...props}
    />
  );
}

/** Text of the header or the demo trainer. They do not scroll, so it grows less and leaves room for the content. */
export function PinnedText(props: TextProps): ReactElement {
  return <Text maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} {...props} />;
}

/** A value that follows the instrument, as large as the screen allows. */
export function LiveNumber(props: TextProps): ReactElement {
  return <Text variant={useLayout().isTablet ? 'liveLarge' : 'live'} {...props} />;
}
