import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import type { GuideStepId } from '../../services/guide/guideSteps';
import { guideText } from '../../services/i18n/guide';
import { Column, Row } from '../ui/Flex';
import type { IconGlyph } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface StepPagerProps {
  stepIds: readonly GuideStepId[];
  stepId: GuideStepId;
  onChange: (stepId: GuideStepId) => void;
}

/** The current step's title between the previous and next buttons. */
export function StepPager({ stepIds, stepId, onChange }: StepPagerProps): ReactElement {
  const index = stepIds.indexOf(stepId);

  function renderButton(icon: IconGlyph, label: string, targetId: GuideStepId | undefined): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={label}
        color="accent"
        isDisabled={!targetId}
        onPress={() => targetId && onChange(targetId)}
      />
    );
  }

  return (
    <Row gap="none">
      {renderButton(ChevronLeft, guideText.previousStep, stepIds[index - 1])}
      <Column gap="none" isFlexible aria-live="polite">
        <Text variant="strong" align="center" headingLevel={2}>
          {guideText.steps[stepId].title}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {guideText.formatPosition(index + 1, stepIds.length)}
        </Text>
      </Column>
      {renderButton(ChevronRight, guideText.nextStep, stepIds[index + 1])}
    </Row>
  );
}
