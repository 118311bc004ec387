import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { type AlignmentResult, PLANES } from '../../services/domain';
import { resultsText } from '../../services/i18n/results';
import { PanelList, Section } from '../ui/Panel';
import { spacing } from '../ui/tokens';
import { PlaneValues } from './PlaneValues';

const styles = StyleSheet.create({ plane: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm } });

/** The four graded values at the coupling. */
export function CouplingSummary({ result }: { result: AlignmentResult }): ReactElement {
  const { tolerance, correctionSetup } = useSession().session;
  const values = (
    <PanelList>
      {PLANES.map((plane) => (
        <View key={plane} style={styles.plane}>
          <PlaneValues
            plane={plane}
            result={result}
            tolerance={tolerance}
            couplingDiameterMm={correctionSetup.couplingDiameterMm}
          />
        </View>
      ))}
    </PanelList>
  );
  return result.target ? <Section title={resultsText.deviationTitle}>{values}</Section> : values;
}
