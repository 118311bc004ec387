import { router, useIsFocused } from 'expo-router';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { findCurrentItem } from '../../services/guide/timeline';
import { listChapters, parseVideoId, VIDEO_IDS, type VideoId } from '../../services/guide/videos';
import { commonText } from '../../services/i18n/common';
import { videosText } from '../../services/i18n/videos';
import { CueList } from '../guide/CueList';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { PanelList, Section } from '../ui/Panel';
import { NotFoundScreen } from '../ui/RecordGate';
import { Screen } from '../ui/Screen';
import { createStyles } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { VIDEO_ASPECT_RATIO } from './videoAssets';
import { VideoPoster } from './VideoPoster';
import { type SeekRequest, VideoSurface } from './VideoSurface';

const MAX_PLAYER_HEIGHT_FRACTION = 0.68;

const useStyles = createStyles(({ colors }) => ({
  stacked: { flex: 1 },
  sideBySide: { flex: 1, flexDirection: 'row' },
  playerPane: { flex: 2, justifyContent: 'center', backgroundColor: colors.header },
  transcript: { flex: 1 },
  transcriptContent: { padding: spacing.lg, gap: spacing.lg },
}));

function VideoWithTranscript({ videoId, stepId }: { videoId: VideoId; stepId?: string }): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const chapters = useMemo(() => listChapters(videoId), [videoId]);
  const [seekRequest, setSeekRequest] = useState<SeekRequest>({
    timeS: chapters.find((chapter) => chapter.stepId === stepId)?.startS ?? 0,
  });
  const [currentCaption, setCurrentCaption] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  const videoIndex = VIDEO_IDS.indexOf(videoId);
  const nextVideoId = VIDEO_IDS[videoIndex + 1];
  const isLandscape = width > height;
  const transcriptRef = useRef<ScrollView>(null);

  function scrollToChapter(event: LayoutChangeEvent): void {
    transcriptRef.current?.scrollTo({ y: event.nativeEvent.layout.y - spacing.lg, animated: false });
  }

  function highlightCue(timeS: number): void {
    setCurrentCaption(
      findCurrentItem(
        chapters.flatMap(({ cues }) => cues),
        timeS,
      )?.caption,
    );
  }

  // The player is not the screen's `aside`, which remounts on rotation and would end full-screen playback.
  return (
    <Screen
      mode="fixed"
      title={videosText.videos[videoId].title}
      subtitle={videosText.formatPosition(videoIndex + 1, VIDEO_IDS.length)}
    >
      <View style={isLandscape ? styles.sideBySide : styles.stacked}>
        <View
          style={
            isLandscape && [styles.playerPane, { maxWidth: MAX_PLAYER_HEIGHT_FRACTION * height * VIDEO_ASPECT_RATIO }]
          }
        >
          <VideoPoster videoId={videoId}>
            {isFocused && !hasFailed && (
              <VideoSurface
                videoId={videoId}
                seekRequest={seekRequest}
                onTimeChange={highlightCue}
                onError={() => setHasFailed(true)}
              />
            )}
          </VideoPoster>
        </View>
        <ScrollView
          ref={transcriptRef}
          tabIndex={0}
          role="region"
          aria-label={videosText.transcript}
          style={styles.transcript}
          contentContainerStyle={styles.transcriptContent}
        >
          {hasFailed && (
            <Banner tone="warn" title={videosText.failedTitle} message={videosText.failedMessage}>
              <Button label={commonText.retry} onPress={() => setHasFailed(false)} />
            </Banner>
          )}
          {chapters.map((chapter) => (
            <View key={chapter.stepId} onLayout={chapter.stepId === stepId ? scrollToChapter : undefined}>
              <Section title={chapter.step.title}>
                <PanelList>
                  <CueList
                    cues={chapter.cues}
                    currentCaption={currentCaption}
                    getMarker={({ startS }) => videosText.formatTime(startS)}
                    onSelect={({ startS }) => setSeekRequest({ timeS: startS })}
                  />
                </PanelList>
              </Section>
            </View>
          ))}
          {nextVideoId && (
            <Button
              icon={SkipForward}
              label={videosText.formatNext(videosText.videos[nextVideoId].title)}
              onPress={() => router.replace(`/videos/${nextVideoId}`)}
            />
          )}
        </ScrollView>
      </View>
    </Screen>
  );
}

/** Takes unchecked route parameters. `stepId` starts playback at that guide step's chapter. */
export function VideoScreen({ videoId, stepId }: { videoId: string; stepId?: string }): ReactElement {
  const knownVideoId = parseVideoId(videoId);
  if (!knownVideoId) return <NotFoundScreen title={videosText.title} />;
  return <VideoWithTranscript key={`${videoId} ${stepId}`} videoId={knownVideoId} stepId={stepId} />;
}
