import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useIndicatorLinkState } from '../../hooks/useIndicators';
import { useServices } from '../../hooks/useServices';
import { describeIndicatorProblem } from '../../services/dials/indicatorCapture';
import type { IndicatorMonitor } from '../../services/dials/indicatorMonitor';
import type { DialMethod } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { ReconnectionBanner } from '../kit/ReconnectionBanner';
import { Banner } from '../ui/Banner';

/** Why the indicators give no values: a lost link, a hold mode, an invalid value or silence. */
export function IndicatorAlerts({
  monitor,
  method,
}: {
  monitor: IndicatorMonitor;
  method: DialMethod;
}): ReactElement | null {
  const { indicatorLink } = useServices().bluetooth;
  const problem = useStore(monitor.state, (snapshot) => describeIndicatorProblem(snapshot, method));
  const dropped = useIndicatorLinkState().indicators.flatMap(({ slot: role, phase, reconnectDeadlineMs }) =>
    role && (phase === 'reconnecting' || phase === 'lost') ? [{ name: dialText.dial[role], reconnectDeadlineMs }] : [],
  );
  if (dropped.length === 0) return problem ? <Banner tone="warn" message={problem} /> : null;
  return (
    <ReconnectionBanner
      deviceNames={dropped.map(({ name }) => name)}
      deadlineMs={dropped.find(({ reconnectDeadlineMs }) => reconnectDeadlineMs)?.reconnectDeadlineMs ?? null}
      onReconnect={indicatorLink.reconnect}
    />
  );
}
