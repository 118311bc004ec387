import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import type { GuideStepId, JobMoves } from '../../services/guide/guideSteps';
import { guideText } from '../../services/i18n/guide';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { GuidePlayer } from './GuidePlayer';

interface GuideButtonProps {
  step: Extract<GuideStepId, 'distances' | 'measure' | 'shim' | 'moveSideways'>;
  /** This job's moves of the motor: vertical for `shim`, horizontal for `moveSideways`. */
  moves?: JobMoves['moves'];
}

function GuideSheet({ step, moves, onClose }: GuideButtonProps & { onClose: () => void }): ReactElement {
  const { session } = useSession();
  const unit = useLengthUnit();
  // Live moves change with every packet; the sheet keeps those from the moment it opened.
  const [job] = useState(moves && { moves, unit });
  const isCorrection = step === 'shim' || step === 'moveSideways';
  return (
    <Sheet title={guideText.steps[step].title} onClose={onClose}>
      {isCorrection && !job && <Banner message={guideText.exampleMovesNote} />}
      {job && (
        <Text variant="caption" color="textMuted">
          {guideText.jobMovesNote}
        </Text>
      )}
      <GuidePlayer stepId={step} job={job} instrument={session.instrument} onLeave={onClose} />
    </Sheet>
  );
}

/** A header action that opens one guide step as a sheet. */
export function GuideButton(props: GuideButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon={CircleQuestionMark} label={guideText.open} color="onHeader" onPress={openSheet} />
      {isOpen && <GuideSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
