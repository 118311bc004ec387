import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { getMachineDistances } from '../../services/domain';
import { hasMeasuredData } from '../../services/session/sessionResults';
import { PanelList } from '../ui/Panel';
import { InstrumentRow } from './InstrumentRow';

export function SessionInstrumentRow(): ReactElement {
  const { session, machine, dispatchEvent } = useSession();
  return (
    <PanelList>
      <InstrumentRow
        value={session.instrument}
        hasReadings={hasMeasuredData(session)}
        onSelect={(instrument) =>
          dispatchEvent({ type: 'instrumentSelected', instrument, distances: getMachineDistances(machine, instrument) })
        }
      />
    </PanelList>
  );
}
