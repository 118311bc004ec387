import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { getFootPositions, getPlaneStatus, type SupportMove } from '../../services/alignment';
import { type AlignmentResult, type Measurement, type Plane } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { resultsText } from '../../services/i18n/results';
import { PlaneDiagram } from '../diagram/PlaneDiagram';
import { Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { FootMoves } from './FootMoves';

interface PlaneMovesProps {
  plane: Plane;
  measurement: Measurement;
  result: AlignmentResult;
  moves: readonly SupportMove[];
}

const styles = StyleSheet.create({ panel: { padding: spacing.md } });

export function PlaneMoves({ plane, measurement, result, moves }: PlaneMovesProps): ReactElement {
  const { tolerance } = useSession().session;
  const isInTolerance = getPlaneStatus(result, plane) === 'ok';
  return (
    <Panel testID={`result-${plane}`} style={styles.panel}>
      <Row isWrapping justify="space-between" align="baseline">
        <Text variant="heading" headingLevel={2}>
          {resultsText.moveTitle[plane]}
        </Text>
        <Text variant="caption" color="textMuted">
          {resultsText.formatViewNote(alignmentText.view[plane])}
        </Text>
      </Row>
      <PlaneDiagram
        plane={plane}
        result={result}
        tolerance={tolerance}
        feet={getFootPositions(measurement.distances)}
        moves={isInTolerance ? [] : moves}
        maxHeight={190}
      />
      {isInTolerance && (
        <Text variant="strong" color="ok">
          {resultsText.noMoveNeeded}
        </Text>
      )}
      <FootMoves plane={plane} moves={moves} isOptional={isInTolerance} />
    </Panel>
  );
}
