import { useEffect, useState, useSyncExternalStore } from 'react';

import type { LiveSource } from '../services/alignment';
import { isDialMeasurement } from '../services/dials/dialMeasurement';
import { createIndicatorLive, type IndicatorLive, PLANE_POSITIONS } from '../services/dials/indicatorLive';
import {
  DIAL_ROLES,
  DIAL_SLOTS,
  type DialMethod,
  type DialSlot,
  type Measurement,
  type Plane,
} from '../services/domain';
import type { IndicatorLinkState } from '../services/indicators/IndicatorLink';
import { useServices } from './useServices';
import { useSession } from './useSession';

export function useIndicatorLinkState(): IndicatorLinkState {
  const { indicatorLink } = useServices().bluetooth;
  return useSyncExternalStore(indicatorLink.subscribeToState, indicatorLink.getState);
}

/** The first dial of `method` that no indicator is assigned to. */
export function useUnassignedSlot(method: DialMethod): DialSlot | undefined {
  const { indicators } = useIndicatorLinkState();
  return DIAL_SLOTS.find((slot) => !indicators.some((indicator) => indicator.slot === DIAL_ROLES[method][slot]));
}

export interface IndicatorLiveBinding {
  /** Null unless `measurement` was captured from indicators that are still mounted as they were. */
  live: IndicatorLive | null;
  /** Null until the user has stated a clock position of `plane`, and while a `ReferenceAnomaly` is pending. */
  source: LiveSource | null;
}

const subscribeToNothing = () => (): void => undefined;

export function useIndicatorLive(measurement: Measurement, plane: Plane): IndicatorLiveBinding {
  const { bluetooth, clock } = useServices();
  const { isReferenceLost } = useSession().session;
  // A measurement cannot change during its correction, but reading the session again changes its identity.
  const [createdLive] = useState(() =>
    isDialMeasurement(measurement) && measurement.source.setup.input === 'indicators'
      ? createIndicatorLive({ link: bluetooth.indicatorLink, clock }, measurement)
      : null,
  );
  const live = isReferenceLost ? null : createdLive;
  useEffect(() => live?.startMonitoring(), [live]);
  useEffect(() => live?.stopLiveValues, [live, plane]);

  const isRunning = useSyncExternalStore(live?.state.subscribe ?? subscribeToNothing, () => {
    const state = live?.state.getState();
    return !state?.anomaly && PLANE_POSITIONS[plane].some((position) => position === state?.position);
  });
  return { live, source: live && isRunning ? live.source : null };
}
