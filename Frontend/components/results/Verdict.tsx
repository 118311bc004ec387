import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AlignmentStatus } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { Column } from '../ui/Flex';
import { Icon, type IconGlyph } from '../ui/Icon';
import { STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';
import { useLayout } from '../ui/useLayout';

interface VerdictProps {
  status: AlignmentStatus;
  /** Defaults to the word for `status`. */
  title?: string;
  message: string;
  icon?: IconGlyph;
}

const styles = StyleSheet.create({
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.panel,
    borderWidth: 1,
  },
  short: { paddingVertical: spacing.xs },
});

/** The overall status, as the first thing on a screen. */
export function Verdict({
  status,
  title = alignmentText.status[status],
  message,
  icon = STATUS_ICONS[status],
}: VerdictProps): ReactElement {
  const { colors } = useTheme();
  const { isShort } = useLayout();
  return (
    <LinearGradient
      colors={[colors[`${status}Soft`], colors.surface]}
      start={{ x: 0.4, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.verdict, isShort && styles.short, { borderColor: colors[status] }]}
    >
      <Icon glyph={icon} color={status} size={34} />
      <Column gap="none" isFlexible>
        <Text testID="verdict" variant="title" color={status} headingLevel={2}>
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </Column>
    </LinearGradient>
  );
}
