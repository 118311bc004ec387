import { type ReactElement, useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { FRAME_ASPECT_RATIO } from '../../services/guide/camera';
import type { Playback } from '../../services/guide/playback';
import { CAMERA_MOVE_S } from '../../services/guide/timeline';
import { guideText } from '../../services/i18n/guide';
import { LoadingState } from '../ui/StateMessage';
import { Text } from '../ui/Text';
import { createStyles, useTheme } from '../ui/theme';
import { radii, spacing, type Theme } from '../ui/tokens';
import { CanvasErrorBoundary } from './CanvasErrorBoundary';
import { SceneLabels } from './SceneLabels';
import { useCanvasModule } from './useCanvasModule';

interface SceneProps {
  playback: Playback;
  /** Must keep its identity between renders. */
  onFailure: () => void;
}

const MAX_WINDOW_HEIGHT_FRACTION = 0.5;
const ORBIT_DEG_PER_DP = 0.45;
/** Only a drag that starts sideways orbits, so that a vertical one still scrolls the screen. */
const DRAG_SLOP_DP = 6;

/** The model's graphite parts would vanish against the dark theme's `surfaceMuted`. */
function getBackdropColor({ isDark, colors }: Theme): string {
  return isDark ? colors.background : colors.surfaceMuted;
}

const useStyles = createStyles((theme) => ({
  viewport: {
    alignSelf: 'center',
    width: '100%',
    aspectRatio: FRAME_ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: getBackdropColor(theme),
  },
  // The canvas would otherwise claim every touch.
  scene: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hint: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.control,
    backgroundColor: getBackdropColor(theme),
  },
}));

/** Shown at the start of a step and at rest, while the picture has no labels. */
function OrbitHint({ playback }: Pick<SceneProps, 'playback'>): ReactElement | null {
  const styles = useStyles();
  const isShown = useStore(
    playback.state,
    ({ timeS, status, scene }) => (timeS < CAMERA_MOVE_S || status !== 'playing') && scene.labels.length === 0,
  );
  return isShown ? (
    <Text variant="caption" color="textMuted" allowFontScaling={false} style={styles.hint}>
      {guideText.orbitHint}
    </Text>
  ) : null;
}

function LazyScene({ playback, onFailure }: SceneProps): ReactElement {
  const theme = useTheme();
  const canvasModule = useCanvasModule(onFailure);
  if (!canvasModule) return <LoadingState />;
  return (
    <CanvasErrorBoundary onError={onFailure}>
      <canvasModule.GuideCanvas
        playback={playback}
        backgroundColor={getBackdropColor(theme)}
        onContextLost={onFailure}
      />
      <OrbitHint playback={playback} />
      <SceneLabels playback={playback} />
    </CanvasErrorBoundary>
  );
}

/** The 3D picture with drag to orbit. It holds a GL context only while its screen is visible. */
export function GuideViewport({ title, playback, onFailure }: SceneProps & { title: string }): ReactElement {
  const styles = useStyles();
  const maxHeight = MAX_WINDOW_HEIGHT_FRACTION * useWindowDimensions().height;
  const isVisible = useIsScreenVisible();
  const orbitGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-DRAG_SLOP_DP, DRAG_SLOP_DP])
        .onChange(({ changeX, changeY }) =>
          playback.orbitBy({ azimuthDeg: -changeX * ORBIT_DEG_PER_DP, elevationDeg: changeY * ORBIT_DEG_PER_DP }),
        ),
    [playback],
  );
  return (
    <GestureDetector gesture={orbitGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={guideText.formatSceneLabel(title)}
        collapsable={false}
        style={[styles.viewport, { maxHeight }]}
      >
        <View aria-hidden style={styles.scene}>
          {isVisible && <LazyScene playback={playback} onFailure={onFailure} />}
        </View>
      </View>
    </GestureDetector>
  );
}
