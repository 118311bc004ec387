import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Factory from 'lucide-react-native/icons/factory';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PagedRows } from '../../hooks/usePagedStorageQuery';
import { machinesText } from '../../services/i18n/machines';
import type { MachineSummary } from '../../services/storage/repositories';
import { Divider } from '../ui/Panel';
import { ErrorState, LoadingState, StateMessage } from '../ui/StateMessage';
import { sizes, spacing } from '../ui/tokens';
import { type Action, useAction } from '../ui/useAction';
import { MachineRow } from './MachineRow';
import { MachineSearchField } from './MachineSearchField';

const EMPTY_ICONS = { noMachines: Factory, noSearchMatch: SearchX, noFilterMatch: ListFilter };
export type EmptyReason = keyof typeof EMPTY_ICONS;

interface MachineListProps {
  machines: PagedRows<MachineSummary>;
  /** What an empty list says; null for nothing. */
  emptyReason: EmptyReason | null;
  /** Scrolls with the rows, below the search field. */
  header?: ReactNode;
  /** The machine shown in a pane beside the list. */
  selectedId?: string;
  onSearch: (searchText: string) => void;
  onSelect: Action<[machine: MachineSummary]>;
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.lg },
  firstHeader: { paddingTop: spacing.lg },
  empty: { paddingVertical: spacing.xxl },
});

/** The searchable list that the library and the picker share. */
export function MachineList({
  machines,
  emptyReason,
  header,
  selectedId,
  onSearch,
  onSelect,
}: MachineListProps): ReactElement {
  const isInset = useWindowDimensions().width > sizes.maxContentWidth && selectedId === undefined;
  const listRef = useRef<FlashListRef<MachineSummary>>(null);
  const { rows, isPrevious, isError, loadMore, refetch } = machines;
  // One action for all rows, so that two rows cannot be chosen at once.
  const { runAction: selectMachine } = useAction((machine: MachineSummary) => {
    Keyboard.dismiss();
    return onSelect(machine);
  });
  useEffect(() => {
    if (isPrevious) listRef.current?.scrollToTop({ animated: false });
  }, [isPrevious]);

  const isEmpty = rows?.length === 0;
  const hasNoMachines = isEmpty && !isPrevious && (emptyReason === null || emptyReason === 'noMachines');
  const emptyMessage = emptyReason && (
    <StateMessage icon={EMPTY_ICONS[emptyReason]} {...machinesText.empty[emptyReason]} />
  );
  if (!rows && !isError) return <LoadingState />;
  if (hasNoMachines && emptyMessage) return emptyMessage;

  return (
    <View style={styles.column}>
      {!hasNoMachines && (
        <View style={styles.search}>
          <MachineSearchField onSearch={onSearch} />
        </View>
      )}
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(machine) => machine.id}
        renderItem={({ item }) => (
          <MachineRow machine={item} isSelected={item.id === selectedId} isInset={isInset} onPress={selectMachine} />
        )}
        ListHeaderComponent={
          <>
            {header ? <View style={[styles.header, hasNoMachines && styles.firstHeader]}>{header}</View> : null}
            {!isEmpty && (
              <View style={isInset && styles.inset}>
                <Divider />
              </View>
            )}
          </>
        }
        ListEmptyComponent={
          !isError && emptyReason !== 'noMachines' ? <View style={styles.empty}>{emptyMessage}</View> : null
        }
        ListFooterComponent={isError ? <ErrorState onRetry={refetch} /> : null}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </View>
  );
}
