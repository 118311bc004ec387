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
  divider: { height: 1, backgroundColor: colors.border },
}));

/** A bordered surface with padding. */
export function Panel({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, styles.padded, style]} {...props} />;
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
