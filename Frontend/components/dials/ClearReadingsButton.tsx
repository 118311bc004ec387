import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';

import { useLengthUnit } from '../../hooks/useSettings';
import { clearDialReadings } from '../../services/dials/dialEntry';
import { dialText } from '../../services/i18n/dials';
import { Button } from '../ui/Button';
import type { DialEntryProps } from './dialScreenProps';
import { useClearConfirmation } from './useDialDialogs';

export function ClearReadingsButton({ entry, onChange }: DialEntryProps): ReactElement {
  const unit = useLengthUnit();
  const confirmClear = useClearConfirmation();

  async function clearReadings(): Promise<void> {
    if (await confirmClear()) onChange(clearDialReadings(entry, unit));
  }

  return <Button variant="plain" icon={Eraser} label={dialText.clear} onPress={clearReadings} />;
}
