import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLengthUnit } from '../../hooks/useSettings';
import { createFeetDiagram, type FeetDiagramOptions } from '../../services/corrections/toolDiagrams';
import { Drawing } from '../diagram/Drawing';
import { Panel } from '../ui/Panel';
import { spacing } from '../ui/tokens';

const styles = StyleSheet.create({ panel: { padding: spacing.sm } });

export function FeetDiagram(options: Omit<FeetDiagramOptions, 'unit'>): ReactElement {
  const unit = useLengthUnit();
  return (
    <Panel style={styles.panel}>
      <Drawing diagram={createFeetDiagram({ ...options, unit })} maxHeight={260} />
    </Panel>
  );
}
