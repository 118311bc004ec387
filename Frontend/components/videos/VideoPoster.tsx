import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { VideoId } from '../../services/guide/videos';
import { VIDEO_ASPECT_RATIO, VIDEO_ASSETS } from './videoAssets';

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', aspectRatio: VIDEO_ASPECT_RATIO },
  image: { position: 'absolute', width: '100%', height: '100%' },
});

/** A frame with the video's proportions that shows its poster behind `children`. */
export function VideoPoster({ videoId, children }: { videoId: VideoId; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      <Image aria-hidden source={VIDEO_ASSETS[videoId].poster} style={styles.image} />
      {children}
    </View>
  );
}
