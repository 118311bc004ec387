import { memo, type ReactElement } from 'react';

import { useMachine } from '../../../hooks/useMachine';
import { ErrorState } from '../../ui/StateMessage';
import { Pane } from '../Pane';
import { MachineActions } from './MachineActions';
import { MachineTabs } from './MachineTabs';

/** The selected machine, beside the library's list. */
export const MachineDetailPane = memo(function MachineDetailPane({ machineId }: { machineId: string }): ReactElement {
  const { data: machine, isError, refetch } = useMachine(machineId);
  return (
    <Pane footer={machine && <MachineActions machine={machine} />}>
      {machine ? <MachineTabs machine={machine} /> : isError && <ErrorState onRetry={() => refetch()} />}
    </Pane>
  );
});
