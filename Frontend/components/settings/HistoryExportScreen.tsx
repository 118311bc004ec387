import { getLocales } from 'expo-localization';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { historyExportText } from '../../services/i18n/backup';
import { exportHistoryCsv } from '../../services/storage/historyCsv';
import { FileExportScreen } from './FileExportScreen';

export function HistoryExportScreen(): ReactElement {
  const { storage } = useServices();
  return (
    <FileExportScreen
      icon={Sheet}
      text={historyExportText}
      extension="csv"
      mimeType="text/csv"
      writeFile={(fileName, onProgress) =>
        exportHistoryCsv(storage, { fileName, onProgress, hasDecimalComma: getLocales()[0].decimalSeparator === ',' })
      }
    />
  );
}
