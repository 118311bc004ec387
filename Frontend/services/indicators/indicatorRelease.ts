import type { Unsubscribe } from '../device/clock';
import { isSessionOpen } from '../domain';
import type { SessionStore } from '../session/sessionStore';
import type { IndicatorLink } from './IndicatorLink';

export function disconnectIndicators(link: IndicatorLink): void {
  link.getState().indicators.forEach(({ deviceId }) => link.disconnectIndicator(deviceId));
}

/** Polling drains an indicator's coin cell, so its connection ends with the session. */
export function disconnectIndicatorsOnSessionEnd(
  link: IndicatorLink,
  sessionState: SessionStore['state'],
): Unsubscribe {
  return sessionState.subscribe(({ active }, { active: previous }) => {
    if (!active || active.session.id !== previous?.session.id) return;
    if (isSessionOpen(previous.session) && !isSessionOpen(active.session)) disconnectIndicators(link);
  });
}
