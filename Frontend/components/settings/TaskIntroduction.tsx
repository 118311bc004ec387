import type { ReactElement } from 'react';

import type { IconGlyph } from '../ui/Icon';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';

export interface TaskIntroductionProps {
  icon: IconGlyph;
  text: Record<'heading' | 'message' | 'note', string>;
}

export function TaskIntroduction({ icon, text }: TaskIntroductionProps): ReactElement {
  return (
    <StateMessage icon={icon} title={text.heading} message={text.message}>
      <Text variant="caption" color="textMuted" align="center">
        {text.note}
      </Text>
    </StateMessage>
  );
}
