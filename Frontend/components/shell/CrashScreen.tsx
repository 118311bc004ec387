import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { commonText } from '../../services/i18n/common';
import { Button } from '../ui/Button';
import { ErrorDetails } from '../ui/ErrorDetails';
import { Row } from '../ui/Flex';
import { navigateHome } from '../ui/navigation';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen
      title={commonText.appName}
      footer={
        <Row isWrapping>
          <Button isFlexible label={commonText.goHome} onPress={navigateHome} />
          <Button isFlexible variant="primary" label={commonText.retry} onPress={retry} />
        </Row>
      }
    >
      <StateMessage icon={CircleAlert} title={commonText.crashTitle} message={commonText.crashMessage}>
        <ErrorDetails error={error} />
      </StateMessage>
    </Screen>
  );
}
