import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Playback } from '../../services/guide/playback';
import { guideText } from '../../services/i18n/guide';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

export function PlaybackControls({ playback }: { playback: Playback }): ReactElement {
  const status = useStore(playback.state, (state) => state.status);
  const isPlaying = status === 'playing';
  return (
    <Row gap="none">
      <IconButton icon={RotateCcw} label={guideText.replay} color="accent" onPress={playback.replayStep} />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={isPlaying ? guideText.pause : guideText.resume}
        color="accent"
        isDisabled={status === 'ended'}
        onPress={playback.togglePause}
      />
      <IconButton icon={SkipForward} label={guideText.skipCue} color="accent" onPress={playback.showNextCue} />
    </Row>
  );
}
