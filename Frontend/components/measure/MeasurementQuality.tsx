import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useMemo } from 'react';

import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import type { RunDifference } from '../../services/alignment';
import { assessMeasurement, suggestReadingAngle } from '../../services/capture/measurementAssessment';
import type { Measurement } from '../../services/domain';
import { describeRunDifferences, describeSweepWarnings, qualityText } from '../../services/i18n/measurementQuality';
import { acceptsEvent, type SessionEvent } from '../../services/session/sessionReducer';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { MeasurementNote, QualityNote } from './MeasurementNote';

const ADD_READING: SessionEvent = { type: 'extraReadingRequested' };

function Repeatability({ differences }: { differences: readonly RunDifference[] }): ReactElement {
  const { session } = useSession();
  const message = describeRunDifferences(differences, useLengthUnit());
  if (differences.length === 0) return <QualityNote icon={Repeat} title={qualityText.repeats} message={message} />;
  return (
    <Banner tone="warn" title={qualityText.doesNotRepeat} message={message}>
      <Column gap="xs">
        <Text variant="label">{qualityText.likelyCausesTitle}</Text>
        {qualityText.likelyCauses[session.instrument].map((cause) => (
          <Row key={cause} align="flex-start">
            <Text aria-hidden variant="caption">
              •
            </Text>
            <Text variant="caption">{cause}</Text>
          </Row>
        ))}
      </Column>
    </Banner>
  );
}

/** How far the session's last measurement can be trusted, and how to improve it. */
export function MeasurementQuality({ measurement }: { measurement: Measurement }): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { verdict, undecidedKeys, runDifferences } = assessMeasurement(session, measurement);
  const suggestedAngleDeg = useMemo(
    () => (acceptsEvent(session, ADD_READING) ? suggestReadingAngle(session, measurement) : null),
    [session, measurement],
  );
  const sweepAdvice = measurement.source.method === 'laserSweep' && verdict !== 'good' ? qualityText.widerSweep : '';

  return (
    <Column testID="measurement-quality" gap="sm">
      {runDifferences && <Repeatability differences={runDifferences} />}
      {verdict !== 'unconfirmed' && (
        <MeasurementNote measurement={measurement} details={[describeSweepWarnings(measurement), sweepAdvice]} />
      )}
      {suggestedAngleDeg !== null && (
        <Button
          variant={undecidedKeys.length > 0 ? 'secondary' : 'plain'}
          icon={Plus}
          label={verdict === 'good' ? qualityText.addReading : qualityText.formatAddReading(suggestedAngleDeg)}
          onPress={() => dispatchEvent(ADD_READING)}
        />
      )}
    </Column>
  );
}
