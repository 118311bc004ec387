import { Keyboard } from 'react-native';

import type { Report } from '../../services/domain';
import { reportText } from '../../services/i18n/report';
import { type ReportEditor, TEXT_FIELD_KEYS, validateTextField } from '../../services/report/reportEditor';
import { useDialog } from '../ui/useDialog';

/** The returned function saves the report. If a field is invalid, it names that field and resolves to null. */
export function useSaveReport(editor: ReportEditor): () => Promise<Report | null> {
  const { showMessage } = useDialog();
  return async function saveReport() {
    for (const key of TEXT_FIELD_KEYS) {
      const error = validateTextField(editor.state.getState().content, key);
      if (error) return showMessage(reportText.field[key], error).then(() => null);
    }
    Keyboard.dismiss();
    return editor.saveReport();
  };
}
