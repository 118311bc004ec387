import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { describeConflict, restoreText } from '../../services/i18n/backup';
import { formatInteger } from '../../services/i18n/counts';
import { formatDateTime } from '../../services/i18n/dates';
import { RECORD_KINDS } from '../../services/storage/backup/backupFormat';
import type { MergeSummary } from '../../services/storage/backup/mergePlan';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { ValueRow } from '../ui/ListRow';
import { PanelList, Section } from '../ui/Panel';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

interface MergeSummaryViewProps {
  summary: MergeSummary;
  backupCreatedAt: number;
  isApplied: boolean;
  /** Further rows below the counts. */
  children?: ReactNode;
}

const CONFLICT_PAGE_LENGTH = 20;

const styles = StyleSheet.create({ conflict: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });

export function MergeSummaryView({
  summary,
  backupCreatedAt,
  isApplied,
  children,
}: MergeSummaryViewProps): ReactElement {
  const { addedCounts, unchangedCount, conflicts } = summary;
  const [shownCount, setShownCount] = useState(CONFLICT_PAGE_LENGTH);
  const labels = isApplied ? restoreText.added : restoreText.toAdd;
  return (
    <>
      <Section title={restoreText.formatBackupDate(formatDateTime(backupCreatedAt))}>
        <PanelList>
          {RECORD_KINDS.map((kind) => (
            <ValueRow key={kind} label={labels[kind]} value={formatInteger(addedCounts[kind])} />
          ))}
          {unchangedCount > 0 && <ValueRow label={restoreText.unchanged} value={formatInteger(unchangedCount)} />}
          {children}
        </PanelList>
      </Section>
      {conflicts.length > 0 && (
        <Section title={restoreText.formatConflicts(conflicts.length)}>
          <PanelList>
            {conflicts.slice(0, shownCount).map((conflict, index) => (
              <Column key={index} gap="none" style={styles.conflict}>
                <Text variant="strong">{conflict.machineName}</Text>
                <Text variant="caption" color="textMuted">
                  {describeConflict(conflict)}
                </Text>
              </Column>
            ))}
          </PanelList>
          {conflicts.length > shownCount && (
            <Button label={restoreText.showMore} onPress={() => setShownCount(shownCount + CONFLICT_PAGE_LENGTH)} />
          )}
        </Section>
      )}
    </>
  );
}
