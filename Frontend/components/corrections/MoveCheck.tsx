import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { computeFootMove, mapPair, type MoveDiagnosis } from '../../services/alignment';
import type { AlignmentResult, Instrument, Measurement } from '../../services/domain';
import { getDistanceLabel, getSupportLabel } from '../../services/i18n/alignment';
import { moveCheckText } from '../../services/i18n/corrections';
import { checkMove } from '../../services/session/correctionPlan';
import { formatLength } from '../../services/units';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import { openTool } from './tools';

function getMessage(diagnosis: MoveDiagnosis, instrument: Instrument): string {
  if (diagnosis.cause === 'distance')
    return moveCheckText.formatDistance(getDistanceLabel(diagnosis.distanceKey, instrument));
  return diagnosis.cause === 'wrongWay'
    ? moveCheckText.wrongWay[diagnosis.plane]
    : moveCheckText.message[diagnosis.cause];
}

/** Names the likely cause when a re-measure is not where the advised moves should have led. */
export function MoveCheck({
  measurement,
  result,
}: {
  measurement: Measurement;
  result: AlignmentResult;
}): ReactElement | null {
  const { session, dispatchEvent } = useSession();
  const unit = useLengthUnit();
  const diagnosis = checkMove(session, measurement, result);
  if (!diagnosis) return null;

  const { cause, plane, expectedMm, actualMm } = diagnosis;
  const supports = session.correctionLog.movedSupports[plane];
  function describeTravel(moveMm: number): string {
    const { direction, amountMm } = computeFootMove(-moveMm, plane, unit);
    return moveCheckText.formatTravel(formatLength(amountMm, unit), direction);
  }

  return (
    <Banner
      tone="warn"
      title={moveCheckText.title[cause]}
      message={getMessage(diagnosis, measurement.distances.instrument)}
    >
      <Column gap="none">
        {mapPair(supports, (support, index) => (
          <Text key={support} variant="caption">
            {moveCheckText.formatComparison(
              getSupportLabel(support, supports),
              describeTravel(expectedMm[index]),
              describeTravel(actualMm[index]),
            )}
          </Text>
        ))}
      </Column>
      {cause === 'distance' && (
        <Button label={moveCheckText.checkDistances} onPress={() => dispatchEvent({ type: 'distancesReopened' })} />
      )}
      {cause === 'softFoot' && (
        <Button label={moveCheckText.checkSoftFoot} onPress={() => openTool(session.id, 'softFoot')} />
      )}
      {cause === 'incomplete' && (
        <Button label={moveCheckText.enterLimits} onPress={() => openTool(session.id, 'limits')} />
      )}
    </Banner>
  );
}
