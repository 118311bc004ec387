import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { commonText } from '../../services/i18n/common';
import { Button } from './Button';
import { Column } from './Flex';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { radii, sizes, spacing } from './tokens';
import type { Action } from './useAction';

interface StateMessageProps {
  icon: IconGlyph;
  title: string;
  message: string;
  /** Buttons that lead on from this state. */
  children?: ReactNode;
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    padding: spacing.lg,
  },
  icon: { padding: spacing.lg, borderRadius: radii.round, backgroundColor: colors.surfaceMuted },
  actions: { alignSelf: 'stretch', marginTop: spacing.sm },
}));

/** An empty or error state. */
export function StateMessage({ icon, title, message, children }: StateMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon glyph={icon} color="textMuted" size={32} />
      </View>
      <Text variant="title" align="center" headingLevel={2}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={useStyles().container}>
      <ActivityIndicator size="large" color={colors.accent} aria-label={commonText.loading} />
    </View>
  );
}

export function ErrorState({ onRetry }: { onRetry: Action }): ReactElement {
  return (
    <StateMessage icon={CircleAlert} title={commonText.loadFailedTitle} message={commonText.loadFailedMessage}>
      <Button label={commonText.retry} onPress={onRetry} />
    </StateMessage>
  );
}
