import { FlashList } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MachineHistory } from '../../../hooks/useMachineHistory';
import { historyText } from '../../../services/i18n/history';
import { computeTrend } from '../../../services/machines/machineHistory';
import { Column } from '../../ui/Flex';
import { ErrorState, LoadingState, StateMessage } from '../../ui/StateMessage';
import { sizes, spacing } from '../../ui/tokens';
import { HistoryItem } from './HistoryItem';
import { TrendPanel } from './TrendPanel';

interface HistoryListProps {
  /** Null shows only `header`. */
  history: MachineHistory | null;
  header?: ReactNode;
}

const styles = StyleSheet.create({
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  content: { padding: spacing.lg },
  header: { marginBottom: spacing.lg },
});

function HistoryStatus({ history: { rows, isError, refetch } }: { history: MachineHistory }): ReactElement | null {
  if (isError) return <ErrorState onRetry={refetch} />;
  if (!rows) return <LoadingState />;
  if (rows.length > 0) return null;
  return <StateMessage icon={FileText} title={historyText.emptyTitle} message={historyText.emptyMessage} />;
}

export function HistoryList({ history, header }: HistoryListProps): ReactElement {
  const entries = history?.rows;
  const trend = useMemo(() => entries && computeTrend(entries), [entries]);
  return (
    <View style={styles.column}>
      <FlashList
        data={entries}
        keyExtractor={({ session }) => session.id}
        renderItem={({ item }) => <HistoryItem entry={item} isLast={item === entries?.at(-1)} />}
        ListHeaderComponent={
          <Column gap="lg" style={styles.header}>
            {header}
            {trend && <TrendPanel trend={trend} />}
          </Column>
        }
        ListFooterComponent={history && <HistoryStatus history={history} />}
        contentContainerStyle={styles.content}
        onEndReached={history?.loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}
