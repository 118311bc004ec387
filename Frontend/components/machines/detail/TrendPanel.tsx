import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLengthUnit } from '../../../hooks/useSettings';
import type { Shape } from '../../../services/diagram/shapes';
import { COUPLING_KEYS, type CouplingKey } from '../../../services/domain';
import { alignmentText, getCouplingQuantity } from '../../../services/i18n/alignment';
import { describeDrift, historyText } from '../../../services/i18n/history';
import type { Trend } from '../../../services/machines/machineHistory';
import {
  createTrendDiagram,
  drawAsFoundMarker,
  drawAsLeftMarker,
  drawToleranceBand,
} from '../../../services/machines/trendDiagram';
import { getUnitLabel } from '../../../services/units';
import { Drawing } from '../../diagram/Drawing';
import { Banner } from '../../ui/Banner';
import { Column, Row } from '../../ui/Flex';
import { IconButton } from '../../ui/IconButton';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

const SYMBOL_SIZE = 14;
const SYMBOL_CENTRE = { x: SYMBOL_SIZE / 2, y: SYMBOL_SIZE / 2 };

const styles = StyleSheet.create({
  panel: { paddingTop: 0, paddingBottom: spacing.md, gap: spacing.xs },
  title: { marginHorizontal: -spacing.lg },
  legend: { marginTop: spacing.xs, rowGap: 0 },
  symbol: { width: SYMBOL_SIZE },
});

function LegendItem({ label, shapes }: { label: string; shapes: Shape[] }): ReactElement {
  return (
    <Row gap="xs">
      <View aria-hidden style={styles.symbol}>
        <Drawing diagram={{ width: SYMBOL_SIZE, height: SYMBOL_SIZE, label, shapes }} />
      </View>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

/** One value across the recent jobs, below a warning if the machine keeps drifting. */
export function TrendPanel({ trend }: { trend: Trend }): ReactElement {
  const unit = useLengthUnit();
  const [selectedKey, setSelectedKey] = useState<CouplingKey>();
  const key = selectedKey ?? trend.key;
  const cycleCouplingKey = (step: number): void =>
    setSelectedKey(COUPLING_KEYS.at((COUPLING_KEYS.indexOf(key) + step) % COUPLING_KEYS.length));
  return (
    <Column>
      {trend.drift && <Banner tone="warn" title={historyText.driftTitle} message={describeDrift(trend.drift)} />}
      <Panel style={styles.panel}>
        <Row gap="none" justify="space-between" style={styles.title}>
          <IconButton
            icon={ChevronLeft}
            color="accent"
            label={historyText.previousValue}
            onPress={() => cycleCouplingKey(-1)}
          />
          <Text variant="strong" align="center" aria-live="polite">
            {`${alignmentText.couplingValue[key]} `}
            <Text variant="caption" color="textMuted">
              {getUnitLabel(getCouplingQuantity(key), unit)}
            </Text>
          </Text>
          <IconButton
            icon={ChevronRight}
            color="accent"
            label={historyText.nextValue}
            onPress={() => cycleCouplingKey(1)}
          />
        </Row>
        <Drawing diagram={createTrendDiagram(trend.entries, key, unit)} maxHeight={240} />
        <Row isWrapping gap="lg" justify="center" style={styles.legend}>
          <LegendItem label={alignmentText.asFound} shapes={[drawAsFoundMarker(SYMBOL_CENTRE, 'inconclusive')]} />
          <LegendItem label={alignmentText.asLeft} shapes={[drawAsLeftMarker(SYMBOL_CENTRE)]} />
          <LegendItem label={alignmentText.tolerance} shapes={drawToleranceBand(0, 1, SYMBOL_SIZE, SYMBOL_SIZE - 2)} />
        </Row>
      </Panel>
    </Column>
  );
}
