import { type ReactElement, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { getPlaneStatus, gradePose, type PlanRequest } from '../../services/alignment';
import { evaluateTypedMoves, MOVE_DIRECTIONS, type TypedMoves } from '../../services/corrections/whatIf';
import { computeFullScale } from '../../services/diagram/planeDiagram';
import { type Plane } from '../../services/domain';
import { alignmentText, getSupportLabel } from '../../services/i18n/alignment';
import { commonText } from '../../services/i18n/common';
import { toolsText, whatIfText } from '../../services/i18n/corrections';
import { PlaneDiagram } from '../diagram/PlaneDiagram';
import { PlaneValues } from '../results/PlaneValues';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { navigateBack } from '../ui/navigation';
import { Panel, Section } from '../ui/Panel';
import { QuantityField } from '../ui/QuantityField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StatusBadge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/useLayout';
import { PlaneSelector } from './PlaneSelector';
import { MeasurementGate, ToolScreen } from './ToolScreen';

function WhatIfForm({ request }: { request: PlanRequest }): ReactElement {
  const { isTwoPane } = useLayout();
  const [plane, setPlane] = useState(useSession().session.correctionPlane);
  const [typedMoves, setTypedMoves] = useState<Record<Plane, TypedMoves>>({ vertical: {}, horizontal: {} });
  const { entries, result } = evaluateTypedMoves(request, plane, typedMoves[plane]);
  const { tolerance, feet, setup, movedSupports } = request;

  const outcome = (
    <Section title={whatIfText.resultTitle} hint={result ? undefined : whatIfText.noResult}>
      {result && (
        <Panel isCompact>
          <PlaneValues
            plane={plane}
            result={result}
            tolerance={tolerance}
            couplingDiameterMm={setup.couplingDiameterMm}
          />
          <PlaneDiagram
            plane={plane}
            result={result}
            tolerance={tolerance}
            feet={feet}
            moves={[]}
            fullScaleMm={computeFullScale([gradePose(request), result], tolerance, feet)}
            maxHeight={240}
          />
        </Panel>
      )}
    </Section>
  );

  return (
    <ToolScreen
      title={toolsText.whatIf}
      mode="form"
      aside={isTwoPane && outcome}
      footer={
        <>
          {result && (
            <Row testID="what-if-status" aria-live="polite" isWrapping justify="space-between">
              <Text variant="strong">{whatIfText.wouldEnd}</Text>
              <StatusBadge status={getPlaneStatus(result, plane)} />
            </Row>
          )}
          <Button variant="primary" label={commonText.done} onPress={navigateBack} />
        </>
      }
    >
      <PlaneSelector plane={plane} onChange={setPlane} />
      {entries.map(({ support, error, ...typedMove }) => {
        const label = getSupportLabel(support, movedSupports[plane]);
        const changeMove = (changes: Partial<typeof typedMove>): void =>
          setTypedMoves({ ...typedMoves, [plane]: { ...typedMoves[plane], [support]: { ...typedMove, ...changes } } });
        return (
          <Column key={support} gap="xs">
            <QuantityField
              quantity="length"
              label={label}
              placeholder="0"
              value={typedMove.text}
              error={error}
              onChangeText={(text) => changeMove({ text })}
            />
            <SegmentedControl
              label={toolsText.formatFieldLabel(label, whatIfText.direction)}
              options={MOVE_DIRECTIONS[plane].map(({ sign, direction }) => ({
                value: sign,
                label: alignmentText.moveAction[direction],
              }))}
              value={typedMove.sign}
              onChange={(sign) => changeMove({ sign })}
            />
          </Column>
        );
      })}
      {!isTwoPane && outcome}
    </ToolScreen>
  );
}

export function WhatIfScreen(): ReactElement {
  return <MeasurementGate title={toolsText.whatIf}>{(request) => <WhatIfForm request={request} />}</MeasurementGate>;
}
