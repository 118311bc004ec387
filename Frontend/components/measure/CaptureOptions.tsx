import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LaserCapture } from '../../hooks/useLaserCapture';
import { useSession } from '../../hooks/useSession';
import { commonText } from '../../services/i18n/common';
import { formatShaftAngle, measureText } from '../../services/i18n/measure';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Badge } from '../ui/StatusBadge';
import { useDialog } from '../ui/useDialog';

const METHOD_OPTIONS = [
  { value: false, label: measureText.threeReadings },
  { value: true, label: measureText.sweep },
];

/** The choice of method until a measurement is under way; then its readings, and a way to start over. */
export function CaptureOptions({ capture }: { capture: LaserCapture }): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { askConfirmation } = useDialog();
  const { task, readings } = capture.context;

  async function discardReadings(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: measureText.startOverTitle,
      message: measureText.startOverMessage,
      confirmLabel: commonText.discard,
      isDestructive: true,
    });
    if (isConfirmed) await dispatchEvent({ type: 'readingsDiscarded' });
  }

  if (task !== 'sweepEnd' && readings.length === 0) {
    return (
      <SegmentedControl
        label={measureText.method}
        options={METHOD_OPTIONS}
        value={task === 'sweepStart'}
        onChange={capture.selectSweep}
      />
    );
  }
  return (
    <Row isWrapping justify="center">
      {readings.map(({ index, angleDeg }) => (
        <View key={index} accessible role="img" aria-label={measureText.formatReadingTaken(index, angleDeg)}>
          <Badge tone="ok" icon={Check} label={formatShaftAngle(angleDeg)} />
        </View>
      ))}
      {!session.isExtendingMeasurement && (
        <Button
          variant="plain"
          icon={RotateCcw}
          label={measureText.startOver}
          onPress={task === 'sweepEnd' ? capture.cancelSweep : discardReadings}
        />
      )}
    </Row>
  );
}
