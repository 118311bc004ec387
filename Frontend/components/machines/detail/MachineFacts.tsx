import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../../hooks/useSettings';
import { resolveTolerance } from '../../../services/alignment';
import { describeCorrectionSetup } from '../../../services/corrections/summary';
import { createDistanceDiagram, getDistanceLetter } from '../../../services/diagram/distanceDiagram';
import {
  getMachineDistances,
  type InstrumentDistances,
  INSTRUMENTS,
  listDistances,
  type Machine,
} from '../../../services/domain';
import { alignmentText, describeToleranceSource, getDistanceLabel } from '../../../services/i18n/alignment';
import { machineFormText, machinesText } from '../../../services/i18n/machines';
import { describeToleranceLimit } from '../../../services/report/verdict';
import { formatDistance } from '../../../services/units';
import { Drawing } from '../../diagram/Drawing';
import { MediaImage } from '../../media/MediaImage';
import { PrintLabelButton } from '../../qr/PrintLabelButton';
import { RowSection } from '../../report/RowSection';
import { ValueRow } from '../../ui/ListRow';
import { Panel, PanelList, Section } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const LABELS = machineFormText.field;

const styles = StyleSheet.create({ diagram: { padding: spacing.md } });

function DistanceSection({ distances }: { distances: InstrumentDistances }): ReactElement {
  const { lengthUnit } = useSettings();
  const { instrument } = distances;
  return (
    <Section title={machinesText.formatDistancesTitle(alignmentText.instrument[instrument])}>
      <PanelList>
        <View style={styles.diagram}>
          <Drawing diagram={createDistanceDiagram(instrument)} maxHeight={170} />
        </View>
        {listDistances(distances).map(({ key, valueMm }) => (
          <ValueRow
            key={key}
            label={`${getDistanceLetter(key, instrument)} · ${getDistanceLabel(key, instrument)}`}
            value={formatDistance(valueMm, lengthUnit)}
          />
        ))}
      </PanelList>
    </Section>
  );
}

/** Everything that the machine keeps for its next job. */
export function MachineFacts({ machine }: { machine: Machine }): ReactElement {
  const { tolerances, lengthUnit } = useSettings();
  const { name, photoUri, rpm, qrValue, notes } = machine;
  const tolerance = resolveTolerance(machine, tolerances);
  const distanceSets = INSTRUMENTS.flatMap((instrument) => getMachineDistances(machine, instrument) ?? []);
  const correctionRows = describeCorrectionSetup(machine.correctionSetup, lengthUnit);
  return (
    <>
      {photoUri !== null && <MediaImage mediaUri={photoUri} label={machinesText.formatPhotoLabel(name)} />}
      <PanelList>
        {rpm !== null && <ValueRow label={LABELS.rpm} value={machinesText.formatRpm(rpm)} />}
        {qrValue !== null && <ValueRow label={LABELS.qrValue} value={qrValue} />}
        <PrintLabelButton machine={machine} />
      </PanelList>
      {notes !== '' && (
        <Section title={LABELS.notes}>
          <Panel>
            <Text selectable>{notes}</Text>
          </Panel>
        </Section>
      )}
      {distanceSets.map((distances) => (
        <DistanceSection key={distances.instrument} distances={distances} />
      ))}
      {distanceSets.length === 0 && (
        <Section title={LABELS.distances}>
          <Text color="textMuted">{machinesText.noDistances}</Text>
        </Section>
      )}
      <RowSection
        title={LABELS.toleranceOverride}
        hint={describeToleranceSource(tolerance, rpm)}
        rows={[
          { label: alignmentText.offset, value: describeToleranceLimit('vOffsetMm', tolerance, lengthUnit) },
          { label: alignmentText.angularity, value: describeToleranceLimit('vAngle', tolerance, lengthUnit) },
        ]}
      />
      {correctionRows.length > 0 && <RowSection title={machinesText.remembered} rows={correctionRows} />}
    </>
  );
}
