import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useStore } from 'zustand';

import { commonText } from '../../services/i18n/common';
import { reportText } from '../../services/i18n/report';
import { hasUnsavedChanges, type ReportEditor } from '../../services/report/reportEditor';
import { useAction } from '../ui/useAction';
import { useDialog } from '../ui/useDialog';
import { useSaveReport } from './useSaveReport';

/** Before the screen is left, asks whether to save or discard the unsaved changes of `editor`. */
export function useSaveGuard(editor: ReportEditor): void {
  const navigation = useNavigation();
  const { askChoice } = useDialog();
  const saveReport = useSaveReport(editor);

  async function resolveUnsavedChanges(): Promise<void> {
    const resolveChanges = await askChoice<() => Promise<unknown>>({
      title: reportText.leaveTitle,
      message: editor.state.getState().report.signatureSvg ? reportText.leaveSignedMessage : reportText.leaveMessage,
      choices: [
        { label: reportText.saveChanges, value: saveReport, variant: 'primary' },
        { label: commonText.discard, value: editor.discardChanges, variant: 'danger' },
        { label: commonText.keepEditing, value: () => Promise.resolve() },
      ],
    });
    await resolveChanges?.();
  }

  const { runAction: requestLeave } = useAction(async (leaveScreen: () => void) => {
    if (hasUnsavedChanges(editor.state.getState())) await resolveUnsavedChanges();
    if (!hasUnsavedChanges(editor.state.getState())) leaveScreen();
  });

  usePreventRemove(useStore(editor.state, hasUnsavedChanges), ({ data }) =>
    requestLeave(() => navigation.dispatch(data.action)),
  );
}
