import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from './tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' }, flexible: { flex: 1 } });

export function Column({ gap = 'md', align, justify, isFlexible, style, ...props }: FlexProps): ReactElement {
  const layout: ViewStyle = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ isWrapping, style, ...props }: FlexProps & { isWrapping?: boolean }): ReactElement {
  return <Column gap="sm" align="center" style={[styles.row, isWrapping && styles.wrap, style]} {...props} />;
}
