import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

import type { LaserCapture } from '../../hooks/useLaserCapture';
import { useWindowValue } from '../../hooks/useSampleWindow';
import { useSettings } from '../../hooks/useSettings';
import { findCaptureBlocker, isHandsFreeCaptureDue } from '../../services/capture/captureTasks';
import { describeCaptureState, getCaptureLabel, measureText } from '../../services/i18n/measure';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { typography } from '../ui/tokens';
import { useAction } from '../ui/useAction';

// Two lines high, so that the controls above stay where they are when the message changes.
const styles = StyleSheet.create({ status: { minHeight: 2 * typography.strong.lineHeight } });

function CaptureStatus({ capture: { sampleWindow, context } }: { capture: LaserCapture }): ReactElement {
  const { message, progress } = useWindowValue(sampleWindow, (snapshot) => ({
    message: describeCaptureState(context, snapshot),
    progress:
      snapshot.live && findCaptureBlocker(context, snapshot)?.reason === 'averaging'
        ? snapshot.restMs / snapshot.windowMs
        : null,
  }));
  return (
    <Column gap="sm" justify="center" style={styles.status}>
      <Text testID="capture-status" variant="strong" align="center">
        {message}
      </Text>
      {progress !== null && <ProgressBar label={measureText.averagingProgress} fraction={progress} />}
    </Column>
  );
}

/** The primary action with the reason why it is disabled. In hands-free mode it also runs by itself. */
export function CaptureButton({ capture }: { capture: LaserCapture }): ReactElement {
  const { sampleWindow, context } = capture;
  const { isHandsFree } = useSettings();
  const isFocused = useIsFocused();
  const { runAction } = useAction(capture.runTask);
  const { isBlocked, isDue } = useWindowValue(sampleWindow, (snapshot) => ({
    isBlocked: findCaptureBlocker(context, snapshot) !== null,
    isDue: isHandsFree && isFocused && isHandsFreeCaptureDue(context, snapshot),
  }));
  const label = getCaptureLabel(context);

  const runHandsFree = useEffectEvent(runAction);
  useEffect(() => {
    if (isDue) runHandsFree();
  }, [isDue, label]);

  return (
    <>
      <CaptureStatus capture={capture} />
      <Button variant="primary" label={label} isDisabled={isBlocked} onPress={runAction} />
    </>
  );
}
