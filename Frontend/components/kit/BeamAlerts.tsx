import Crosshair from 'lucide-react-native/icons/crosshair';
import { type ReactElement, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import { useBeamZones } from '../../hooks/useBeams';
import { useSession } from '../../hooks/useSession';
import type { AlignmentSession } from '../../services/domain';
import { kitText } from '../../services/i18n/kit';
import { type AimStatus, type KitLink, UNIT_ROLES } from '../../services/kit/KitLink';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { AdjustLaserSheet } from './AdjustLaserSheet';

function dependsOnMounting(session: AlignmentSession): boolean {
  return session.readings.length > 0 || (session.measurements.length > 0 && !session.isReferenceLost);
}

/** Asks about a suspected re-aim, in place of `children`, if the session holds anything that it would invalidate. */
function AimCheck({ aim, children }: { aim: AimStatus; children: ReactNode }): ReactNode {
  const { session, dispatchEvent } = useSession();
  const isInDoubt = useSyncExternalStore(aim.subscribeToDoubt, aim.isAimInDoubt);
  const hasReadings = dependsOnMounting(session);
  useEffect(() => {
    if (isInDoubt && !hasReadings) aim.confirmAim();
  }, [aim, isInDoubt, hasReadings]);
  if (!isInDoubt || !hasReadings) return children;

  async function restartMeasurement(): Promise<void> {
    await dispatchEvent({ type: 'instrumentMoved' });
    await dispatchEvent({ type: 'measurementRequested' });
    aim.confirmAim();
  }

  return (
    <Banner tone="warn" icon={Crosshair} title={kitText.aimQuestionTitle} message={kitText.aimQuestionMessage}>
      <Row isWrapping>
        <Button isFlexible label={kitText.aimChanged} onPress={restartMeasurement} />
        <Button isFlexible label={kitText.aimUnchanged} onPress={aim.confirmAim} />
      </Row>
    </Banner>
  );
}

/** At most one banner: a beam off its detector, a suspected re-aim, or a beam near the edge. */
export function BeamAlerts({ link, isConnected }: { link: KitLink; isConnected: boolean }): ReactElement {
  const { session } = useSession();
  const zones = useBeamZones(link);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const outOfRangeRoles = UNIT_ROLES.filter((role) => zones[role] === 'outOfRange');
  const nearEdgeRoles = UNIT_ROLES.filter((role) => zones[role] === 'nearEdge');

  function renderBanner(): ReactNode {
    const showBeamsButton = <Button label={kitText.showBeams} onPress={() => setIsSheetOpen(true)} />;
    if (outOfRangeRoles.length > 0) {
      return (
        <Banner
          tone="fail"
          icon={Crosshair}
          title={kitText.adjustLaser}
          message={kitText.formatBeamOff(outOfRangeRoles)}
        >
          {showBeamsButton}
        </Banner>
      );
    }
    const edgeBanner = nearEdgeRoles.length > 0 && (
      <Banner
        tone="warn"
        icon={Crosshair}
        title={kitText.nearEdgeTitle}
        message={kitText.formatNearEdge(nearEdgeRoles)}
      >
        {showBeamsButton}
      </Banner>
    );
    return link.aim ? <AimCheck aim={link.aim}>{edgeBanner}</AimCheck> : edgeBanner;
  }

  return (
    <>
      {isConnected && renderBanner()}
      {isSheetOpen && (
        <AdjustLaserSheet link={link} hasReadings={dependsOnMounting(session)} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
