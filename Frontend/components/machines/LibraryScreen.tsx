import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useMachineList } from '../../hooks/useMachineList';
import { machinesText } from '../../services/i18n/machines';
import type { MachineFilter } from '../../services/storage/repositories';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { createStyles } from '../ui/theme';
import { sizes } from '../ui/tokens';
import { useLayout } from '../ui/useLayout';
import { MachineDetailPane } from './detail/MachineDetailPane';
import { FilterChip } from './FilterChip';
import { type EmptyReason, MachineList } from './MachineList';
import { Pane } from './Pane';

const useStyles = createStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '38%', minWidth: 340, borderRightWidth: 1, borderColor: colors.border },
  create: { minHeight: sizes.primaryTarget },
}));

function getEmptyReason({ searchText, kind, isOutOfToleranceOnly }: MachineFilter): EmptyReason {
  if (kind !== 'all' || isOutOfToleranceOnly) return 'noFilterMatch';
  return searchText === '' ? 'noMachines' : 'noSearchMatch';
}

export function LibraryScreen(): ReactElement {
  const styles = useStyles();
  const { isTwoPane } = useLayout();
  const [filter, setFilter] = useState<MachineFilter>({ searchText: '', kind: 'all', isOutOfToleranceOnly: false });
  const [requestedId, setRequestedId] = useState<string>();
  const machines = useMachineList(filter);
  const { rows, isPrevious } = machines;
  const updateFilter = (changes: Partial<MachineFilter>): void => setFilter((current) => ({ ...current, ...changes }));

  const emptyReason = getEmptyReason(filter);
  const isLibraryEmpty = rows?.length === 0 && !isPrevious && emptyReason === 'noMachines';
  const hasDetailPane = isTwoPane && !isLibraryEmpty;
  const selectedId = hasDetailPane ? (rows?.find(({ id }) => id === requestedId) ?? rows?.[0])?.id : undefined;
  const createButton = (
    <Button
      variant={hasDetailPane ? 'secondary' : 'primary'}
      icon={Plus}
      label={machinesText.create}
      style={styles.create}
      onPress={() => router.navigate('/machines/new')}
    />
  );
  return (
    <Screen
      title={machinesText.libraryTitle}
      mode="fixed"
      actions={
        <IconButton
          icon={ScanQrCode}
          color="onHeader"
          label={machinesText.scan}
          onPress={() => router.navigate('/scan')}
        />
      }
      footer={!hasDetailPane && createButton}
    >
      <View style={styles.panes}>
        <Pane style={hasDetailPane ? styles.listPane : undefined} footer={hasDetailPane && createButton}>
          <MachineList
            machines={machines}
            emptyReason={emptyReason}
            header={
              <Row isWrapping>
                <FilterChip
                  label={machinesText.outOfToleranceFilter}
                  isChecked={filter.isOutOfToleranceOnly}
                  onChange={(isOutOfToleranceOnly) => updateFilter({ isOutOfToleranceOnly })}
                />
                <FilterChip
                  label={machinesText.hideDemoFilter}
                  isChecked={filter.kind === 'real'}
                  onChange={(hidesDemo) => updateFilter({ kind: hidesDemo ? 'real' : 'all' })}
                />
              </Row>
            }
            selectedId={selectedId}
            onSearch={(searchText) => updateFilter({ searchText })}
            onSelect={({ id }) => (hasDetailPane ? setRequestedId(id) : router.navigate(`/machines/${id}`))}
          />
        </Pane>
        {selectedId !== undefined && <MachineDetailPane key={selectedId} machineId={selectedId} />}
      </View>
    </Screen>
  );
}
