import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Column } from './Flex';
import { Text } from './Text';
import { createStyles } from './theme';
import { radii, spacing } from './tokens';

const useStyles = createStyles(({ colors }) => ({
  panel: {
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  compact: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, gap: spacing.xs },
  filling: { flexGrow: 1, justifyContent: 'center' },
  divider: { height: 1, backgroundColor: colors.border },
}));

interface PanelProps extends ViewProps {
  /** Less padding, for drawings and values that must stay in view together. */
  isCompact?: boolean;
  /** Takes the free height of its pane, with its content centred. */
  isFilling?: boolean;
}

/** A bordered surface with padding. */
export function Panel({ isCompact, isFilling, style, ...props }: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.panel, isCompact ? styles.compact : styles.padded, isFilling && styles.filling, style]}
      {...props}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A bordered surface without padding, with a rule between its children. */
export function PanelList({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]} {...props}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </View>
  );
}

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="heading" headingLevel={2}>
        {title}
      </Text>
      {hint ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}
