import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { useServices } from '../../../hooks/useServices';
import { isSessionOpen } from '../../../services/domain';
import { formatDate, formatDateTime } from '../../../services/i18n/dates';
import { flowText } from '../../../services/i18n/flow';
import { historyText } from '../../../services/i18n/history';
import type { HistoryEntry } from '../../../services/machines/machineHistory';
import { describeVerdict } from '../../../services/report/verdict';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Flex';
import { Icon } from '../../ui/Icon';
import { Badge, STATUS_ICONS } from '../../ui/StatusBadge';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.primaryTarget,
    padding: spacing.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  open: { backgroundColor: colors.accentSoft },
}));

function ReportHeader({ entry: { reportId, outcome, timeMs } }: { entry: HistoryEntry }): ReactElement {
  const styles = useStyles();
  const { tone, label } = describeVerdict(outcome);
  return (
    <Pressable
      role="button"
      aria-label={historyText.formatOpenReport(formatDate(timeMs), label)}
      onPress={() => router.navigate(`/reports/${reportId}`)}
      style={({ pressed }) => [styles.header, pressed && styles.pressed]}
    >
      <Icon glyph={FileText} color="accent" />
      <Row isFlexible isWrapping justify="space-between">
        <Text variant="heading">{formatDate(timeMs)}</Text>
        <Badge tone={tone} label={label} icon={STATUS_ICONS[tone]} />
      </Row>
      <Icon glyph={ChevronRight} color="textMuted" size={20} />
    </Pressable>
  );
}

function UnfinishedHeader({ entry: { session, timeMs } }: { entry: HistoryEntry }): ReactElement {
  const styles = useStyles();
  const { sessionStore } = useServices();
  const isOpen = isSessionOpen(session);

  async function createReport(): Promise<void> {
    const report = await sessionStore.finishSession(session.id);
    router.navigate(`/reports/${report.id}`);
  }

  return (
    <Row isWrapping justify="space-between" style={[styles.header, isOpen && styles.open]}>
      <Column gap="none">
        <Text variant="strong">{isOpen ? historyText.unfinished : historyText.abandoned}</Text>
        <Text variant="caption" color="textMuted">
          {formatDateTime(timeMs)}
        </Text>
      </Column>
      {isOpen ? (
        <Button label={flowText.resume} onPress={() => router.navigate(`/alignment/${session.id}`)} />
      ) : (
        <Button label={flowText.finishConfirm} onPress={createReport} />
      )}
    </Row>
  );
}

/** The date and state of a job, with the way to its report or its next step. */
export function JobHeader({ entry }: { entry: HistoryEntry }): ReactElement {
  return entry.reportId === null ? <UnfinishedHeader entry={entry} /> : <ReportHeader entry={entry} />;
}
