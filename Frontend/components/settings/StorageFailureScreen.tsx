import DatabaseIcon from 'lucide-react-native/icons/database';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { DeviceServices } from '../../services/createServices';
import { commonText } from '../../services/i18n/common';
import { storageFailureText } from '../../services/i18n/settings';
import { DATABASE_FILE_NAME } from '../../services/storage/backends';
import { DatabaseLockedError, NewerDatabaseError } from '../../services/storage/errors';
import { Button } from '../ui/Button';
import { ErrorDetails } from '../ui/ErrorDetails';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { spacing } from '../ui/tokens';
import { useDialog } from '../ui/useDialog';

interface StorageFailureScreenProps {
  error: unknown;
  deviceServices: DeviceServices;
  onRetry: () => Promise<void>;
}

const useStyles = createStyles(({ colors }) => ({
  header: { padding: spacing.lg, backgroundColor: colors.header },
  content: { flexGrow: 1 },
}));

function getFailureKind(error: unknown): 'locked' | 'newer' | 'unreadable' {
  if (error instanceof DatabaseLockedError) return 'locked';
  return error instanceof NewerDatabaseError ? 'newer' : 'unreadable';
}

/** Rendered without services and without a router, so it cannot use `Screen`. */
export function StorageFailureScreen({ error, deviceServices, onRetry }: StorageFailureScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { askConfirmation } = useDialog();
  const { storageBackends, shareTarget, clock } = deviceServices;
  const kind = getFailureKind(error);

  async function shareDatabase(): Promise<void> {
    const uri = await storageBackends.getDatabaseUri();
    await shareTarget.shareFile({ uri, fileName: DATABASE_FILE_NAME, mimeType: 'application/octet-stream' });
  }

  async function startEmptyLibrary(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: storageFailureText.startEmptyTitle,
      message: storageFailureText.startEmptyMessage,
      confirmLabel: storageFailureText.startEmptyConfirm,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await storageBackends.quarantineDatabase(`${clock.getTimeMs()}-`);
    await onRetry();
  }

  return (
    <>
      <View style={[styles.header, { paddingTop: insets.top + spacing.lg, paddingLeft: insets.left + spacing.lg }]}>
        <Text variant="title" color="onHeader" headingLevel={1}>
          {commonText.appName}
        </Text>
      </View>
      <ScrollView role="main" contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <StateMessage icon={DatabaseIcon} {...storageFailureText[kind]}>
          <Button variant="primary" label={commonText.retry} onPress={onRetry} />
          {kind !== 'locked' && (
            <>
              <Button label={storageFailureText.shareCopy} onPress={shareDatabase} />
              <Button variant="plain" label={storageFailureText.startEmpty} onPress={startEmptyLibrary} />
            </>
          )}
          {kind === 'unreadable' && <ErrorDetails error={error} />}
        </StateMessage>
      </ScrollView>
    </>
  );
}
