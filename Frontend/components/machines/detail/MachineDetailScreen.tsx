import type { ReactElement } from 'react';

import { useMachine } from '../../../hooks/useMachine';
import { useMachineHistory } from '../../../hooks/useMachineHistory';
import type { Machine } from '../../../services/domain';
import { historyText } from '../../../services/i18n/history';
import { machinesText } from '../../../services/i18n/machines';
import { RecordGate } from '../../ui/RecordGate';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/useLayout';
import { HistoryList } from './HistoryList';
import { MachineActions } from './MachineActions';
import { MachineFacts } from './MachineFacts';
import { MachineHeading } from './MachineHeading';
import { MachineTabs } from './MachineTabs';

function HistoryPane({ machine }: { machine: Machine }): ReactElement {
  const header = (
    <Text variant="title" headingLevel={2}>
      {historyText.title}
    </Text>
  );
  return <HistoryList history={useMachineHistory(machine)} header={header} />;
}

export function MachineDetailScreen({ machineId }: { machineId: string }): ReactElement {
  const { isTwoPane } = useLayout();
  return (
    <RecordGate title={machinesText.detailTitle} query={useMachine(machineId)}>
      {(machine) => (
        <Screen
          key={machine.id}
          title={machinesText.detailTitle}
          isDemoRecord={machine.demo}
          mode="fixed"
          aside={
            isTwoPane && (
              <>
                <MachineHeading machine={machine} />
                <MachineFacts machine={machine} />
              </>
            )
          }
          footer={<MachineActions machine={machine} />}
        >
          {isTwoPane ? <HistoryPane machine={machine} /> : <MachineTabs machine={machine} />}
        </Screen>
      )}
    </RecordGate>
  );
}
