import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { LaserCapture } from '../../hooks/useLaserCapture';
import { useSession } from '../../hooks/useSession';
import { commonText } from '../../services/i18n/common';
import { formatShaftAngle, measureText } from '../../services/i18n/measure';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { PanelList } from '../ui/Panel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Badge } from '../ui/StatusBadge';
import { useDialog } from '../ui/useDialog';
import { HandsFreeSwitch } from './HandsFreeSwitch';

const METHOD_OPTIONS = [
  { value: false, label: measureText.threeReadings },
  { value: true, label: measureText.sweep },
];

/** The readings taken so far with a way to start over, the choice of method, and the hands-free switch. */
export function CaptureOptions({ capture }: { capture: LaserCapture }): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { askConfirmation } = useDialog();
  const { task, readings } = capture.context;
  const isSweep = task !== 'reading';
  const canRestart = !session.isExtendingMeasurement;

  async function restartMeasurement(isNextSweep: boolean): Promise<void> {
    if (readings.length > 0) {
      const isConfirmed = await askConfirmation({
        title: measureText.startOverTitle,
        message: measureText.startOverMessage,
        confirmLabel: commonText.discard,
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    // Selected first: otherwise hands-free mode would take a new reading 1 as soon as the readings are gone.
    capture.selectMethod(isNextSweep);
    if (readings.length > 0) await dispatchEvent({ type: 'readingsDiscarded' });
  }

  return (
    <Column gap="sm">
      {(readings.length > 0 || task === 'sweepEnd') && (
        <Row isWrapping justify="center">
          {readings.map(({ index, angleDeg }) => (
            <View key={index} accessible role="img" aria-label={measureText.formatReadingTaken(index, angleDeg)}>
              <Badge tone="ok" icon={Check} label={formatShaftAngle(angleDeg)} />
            </View>
          ))}
          {canRestart && (
            <Button
              variant="plain"
              icon={RotateCcw}
              label={measureText.startOver}
              onPress={() => restartMeasurement(isSweep)}
            />
          )}
        </Row>
      )}
      {canRestart && (
        <SegmentedControl
          label={measureText.method}
          options={METHOD_OPTIONS}
          value={isSweep}
          onChange={(isNextSweep) => isNextSweep !== isSweep && restartMeasurement(isNextSweep)}
        />
      )}
      <PanelList>
        <HandsFreeSwitch />
      </PanelList>
    </Column>
  );
}
