import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AlignmentStatus } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { Row } from './Flex';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { spacing } from './tokens';

export const STATUS_ICONS: Record<AlignmentStatus, IconGlyph> = {
  ok: CircleCheck,
  warn: TriangleAlert,
  fail: OctagonX,
  inconclusive: CircleQuestionMark,
};

/** A colour that has a soft background counterpart. */
export type Tone = AlignmentStatus | 'accent';

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: 4,
  },
});

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconGlyph }): ReactElement {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon glyph={icon} color={tone} size={16} />}
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** A status as colour, icon and word. */
export function StatusBadge({ status }: { status: AlignmentStatus }): ReactElement {
  return <Badge label={alignmentText.status[status]} tone={status} icon={STATUS_ICONS[status]} />;
}
