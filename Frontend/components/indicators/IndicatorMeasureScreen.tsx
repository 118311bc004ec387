import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useUnassignedSlot } from '../../hooks/useIndicators';
import { useServices } from '../../hooks/useServices';
import { useLengthUnit } from '../../hooks/useSettings';
import { clearDialReadings, validateDialEntry } from '../../services/dials/dialEntry';
import { getDialNoun } from '../../services/dials/dialFormatting';
import { listCaptures } from '../../services/dials/indicatorCapture';
import { listReadingRows, tabulateDials } from '../../services/dials/readingTables';
import { DIAL_SLOTS } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { indicatorText } from '../../services/i18n/indicators';
import { ClearReadingsButton } from '../dials/ClearReadingsButton';
import type { DialScreenProps } from '../dials/dialScreenProps';
import { ReadingTable } from '../dials/ReadingTable';
import { useClearConfirmation } from '../dials/useDialDialogs';
import { ValidityNotice } from '../dials/ValidityNotice';
import { FlowScreen } from '../flow/FlowScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { useLayout } from '../ui/useLayout';
import { IndicatorAlerts } from './IndicatorAlerts';
import { IndicatorPairing } from './IndicatorPairing';
import { IndicatorValues } from './IndicatorValues';
import { PositionChoice } from './PositionChoice';
import { useIndicatorCapture } from './useIndicatorCapture';

const styles = StyleSheet.create({ panel: { padding: spacing.md, gap: spacing.sm } });

function IndicatorCaptureScreen({ entry, aside, onChange, onSubmit }: DialScreenProps): ReactElement {
  const { indicatorLink } = useServices().bluetooth;
  const unit = useLengthUnit();
  const { isTwoPane } = useLayout();
  const confirmClear = useClearConfirmation();
  const capture = useIndicatorCapture({ entry, onChange });
  const { monitor, position, disturbance } = capture;
  const isSteady = useStore(monitor.state, (snapshot) => snapshot.isSteady);
  const isSettling = useStore(monitor.state, (snapshot) => snapshot.values !== null && !snapshot.isSteady);
  const { method } = entry;
  const { dials, source } = validateDialEntry(entry);
  const hasCaptures = listCaptures(entry).length > 0;
  const positionLabel = indicatorText.formatPositionQuestion(getDialNoun(method, 'first'));

  function restartCaptures(): void {
    onChange(clearDialReadings(entry, unit));
    capture.dismissDisturbance();
  }

  async function reassignIndicators(): Promise<void> {
    if (hasCaptures && !(await confirmClear())) return;
    restartCaptures();
    indicatorLink.clearAssignments();
  }

  const footer = disturbance ? (
    <Row isWrapping>
      <Button isFlexible label={indicatorText.keepCaptures} onPress={capture.dismissDisturbance} />
      <Button isFlexible variant="primary" label={indicatorText.restartCaptures} onPress={restartCaptures} />
    </Row>
  ) : (
    <>
      {position && (
        <Text variant="caption" color={capture.refusal ? 'warn' : 'textMuted'} align="center" aria-live="polite">
          {capture.refusal
            ? indicatorText.formatRefusal(capture.refusal)
            : isSettling
              ? indicatorText.settling
              : indicatorText.captureHint}
        </Text>
      )}
      <Row isWrapping>
        {source && (
          <Button
            isFlexible
            variant={position ? 'secondary' : 'primary'}
            label={dialText.calculate}
            onPress={() => onSubmit(source)}
          />
        )}
        {position && (
          <Button
            isFlexible
            variant="primary"
            label={indicatorText.formatCaptureAt(dialText.position[position])}
            isDisabled={!isSteady}
            onPress={capture.captureReadings}
          />
        )}
      </Row>
    </>
  );

  return (
    <FlowScreen step="measuring" aside={isTwoPane && aside} footer={footer}>
      <IndicatorAlerts monitor={monitor} method={method} />
      {disturbance && (
        <Banner
          tone="warn"
          title={indicatorText.disturbedTitle}
          message={indicatorText.disturbance[disturbance.kind](getDialNoun(method, disturbance.slot))}
        />
      )}
      <Panel style={styles.panel}>
        <IndicatorValues monitor={monitor} method={method} />
        <PositionChoice
          label={positionLabel}
          value={position}
          captures={entry.captures.first}
          onChange={capture.selectPosition}
        />
        <Text variant="caption" color="textMuted" align="center">
          {positionLabel}
        </Text>
      </Panel>
      {hasCaptures && (
        <Panel>
          <ReadingTable
            label={indicatorText.captured}
            table={tabulateDials(entry, unit, listReadingRows(entry.captures))}
          />
          {DIAL_SLOTS.map((slot) => {
            const { validity } = dials[slot];
            return validity && <ValidityNotice key={slot} entry={entry} slot={slot} validity={validity} />;
          })}
        </Panel>
      )}
      <Text variant="caption" color="textMuted">
        {[indicatorText.zeroHint, ...(method === 'rimFace' ? [dialText.endFloatHint] : [])].join(' ')}
      </Text>
      {!isTwoPane && aside}
      {hasCaptures && <ClearReadingsButton entry={entry} onChange={onChange} />}
      <Button variant="plain" label={indicatorText.assignAgain} onPress={reassignIndicators} />
    </FlowScreen>
  );
}

/** The Measure step with Bluetooth indicators: connect and assign them, then capture at each position. */
export function IndicatorMeasureScreen(props: DialScreenProps): ReactElement {
  const { method, setup } = props.entry;
  const slot = useUnassignedSlot(method);
  if (!slot) return <IndicatorCaptureScreen {...props} />;
  return (
    <FlowScreen step="measuring" aside={props.aside}>
      <IndicatorPairing method={method} setup={setup} slot={slot} />
    </FlowScreen>
  );
}
