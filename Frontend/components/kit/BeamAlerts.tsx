import { useIsFocused } from 'expo-router';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { type ReactElement, type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import { useBeamZones } from '../../hooks/useBeams';
import { useSession } from '../../hooks/useSession';
import { kitText } from '../../services/i18n/kit';
import { type AimStatus, type KitLink, UNIT_ROLES } from '../../services/kit/KitLink';
import { dependsOnMounting } from '../../services/session/sessionResults';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { AdjustLaserSheet } from './AdjustLaserSheet';

export interface UnsavedReadingsProps {
  /** Given while the screen holds readings that the session does not, such as a sweep. Called if a laser was re-aimed. */
  onDiscardUnsavedReadings?: () => void;
}

interface AimCheckProps extends UnsavedReadingsProps {
  aim: AimStatus;
  hasReadings: boolean;
  children: ReactNode;
}

interface BeamAlertsProps extends UnsavedReadingsProps {
  link: KitLink;
  isConnected: boolean;
}

/** Asks about a suspected re-aim, in place of `children`, if there are readings that it would invalidate. */
function AimCheck({ aim, hasReadings, onDiscardUnsavedReadings, children }: AimCheckProps): ReactNode {
  const { dispatchEvent } = useSession();
  const isFocused = useIsFocused();
  const isUnconfirmed = useSyncExternalStore(aim.subscribeToAimStatus, aim.isAimUnconfirmed);
  useEffect(() => {
    if (isFocused && isUnconfirmed && !hasReadings) aim.confirmAim();
  }, [aim, isFocused, isUnconfirmed, hasReadings]);
  if (!isUnconfirmed || !hasReadings) return children;

  async function restartMeasurement(): Promise<void> {
    await dispatchEvent({ type: 'instrumentMoved' });
    await dispatchEvent({ type: 'measurementRequested' });
    onDiscardUnsavedReadings?.();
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
export function BeamAlerts({ link, isConnected, onDiscardUnsavedReadings }: BeamAlertsProps): ReactElement {
  const { session } = useSession();
  const hasReadings = dependsOnMounting(session) || onDiscardUnsavedReadings !== undefined;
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
    if (!link.aim) return edgeBanner;
    return (
      <AimCheck aim={link.aim} hasReadings={hasReadings} onDiscardUnsavedReadings={onDiscardUnsavedReadings}>
        {edgeBanner}
      </AimCheck>
    );
  }

  return (
    <>
      {isConnected && renderBanner()}
      {isSheetOpen && <AdjustLaserSheet link={link} hasReadings={hasReadings} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
