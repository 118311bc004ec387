import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createDistanceDiagram, createMachineDiagram } from '../../services/diagram/distanceDiagram';
import { DISTANCE_KEYS } from '../../services/domain';
import type { GuideStepId } from '../../services/guide/guideSteps';
import { guideText } from '../../services/i18n/guide';
import { Drawing } from '../diagram/Drawing';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

const styles = StyleSheet.create({ frame: { padding: spacing.lg } });

/** Replaces the 3D picture after a GL failure. */
export function FallbackDrawing({ stepId, cueIndex }: { stepId: GuideStepId; cueIndex: number }): ReactElement {
  const diagram =
    stepId === 'distances'
      ? createDistanceDiagram('laser', DISTANCE_KEYS.laser[cueIndex])
      : createMachineDiagram('laser');
  return (
    <Column style={styles.frame}>
      <Drawing diagram={diagram} />
      <Text variant="caption" color="textMuted" align="center">
        {guideText.unavailable}
      </Text>
    </Column>
  );
}
