import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createDistanceDiagram, createMachineDiagram } from '../../services/diagram/distanceDiagram';
import { DISTANCE_KEYS, type Instrument } from '../../services/domain';
import type { GuideStepId } from '../../services/guide/guideSteps';
import { guideText } from '../../services/i18n/guide';
import { Drawing } from '../diagram/Drawing';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

interface FallbackDrawingProps {
  stepId: GuideStepId;
  cueIndex: number;
  instrument: Instrument;
}

const styles = StyleSheet.create({ frame: { padding: spacing.lg } });

/** Replaces the 3D picture after a GL failure. */
export function FallbackDrawing({ stepId, cueIndex, instrument }: FallbackDrawingProps): ReactElement {
  const diagram =
    stepId === 'distances'
      ? createDistanceDiagram('laser', DISTANCE_KEYS.laser[cueIndex])
      : createMachineDiagram(instrument);
  return (
    <Column style={styles.frame}>
      <Drawing diagram={diagram} />
      <Text variant="caption" color="textMuted" align="center">
        {guideText.unavailable}
      </Text>
    </Column>
  );
}
