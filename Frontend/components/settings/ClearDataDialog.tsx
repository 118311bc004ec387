import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { commonText } from '../../services/i18n/common';
import { clearDataText } from '../../services/i18n/settings';
import { clearAllData } from '../../services/storage/clearAllData';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Column } from '../ui/Flex';
import { navigateHome } from '../ui/navigation';
import { Text } from '../ui/Text';
import { FieldError, TextField } from '../ui/TextField';

export function ClearDataDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { storage } = useServices();
  const [confirmation, setConfirmation] = useState('');
  const [status, setStatus] = useState<'idle' | 'clearing' | 'failed'>('idle');

  async function clearData(): Promise<void> {
    setStatus('clearing');
    try {
      await clearAllData(storage);
    } catch {
      // The general failure dialog says that nothing was changed, which may not hold here.
      setStatus('failed');
      return;
    }
    onClose();
    navigateHome();
  }

  return (
    <Dialog title={clearDataText.title} onClose={() => status !== 'clearing' && onClose()}>
      <Text>{clearDataText.message}</Text>
      <TextField
        label={clearDataText.confirmationLabel}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {status === 'failed' && <FieldError message={clearDataText.failure} />}
      <Column gap="sm">
        <Button
          variant="danger"
          icon={Trash}
          label={clearDataText.action}
          isDisabled={confirmation.trim() !== clearDataText.confirmationWord}
          onPress={clearData}
        />
        <Button label={commonText.cancel} isDisabled={status === 'clearing'} onPress={onClose} />
      </Column>
    </Dialog>
  );
}
