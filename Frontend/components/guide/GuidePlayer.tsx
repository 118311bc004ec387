import { router } from 'expo-router';
import Video from 'lucide-react-native/icons/square-play';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import type { Instrument } from '../../services/domain';
import { getGuideStep, type GuideStepId, type JobMoves, removeLaserKit } from '../../services/guide/guideSteps';
import { createPlayback } from '../../services/guide/playback';
import { getVideoId } from '../../services/guide/videos';
import { guideText } from '../../services/i18n/guide';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { PanelList } from '../ui/Panel';
import { spacing } from '../ui/tokens';
import { useLayout } from '../ui/useLayout';
import { CueList } from './CueList';
import { FallbackDrawing } from './FallbackDrawing';
import { GuideViewport } from './GuideViewport';
import { PlaybackControls } from './PlaybackControls';

interface GuidePlayerProps {
  stepId: GuideStepId;
  /** A change of identity restarts the step. */
  job?: JobMoves;
  instrument?: Instrument;
  /** Shown above the picture. */
  header?: ReactNode;
  /** Called before navigating to the video. */
  onLeave?: () => void;
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: spacing.xs } });

/** One guide step: its animation, its captions, and the link to its chapter of a video. */
export function GuidePlayer({ stepId, job, instrument = 'laser', header, onLeave }: GuidePlayerProps): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const step = useMemo(() => {
    const laserStep = getGuideStep(stepId, job);
    return instrument === 'laser' ? laserStep : removeLaserKit(laserStep);
  }, [stepId, job, instrument]);
  const playback = useMemo(() => createPlayback(step, isMotionReduced), [step, isMotionReduced]);
  const cueIndex = useStore(playback.state, ({ scene }) => scene.cueIndex);
  const [hasGlFailed, setHasGlFailed] = useState(false);
  const handleGlFailure = useCallback(() => setHasGlFailed(true), []);
  const cues = step.cues.map(({ caption }, index) => ({ caption, index }));
  // On a short screen a full list would push the current caption out of view.
  const isCompact = useLayout().isShort && !hasGlFailed;

  function openVideo(): void {
    onLeave?.();
    router.navigate(`/videos/${getVideoId(stepId)}?step=${stepId}`);
  }

  return (
    <PanelList>
      {header}
      {hasGlFailed ? (
        <FallbackDrawing stepId={stepId} cueIndex={cueIndex} instrument={instrument} />
      ) : (
        <GuideViewport title={step.title} playback={playback} onFailure={handleGlFailure} />
      )}
      <Row isWrapping gap="none" justify="space-between" style={styles.controls}>
        {!hasGlFailed && <PlaybackControls playback={playback} />}
        <Button variant="plain" icon={Video} label={guideText.watchVideo} onPress={openVideo} />
      </Row>
      <CueList
        cues={isCompact ? cues.slice(cueIndex, cueIndex + 1) : cues}
        currentCaption={cues[cueIndex]?.caption}
        getMarker={({ index }) => (isCompact ? `${index + 1}/${cues.length}` : `${index + 1}`)}
        onSelect={({ index }) => playback.showCue(index)}
      />
    </PanelList>
  );
}
