import Archive from 'lucide-react-native/icons/archive';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { backupText } from '../../services/i18n/backup';
import { BackupError } from '../../services/storage/backup/backupFormat';
import { createBackup } from '../../services/storage/backup/createBackup';
import type { ProgressListener } from '../../services/storage/progress';
import { Banner } from '../ui/Banner';
import { FileExportScreen } from './FileExportScreen';

export function BackupScreen(): ReactElement {
  const services = useServices();
  const [warning, setWarning] = useState<{ title: string; message: string } | null>(null);

  async function writeBackup(fileName: string, onProgress: ProgressListener): Promise<string | null> {
    setWarning(null);
    try {
      const { uri, omittedRecordCount } = await createBackup(services, fileName, onProgress);
      if (omittedRecordCount > 0) {
        setWarning({ title: backupText.omittedTitle, message: backupText.formatOmitted(omittedRecordCount) });
      }
      return uri;
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      setWarning({ title: backupText.tooLargeTitle, message: backupText.tooLargeMessage });
      return null;
    }
  }

  return (
    <FileExportScreen
      icon={Archive}
      text={backupText}
      extension="zip"
      mimeType="application/zip"
      writeFile={writeBackup}
    >
      {warning && <Banner tone="warn" {...warning} />}
    </FileExportScreen>
  );
}
