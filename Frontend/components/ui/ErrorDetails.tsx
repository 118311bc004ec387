import type { ReactElement } from 'react';

import { commonText } from '../../services/i18n/common';
import { Text } from './Text';

export function ErrorDetails({ error }: { error: unknown }): ReactElement {
  return (
    <Text selectable variant="caption" color="textMuted" align="center" numberOfLines={4}>
      {commonText.formatErrorDetails(error instanceof Error ? error.message : String(error))}
    </Text>
  );
}
