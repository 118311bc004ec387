import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { type CorrectionPlan, movesStationaryMachine, type PlanePlan } from '../../services/alignment';
import { type Plane, PLANES } from '../../services/domain';
import { limitsText, toolsText } from '../../services/i18n/corrections';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { openTool } from './tools';

function PlaneNotice({ plane, planePlan }: { plane: Plane; planePlan: PlanePlan }): ReactElement | null {
  const sessionId = useSession().session.id;
  const { isLimited, reachesTolerance, shimChanges } = planePlan;
  if (isLimited && reachesTolerance)
    return <Banner title={limitsText.boundTitle[plane]} message={limitsText.limitedMessage} />;
  if (isLimited) {
    return (
      <Banner tone="warn" title={limitsText.boundTitle[plane]} message={limitsText.boundMessage}>
        <Button label={limitsText.chooseFeet} onPress={() => openTool(sessionId, 'lockedFeet')} />
      </Banner>
    );
  }
  if (reachesTolerance || !shimChanges) return null;
  return (
    <Banner tone="warn" title={limitsText.coarseShimsTitle} message={limitsText.coarseShimsMessage}>
      <Button label={toolsText.shims} onPress={() => openTool(sessionId, 'shims')} />
    </Banner>
  );
}

/** Says why the advised moves differ from the full correction of the motor. Renders nothing when they do not. */
export function PlanNotice({
  plan,
  planes = PLANES,
}: {
  plan: CorrectionPlan;
  planes?: readonly Plane[];
}): ReactElement {
  const openPlanes = planes.filter((plane) => !plan[plane].isAligned);
  return (
    <>
      {openPlanes.map((plane) => (
        <PlaneNotice key={plane} plane={plane} planePlan={plan[plane]} />
      ))}
      {openPlanes.some((plane) => movesStationaryMachine(plan[plane])) && (
        <Banner tone="warn" title={limitsText.pipingTitle} message={limitsText.pipingMessage} />
      )}
    </>
  );
}
