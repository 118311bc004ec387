import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../ui/theme';
import { spacing } from '../ui/tokens';

interface PaneProps {
  footer: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const useStyles = createStyles(({ colors }) => ({
  flexible: { flex: 1 },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

/** One side of the tablet's library. Unlike a `Screen`'s aside, it can hold a list and has its own actions. */
export function Pane({ footer, style, children }: PaneProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={style ?? styles.flexible}>
      <View style={styles.flexible}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}
