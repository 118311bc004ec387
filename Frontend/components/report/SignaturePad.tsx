import { type Dispatch, memo, type ReactElement, type SetStateAction, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path, Svg } from 'react-native-svg';

import { reportText } from '../../services/i18n/report';
import { appendPoint, buildStrokePath, type Stroke } from '../../services/report/signature';
import { Text } from '../ui/Text';
import { createStyles, useTheme } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';

interface SignaturePadProps {
  strokes: readonly Stroke[];
  setStrokes: Dispatch<SetStateAction<readonly Stroke[]>>;
}

const MAX_PAD_HEIGHT = 340;
const MAX_PAD_WIDTH = 900;

const useStyles = createStyles(({ colors }) => ({
  pad: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_PAD_WIDTH,
    maxHeight: MAX_PAD_HEIGHT,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  layer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'none' },
  baseline: {
    minHeight: '28%',
    marginHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.borderStrong,
  },
}));

// Finished strokes keep their identity, so that only the one being drawn is rebuilt.
const StrokePath = memo(function StrokePath({ stroke, color }: { stroke: Stroke; color: string }): ReactElement {
  return (
    <Path
      d={buildStrokePath(stroke)}
      fill="none"
      stroke={color}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export function SignaturePad({ strokes, setStrokes }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature-pan')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({ x, y }) => setStrokes((current) => [...current, [{ x, y }]]))
        .onUpdate(({ x, y }) => setStrokes((current) => appendPoint(current, { x, y }))),
    [setStrokes],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={reportText.signaturePad} collapsable={false} style={styles.pad}>
        <View style={styles.layer}>
          <View style={styles.baseline}>
            <Text variant="caption" color="textMuted">
              {reportText.signHere}
            </Text>
          </View>
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            {strokes.map((stroke, index) => (
              <StrokePath key={index} stroke={stroke} color={colors.text} />
            ))}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}
