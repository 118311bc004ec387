import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { commonText } from '../../services/i18n/common';
import { Button } from '../ui/Button';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <StateMessage icon={CircleAlert} title={commonText.crashTitle} message={commonText.crashMessage}>
      <Button variant="primary" label={commonText.retry} onPress={retry} />
      <Text variant="caption" color="textMuted" align="center" numberOfLines={4}>
        {error.message}
      </Text>
    </StateMessage>
  );
}
