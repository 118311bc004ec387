import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactElement, useState } from 'react';

import { useMachineHistory } from '../../../hooks/useMachineHistory';
import type { Machine } from '../../../services/domain';
import { historyText } from '../../../services/i18n/history';
import { machinesText } from '../../../services/i18n/machines';
import { Row } from '../../ui/Flex';
import { Icon } from '../../ui/Icon';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { LoadingState } from '../../ui/StateMessage';
import { Text } from '../../ui/Text';
import { HistoryList } from './HistoryList';
import { MachineFacts } from './MachineFacts';
import { MachineHeading } from './MachineHeading';

const TABS = [
  { value: 'history', label: historyText.title },
  { value: 'details', label: machinesText.details },
] as const;

/** A machine in one column. It opens on the history if there is one. */
export function MachineTabs({ machine }: { machine: Machine }): ReactElement {
  const history = useMachineHistory(machine);
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]['value']>();
  if (!history.rows && !history.isError) return <LoadingState />;

  const tab = selectedTab ?? (history.rows?.length === 0 ? 'details' : 'history');
  return (
    <HistoryList
      history={tab === 'history' ? history : null}
      header={
        <>
          <MachineHeading machine={machine} />
          <SegmentedControl label={machinesText.view} options={TABS} value={tab} onChange={setSelectedTab} />
          {tab === 'history' && machine.notes !== '' && (
            <Row align="flex-start">
              <Icon glyph={StickyNote} color="textMuted" size={18} />
              <Text variant="caption" numberOfLines={2}>
                {machine.notes}
              </Text>
            </Row>
          )}
          {tab === 'details' && <MachineFacts machine={machine} />}
        </>
      }
    />
  );
}
