import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { playHapticCue } from '../../services/device/haptics';
import { captureIndicators, findOpenPosition, invalidatesCaptures } from '../../services/dials/indicatorCapture';
import {
  createIndicatorMonitor,
  type IndicatorDisturbance,
  type IndicatorMonitor,
  type IndicatorSnapshot,
} from '../../services/dials/indicatorMonitor';
import type { ClockPosition } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { indicatorText } from '../../services/i18n/indicators';
import type { DialEntryProps } from '../dials/dialScreenProps';
import { useAction } from '../ui/useAction';
import { useDialog } from '../ui/useDialog';

interface IndicatorCapture {
  monitor: IndicatorMonitor;
  /** Where the next capture is filed; undefined once all four positions have one. */
  position: ClockPosition | undefined;
  selectPosition: (position: ClockPosition) => void;
  captureReadings: () => void;
  /** Why the last attempt captured nothing. */
  refusal: string | undefined;
  /** Blocks capture until the user has said whether an indicator's zero changed. */
  disturbance: IndicatorDisturbance | undefined;
  dismissDisturbance: () => void;
}

/** Captures both indicators on a tap, or on a press of either instrument's button. */
export function useIndicatorCapture({ entry, onChange }: DialEntryProps): IndicatorCapture {
  const { bluetooth, clock } = useServices();
  const { askConfirmation } = useDialog();
  const isFocused = useIsFocused();
  const link = bluetooth.indicatorLink;
  const [monitor] = useState(() => createIndicatorMonitor({ link, clock }, entry.method));
  // A selection lasts for the captures that it was made with, so that clearing them starts at the top again.
  const [selection, setSelection] = useState({ position: findOpenPosition(entry), captures: entry.captures });
  const [refusal, setRefusal] = useState<string>();
  const [disturbance, setDisturbance] = useState<IndicatorDisturbance>();
  const position = selection.captures === entry.captures ? selection.position : findOpenPosition(entry);

  const { runAction: captureReadings } = useAction(async () => {
    if (!position || disturbance) return playHapticCue('error');
    const outcome = captureIndicators(entry, monitor.takeSnapshot(), position);
    setRefusal(outcome.refusal);
    playHapticCue(outcome.refusal !== undefined || outcome.duplicatePosition ? 'error' : 'success');
    if (outcome.refusal !== undefined) return;
    if (outcome.duplicatePosition) {
      const isTurned = await askConfirmation({
        title: indicatorText.unturnedTitle,
        message: indicatorText.formatSameReadings(dialText.position[outcome.duplicatePosition]),
        confirmLabel: indicatorText.captureAnyway,
      });
      if (!isTurned) return;
    }
    onChange(outcome.entry);
    setSelection({ position: findOpenPosition(outcome.entry, position), captures: outcome.entry.captures });
  });

  const handleButton = useEffectEvent(() => captureReadings());
  const handleDisturbance = useEffectEvent((reported: IndicatorDisturbance, snapshot: IndicatorSnapshot) => {
    if (invalidatesCaptures(reported, entry, snapshot)) setDisturbance(reported);
  });
  useEffect(() => monitor.startMonitoring((reported, snapshot) => handleDisturbance(reported, snapshot)), [monitor]);
  useEffect(() => (isFocused ? link.subscribeToButton(() => handleButton()) : undefined), [link, isFocused]);

  return {
    monitor,
    position,
    selectPosition: (selected) => setSelection({ position: selected, captures: entry.captures }),
    captureReadings,
    refusal,
    disturbance,
    dismissDisturbance: () => setDisturbance(undefined),
  };
}
