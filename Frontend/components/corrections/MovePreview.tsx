import type { ReactElement } from 'react';

import { gradePose, type PlanePlan, type PlanRequest } from '../../services/alignment';
import { type Plane, PLANE_KEYS } from '../../services/domain';
import { describeCouplingValue } from '../../services/i18n/alignment';
import { limitsText } from '../../services/i18n/corrections';
import { resultsText } from '../../services/i18n/results';
import { PlaneDiagram } from '../diagram/PlaneDiagram';
import { FootMoves } from '../results/FootMoves';
import { Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { Badge, STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';

interface MovePreviewProps {
  request: PlanRequest;
  plane: Plane;
  planePlan: PlanePlan;
}

/** The moves that a tool's input leads to, and what they leave at the coupling. */
export function MovePreview({
  request,
  plane,
  planePlan: { moves, residual, reachesTolerance },
}: MovePreviewProps): ReactElement {
  const { tolerance, feet, unit } = request;
  const tone = reachesTolerance ? 'ok' : 'warn';
  return (
    <Panel testID={`preview-${plane}`}>
      <Row isWrapping justify="space-between">
        <Text variant="heading" headingLevel={2}>
          {resultsText.moveTitle[plane]}
        </Text>
        <Badge
          tone={tone}
          icon={STATUS_ICONS[tone]}
          label={reachesTolerance ? limitsText.reachesTolerance : limitsText.missesTolerance}
        />
      </Row>
      <PlaneDiagram
        plane={plane}
        result={gradePose(request)}
        tolerance={tolerance}
        feet={feet}
        moves={moves}
        isCompact
        maxHeight={150}
      />
      <FootMoves plane={plane} moves={moves} />
      <Text variant="caption" color="textMuted">
        {limitsText.formatResidual(
          describeCouplingValue(PLANE_KEYS[plane].offset, residual.offsetMm, unit, { limit: tolerance.offsetMm }),
          describeCouplingValue(PLANE_KEYS[plane].angle, residual.angularity, unit, { limit: tolerance.angleMmPer100 }),
        )}
      </Text>
    </Panel>
  );
}
