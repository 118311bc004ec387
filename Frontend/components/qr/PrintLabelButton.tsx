import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { useShareFile } from '../../hooks/useShareFile';
import type { Machine } from '../../services/domain';
import { qrText } from '../../services/i18n/qr';
import { ensureQrValue } from '../../services/machines/qrCodes';
import { renderQrLabelHtml } from '../../services/machines/qrLabel';
import { buildFileName } from '../../services/report/fileName';
import { Button } from '../ui/Button';

export function PrintLabelButton({ machine }: { machine: Machine }): ReactElement {
  const { storage, clock } = useServices();
  const { anchorRef, sharePdf } = useShareFile();

  async function shareLabel(): Promise<void> {
    // The value is saved first, so that no label exists for a code that the library does not know.
    const labelled = await ensureQrValue(storage.machines, machine.id, clock.getTimeMs());
    await sharePdf(buildFileName([qrText.labelTitle, labelled.name], 'pdf'), renderQrLabelHtml(labelled));
  }

  return <Button ref={anchorRef} variant="plain" icon={Printer} label={qrText.printLabel} onPress={shareLabel} />;
}
