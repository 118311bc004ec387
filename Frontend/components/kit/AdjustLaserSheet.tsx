import { type ReactElement, useEffect } from 'react';

import { useBeamSample } from '../../hooks/useBeams';
import { useKitState } from '../../hooks/useKitConnection';
import { commonText } from '../../services/i18n/common';
import { kitText } from '../../services/i18n/kit';
import { getUnitSample } from '../../services/kit/beamZone';
import { type KitLink, UNIT_ROLES } from '../../services/kit/KitLink';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { DetectorGauge } from './DetectorGauge';

interface AdjustLaserSheetProps {
  link: KitLink;
  /** Re-aiming would invalidate readings. */
  hasReadings: boolean;
  onClose: () => void;
}

function DetectorGauges({ link }: { link: KitLink }): ReactElement {
  const { units } = useKitState(link);
  const sample = useBeamSample(link);
  return (
    <Row align="stretch">
      {UNIT_ROLES.map((role) => {
        const unit = units[role];
        return unit && <DetectorGauge key={role} unit={unit} sample={sample && getUnitSample(sample, role)} />;
      })}
    </Row>
  );
}

/** Shows where each beam sits on its detector. No reading is taken while it is open. */
export function AdjustLaserSheet({ link, hasReadings, onClose }: AdjustLaserSheetProps): ReactElement {
  useEffect(() => link.aim?.startAdjustment(), [link]);
  return (
    <Sheet
      title={kitText.adjustLaser}
      onClose={onClose}
      footer={<Button variant="primary" label={commonText.done} onPress={onClose} />}
    >
      {hasReadings ? <Banner message={kitText.adjustWarning} /> : <Text>{kitText.adjustInstruction}</Text>}
      <DetectorGauges link={link} />
    </Sheet>
  );
}
