import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useState } from 'react';

import { useKitState } from '../../hooks/useKitConnection';
import { useServices } from '../../hooks/useServices';
import { kitText } from '../../services/i18n/kit';
import { ListRow } from '../ui/ListRow';
import { PanelList } from '../ui/Panel';
import { AdjustLaserSheet } from './AdjustLaserSheet';

/** Opens the beam view before measuring. Renders nothing unless the Bluetooth kit is connected. */
export function AdjustLaserRow(): ReactElement {
  const { kitLink } = useServices().bluetooth;
  const { phase } = useKitState(kitLink);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {phase === 'connected' && (
        <PanelList>
          <ListRow
            icon={ScanLine}
            title={kitText.adjustLaser}
            subtitle={kitText.adjustHint}
            onPress={() => setIsOpen(true)}
          />
        </PanelList>
      )}
      {isOpen && <AdjustLaserSheet link={kitLink} hasReadings={false} onClose={() => setIsOpen(false)} />}
    </>
  );
}
