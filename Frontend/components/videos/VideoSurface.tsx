import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoId } from '../../services/guide/videos';
import { VIDEO_ASSETS } from './videoAssets';

/** Each new object is one request to play from `timeS`. */
export interface SeekRequest {
  timeS: number;
}

interface VideoSurfaceProps {
  videoId: VideoId;
  seekRequest: SeekRequest;
  onTimeChange: (timeS: number) => void;
  onError: () => void;
}

const TIME_UPDATE_INTERVAL_S = 0.25;

const styles = StyleSheet.create({ video: { position: 'absolute', width: '100%', height: '100%' } });

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_S;
  // The videos have no audio track, so they must not interrupt another app's sound.
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
}

function playFrom(player: VideoPlayer, timeS: number): void {
  player.currentTime = timeS;
  player.play();
}

/** The platform's player. `useVideoPlayer` releases it on unmount, so no cleanup may call its methods. */
export function VideoSurface({ videoId, seekRequest, onTimeChange, onError }: VideoSurfaceProps): ReactElement {
  const player = useVideoPlayer(VIDEO_ASSETS[videoId].source, configurePlayer);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => onTimeChange(currentTime));
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  useEffect(() => {
    // Loading starts during rendering, so it can fail before the listener exists.
    if (player.status === 'error') onError();
  }, [player, onError]);

  useEffect(() => {
    // `status` cannot tell whether the video has loaded: Android reports `idle` again at its end.
    if (player.duration > 0) return playFrom(player, seekRequest.timeS);
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status !== 'readyToPlay') return;
      subscription.remove();
      playFrom(player, seekRequest.timeS);
    });
    return () => subscription.remove();
  }, [player, seekRequest]);

  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      fullscreenOptions={{ enable: true }}
      allowsVideoFrameAnalysis={false}
      surfaceType="textureView"
      style={styles.video}
    />
  );
}
