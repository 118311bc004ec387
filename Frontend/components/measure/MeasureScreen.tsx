import Target from 'lucide-react-native/icons/circle-dot';
import { type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useLaserCapture } from '../../hooks/useLaserCapture';
import { useSession } from '../../hooks/useSession';
import { suggestReadingAngle } from '../../services/capture/measurementAssessment';
import type { Distances } from '../../services/domain';
import { measureText } from '../../services/i18n/measure';
import { DemoShaftDrag } from '../demo/DemoShaftDrag';
import { DemoTrainer } from '../demo/DemoTrainer';
import { FlowScreen } from '../flow/FlowScreen';
import { GuideButton } from '../guide/GuideButton';
import { KitAlerts } from '../kit/KitAlerts';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/useLayout';
import { CaptureButton } from './CaptureButton';
import { CaptureOptions } from './CaptureOptions';
import { LiveReadout } from './LiveReadout';
import { ShaftDial } from './ShaftDial';

const COMPACT_DIAL_SIZE = 156;

function useDialSize(isDemo: boolean): number {
  const { isTwoPane, isShort, isTablet } = useLayout();
  const { width, height } = useWindowDimensions();
  if (isTwoPane) return Math.min(0.4 * width, 0.55 * height);
  if (isTablet) return 0.4 * height;
  return isShort ? COMPACT_DIAL_SIZE : Math.min(0.8 * width, (isDemo ? 0.215 : 0.3) * height);
}

export function MeasureScreen({ distances }: { distances: Distances }): ReactElement {
  const { session } = useSession();
  const { isTwoPane, isShort } = useLayout();
  const dialSize = useDialSize(session.demo);
  const capture = useLaserCapture(distances);
  const suggestedAngleDeg = useMemo(() => {
    const measurement = session.measurements.at(-1);
    return measurement && session.isExtendingMeasurement ? suggestReadingAngle(session, measurement) : null;
  }, [session]);

  const isCompact = isShort && !isTwoPane;
  const readout = <LiveReadout sampleWindow={capture.sampleWindow} isStacked={isCompact} />;
  const dial = (
    <Column gap="xs">
      <Row isWrapping justify="center" gap="md">
        <DemoShaftDrag>
          <View style={{ width: dialSize }}>
            <ShaftDial capture={capture} suggestedAngleDeg={suggestedAngleDeg} />
          </View>
        </DemoShaftDrag>
        {isCompact && readout}
      </Row>
      <Text variant="caption" color="textMuted" align={isCompact ? undefined : 'center'}>
        {isCompact
          ? measureText.viewpoint
          : `${measureText.viewpoint}\n${measureText.sectorLegend[capture.context.task]}`}
      </Text>
    </Column>
  );

  return (
    <FlowScreen
      step="measuring"
      actions={<GuideButton step="measure" />}
      aside={isTwoPane && dial}
      isAsidePinned={isTwoPane}
      footer={
        <>
          <DemoTrainer task={capture.context.task === 'reading' ? 'measure' : 'sweep'} />
          {capture.refusal ? (
            <>
              <Text variant="strong" color="fail" align="center">
                {measureText.refused}
              </Text>
              <Button variant="primary" label={measureText.measureAgain} onPress={capture.dismissRefusal} />
            </>
          ) : (
            <CaptureButton capture={capture} />
          )}
        </>
      }
    >
      <KitAlerts
        onDiscardUnsavedReadings={capture.context.task === 'sweepEnd' ? () => capture.selectMethod(true) : undefined}
      />
      {capture.refusal && <Banner tone="fail" {...measureText.refusal[capture.refusal]} />}
      {suggestedAngleDeg !== null && <Banner icon={Target} message={measureText.formatSuggestion(suggestedAngleDeg)} />}
      {isTwoPane ? (
        <Panel>{readout}</Panel>
      ) : (
        <Column gap="xs">
          {!isCompact && readout}
          {dial}
        </Column>
      )}
      <CaptureOptions capture={capture} />
    </FlowScreen>
  );
}
