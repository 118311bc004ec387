import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { type CameraView, computeLabelOrigin, type Size } from '../../services/guide/camera';
import type { Playback } from '../../services/guide/playback';
import type { SceneLabel } from '../../services/guide/timeline';
import { Text, type TextProps } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';

const useStyles = createStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    paddingHorizontal: spacing.xs + 2,
    paddingVertical: 1,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.onHeader,
    backgroundColor: colors.header,
  },
  accent: { borderColor: colors.onAccent, backgroundColor: colors.accent },
  unmeasured: { opacity: 0 },
}));

function LabelView({ label, view, viewport }: { label: SceneLabel; view: CameraView; viewport: Size }): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  const origin = size && computeLabelOrigin(label.position, size, view, viewport);
  // Labels belong to the picture and keep its scale. The captions say the same, and follow the text size.
  const textProps: TextProps = {
    color: label.isAccent ? 'onAccent' : 'onHeader',
    align: 'center',
    allowFontScaling: false,
  };
  return (
    <View
      testID="scene-label"
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[
        styles.label,
        label.isAccent && styles.accent,
        origin ? { transform: [{ translateX: origin.left }, { translateY: origin.top }] } : styles.unmeasured,
      ]}
    >
      {label.heading ? (
        <Text variant="caption" {...textProps}>
          {label.heading}
        </Text>
      ) : null}
      <Text variant="label" {...textProps}>
        {label.text}
      </Text>
    </View>
  );
}

/** Draws the scene's labels as views above the canvas, because expo-gl has no DOM to rasterise text with. */
export function SceneLabels({ playback }: { playback: Playback }): ReactElement {
  const scene = useStore(playback.state, (state) => (state.scene.labels.length > 0 ? state.scene : null));
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
      {viewport &&
        scene?.labels.map((label, index) => (
          <LabelView key={`${scene.caption} ${index}`} label={label} view={scene.view} viewport={viewport} />
        ))}
    </View>
  );
}
