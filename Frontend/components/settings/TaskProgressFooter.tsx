import type { ReactElement } from 'react';

import type { TaskProgress } from '../../hooks/useProgressTask';
import { backupText } from '../../services/i18n/backup';
import { commonText } from '../../services/i18n/common';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

interface TaskProgressFooterProps {
  progress: TaskProgress;
  onCancel: () => void;
}

/** Goes above the busy primary button. */
export function TaskProgressFooter({ progress, onCancel }: TaskProgressFooterProps): ReactElement {
  return (
    <Column gap="xs">
      <Row isWrapping justify="space-between">
        <Column gap="none">
          <Text variant="strong">{progress.label}</Text>
          <Text variant="caption" color="textMuted">
            {backupText.keepOpen}
          </Text>
        </Column>
        <Button variant="plain" label={commonText.cancel} onPress={onCancel} />
      </Row>
      <ProgressBar {...progress} />
    </Column>
  );
}
