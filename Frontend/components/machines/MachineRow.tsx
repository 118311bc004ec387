import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { commonText } from '../../services/i18n/common';
import { formatDate } from '../../services/i18n/dates';
import { describeMachineIdentity, machinesText } from '../../services/i18n/machines';
import { describeAsLeftStatus } from '../../services/report/verdict';
import type { MachineSummary } from '../../services/storage/repositories';
import { Column, Row } from '../ui/Flex';
import { Badge, STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { MachineThumbnail } from './MachineThumbnail';

interface MachineRowProps {
  machine: MachineSummary;
  isSelected: boolean;
  /** The list does not reach the edges of the screen. */
  isInset: boolean;
  onPress: (machine: MachineSummary) => void;
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  inset: { marginHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  selected: { backgroundColor: colors.accentSoft },
  pressed: { backgroundColor: colors.surfaceMuted },
  result: { marginTop: spacing.xs, rowGap: spacing.xs },
}));

export function MachineRow({ isInset, machine, isSelected, onPress }: MachineRowProps): ReactElement {
  const styles = useStyles();
  const { name, demo, lastStatus, lastBasis, lastAlignedAt } = machine;
  const identity = describeMachineIdentity(machine);
  const date = lastAlignedAt === null ? machinesText.neverAligned : formatDate(lastAlignedAt);
  const status = lastStatus && lastBasis && describeAsLeftStatus(lastStatus, lastBasis);
  const labelParts = [name, identity, demo && commonText.demo, status?.label, date];
  return (
    <Pressable
      role="button"
      testID="machine-row"
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(machine)}
      style={({ pressed }) => [
        styles.row,
        isInset && styles.inset,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      <MachineThumbnail machine={machine} />
      <Column gap="none" isFlexible>
        <Text variant="strong">{name}</Text>
        {identity ? (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {identity}
          </Text>
        ) : null}
        <Row isWrapping style={styles.result}>
          {demo && <Badge label={commonText.demo} tone="accent" />}
          {status && <Badge {...status} icon={STATUS_ICONS[status.tone]} />}
          <Text variant="caption" color="textMuted">
            {date}
          </Text>
        </Row>
      </Column>
    </Pressable>
  );
}
