import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { createDialModel } from '../../services/alignment';
import { mountSimulatedDials, readZeroedDial } from '../../services/dials/demoDials';
import { getDialNoun } from '../../services/dials/dialFormatting';
import { type DialMeasurement, isDialMeasurement } from '../../services/dials/dialMeasurement';
import { isSagMissing } from '../../services/dials/dialSetup';
import { PLANE_POSITIONS } from '../../services/dials/indicatorLive';
import { type DialRow, tabulateDials, tabulateExpectedReadings } from '../../services/dials/readingTables';
import type { CouplingValues, Measurement, Plane } from '../../services/domain';
import { dialText, typedText } from '../../services/i18n/dials';
import { Panel, Section } from '../ui/Panel';
import { Text } from '../ui/Text';
import { ReadingTable } from './ReadingTable';

interface DialCorrectionPanelProps {
  measurement: Measurement;
  plane: Plane;
  /** Where the planned moves leave the movable shaft, as the dials measure it. */
  goalPose: CouplingValues;
}

/** The readings to move toward while the dials stand still in the plane that is being corrected. */
function WatchedReadings({
  measurement: { source, distances, values },
  plane,
  goalPose,
}: DialCorrectionPanelProps & { measurement: DialMeasurement }): ReactElement {
  const { session } = useSession();
  const unit = useLengthUnit();
  const simulatorState = useStore(useServices().demo.simulator.state);
  // A position without a reading may be out of reach on a real machine.
  const [usualPosition, otherPosition] = PLANE_POSITIONS[plane];
  const position = session.demo || source.readings.first[usualPosition] !== null ? usualPosition : otherPosition;
  const model = createDialModel(source, distances);
  const demoRow: DialRow = [
    dialText.watchDemo,
    (slot) => readZeroedDial(simulatorState, mountSimulatedDials(distances, source.setup)[slot], values),
  ];
  const table = tabulateDials(source, unit, [
    [dialText.watchMeasured, (slot) => model.predictValues(values, position)[slot]],
    ...(session.demo ? [demoRow] : []),
    [dialText.watchGoal, (slot) => model.predictValues(goalPose, position)[slot]],
  ]);
  const hint = dialText.formatWatchHint(getDialNoun(source.method, 'first'), dialText.position[position]);
  return (
    <Panel>
      <Section title={dialText.watchTitle} hint={hint}>
        <ReadingTable label={dialText.watchTitle} table={table} />
      </Section>
    </Panel>
  );
}

/** What the dials will read once the moves are made. For typed results, how to confirm the moves. */
export function DialCorrectionPanel({ measurement, plane, goalPose }: DialCorrectionPanelProps): ReactElement | null {
  const { session } = useSession();
  const unit = useLengthUnit();
  if (measurement.source.method === 'typed') return <Text color="textMuted">{typedText.remeasureHint}</Text>;
  if (!isDialMeasurement(measurement)) return null;
  const { method, setup } = measurement.source;
  const hint = dialText.formatExpectedHint(getDialNoun(method, 'first'), isSagMissing(method, setup));
  const canWatchDials = setup.input === 'keyboard' && !session.isReferenceLost;
  return (
    <>
      {canWatchDials && <WatchedReadings measurement={measurement} plane={plane} goalPose={goalPose} />}
      {method === 'rimFace' && (
        <Text variant="caption" color="textMuted">
          {dialText.axialMoveHint}
        </Text>
      )}
      <Panel>
        <Section title={dialText.expectedTitle} hint={hint}>
          <ReadingTable label={dialText.expectedTitle} table={tabulateExpectedReadings(measurement, goalPose, unit)} />
        </Section>
      </Panel>
    </>
  );
}
