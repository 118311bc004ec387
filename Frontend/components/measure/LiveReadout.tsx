import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWindowValue } from '../../hooks/useSampleWindow';
import { useLengthUnit } from '../../hooks/useSettings';
import { BEAM_KEYS } from '../../services/alignment';
import type { SampleWindow, WindowSnapshot } from '../../services/capture/sampleWindow';
import { formatShaftAngle, measureText } from '../../services/i18n/measure';
import { formatLength } from '../../services/units';
import { Column, Row } from '../ui/Flex';
import { LiveNumber, Text, type TextProps } from '../ui/Text';

interface LiveTextProps extends TextProps {
  sampleWindow: SampleWindow;
  /** Returns null when there is no live value. */
  formatValue: (snapshot: WindowSnapshot) => string | null;
}

const styles = StyleSheet.create({
  // Wide enough for "359.9°", so that the layout does not change with the value.
  part: { minWidth: 150 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', flexGrow: 1 },
  figures: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});

function LiveText({ sampleWindow, formatValue, ...props }: LiveTextProps): ReactElement {
  const text = useWindowValue(sampleWindow, formatValue);
  return (
    <LiveNumber color={text === null ? 'textMuted' : 'text'} style={styles.figures} {...props}>
      {text ?? measureText.noValue}
    </LiveNumber>
  );
}

/** The shaft angle and both beams: side by side where they fit, unless `isStacked`. */
export function LiveReadout({
  sampleWindow,
  isStacked,
}: {
  sampleWindow: SampleWindow;
  isStacked: boolean;
}): ReactElement {
  const unit = useLengthUnit();
  return (
    <Row isWrapping={!isStacked} justify="space-between" align="flex-end" style={isStacked && styles.stacked}>
      <Column gap="none" style={styles.part}>
        <Text variant="caption" color="textMuted">
          {measureText.shaftAngle}
        </Text>
        <LiveText
          testID="live-angle"
          sampleWindow={sampleWindow}
          formatValue={({ angleDeg }) => (angleDeg === null ? null : formatShaftAngle(angleDeg))}
        />
      </Column>
      <Column gap="xs" style={styles.part}>
        {BEAM_KEYS.map((key) => (
          <Row key={key} justify="space-between">
            <Text variant="caption" color="textMuted">
              {measureText.beam[key]}
            </Text>
            <LiveText
              testID={`live-${key}`}
              variant="heading"
              sampleWindow={sampleWindow}
              formatValue={({ live }) => live && formatLength(live[key], unit, { isSigned: true })}
            />
          </Row>
        ))}
      </Column>
    </Row>
  );
}
