import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { type AlignmentResult, PLANE_KEYS, PLANES } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { Column } from '../ui/Flex';
import { Grid } from '../ui/Grid';
import { PanelList } from '../ui/Panel';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { CouplingValue } from './CouplingValue';
import { TargetComparison } from './TargetComparison';

const styles = StyleSheet.create({ plane: { padding: spacing.md } });

/** The four graded values at the coupling. */
export function CouplingSummary({ result }: { result: AlignmentResult }): ReactElement {
  const { tolerance } = useSession().session;
  return (
    <PanelList>
      {PLANES.map((plane) => (
        <Column key={plane} gap="sm" style={styles.plane}>
          <Text variant="heading" headingLevel={2}>
            {alignmentText.plane[plane]}
          </Text>
          <Grid>
            <CouplingValue valueKey={PLANE_KEYS[plane].offset} result={result} tolerance={tolerance} />
            <CouplingValue valueKey={PLANE_KEYS[plane].angle} result={result} tolerance={tolerance} />
          </Grid>
          {result.target && <TargetComparison plane={plane} measured={result.measured} target={result.target} />}
        </Column>
      ))}
    </PanelList>
  );
}
