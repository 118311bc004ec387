import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { getFootPositions, getPlaneStatus, type SupportMove } from '../../services/alignment';
import { type AlignmentResult, type Measurement, type Plane } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { resultsText } from '../../services/i18n/results';
import { PlaneDiagram } from '../diagram/PlaneDiagram';
import { Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/useLayout';
import { FootMoves } from './FootMoves';

interface PlaneMovesProps {
  plane: Plane;
  measurement: Measurement;
  result: AlignmentResult;
  moves: readonly SupportMove[];
}

const DIAGRAM_HEIGHT = 205;
/** Keeps the side view on the screen together with the four values. */
const SHORT_SIDE_VIEW_HEIGHT = 106;

export function PlaneMoves({ plane, measurement, result, moves }: PlaneMovesProps): ReactElement {
  const { tolerance } = useSession().session;
  const isInTolerance = getPlaneStatus(result, plane) === 'ok';
  const isCompact = useLayout().isShort && plane === 'vertical';
  return (
    <Panel testID={`result-${plane}`} isCompact>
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
        isCompact={isCompact}
        maxHeight={isCompact ? SHORT_SIDE_VIEW_HEIGHT : DIAGRAM_HEIGHT}
      />
      <FootMoves plane={plane} moves={moves} isOptional={isInTolerance} />
    </Panel>
  );
}
