import House from 'lucide-react-native/icons/house';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useReportEditor } from '../../hooks/useReportEditor';
import { commonText } from '../../services/i18n/common';
import { reportText } from '../../services/i18n/report';
import { isReportSigned, type ReportEditor } from '../../services/report/reportEditor';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { navigateBack, navigateHome } from '../ui/navigation';
import { RecordGate } from '../ui/RecordGate';
import { Screen } from '../ui/Screen';
import { useDialog } from '../ui/useDialog';
import { JobDetails } from './JobDetails';
import { ReportActions } from './ReportActions';
import { ReportForm } from './ReportForm';
import { ReportSummary } from './ReportSummary';
import { SignedContent } from './SignedContent';
import { useSaveGuard } from './useSaveGuard';

function ReportView({ editor }: { editor: ReportEditor }): ReactElement {
  const { askConfirmation } = useDialog();
  const report = useStore(editor.state, (state) => state.report);
  const isSigned = useStore(editor.state, isReportSigned);
  const { snapshot } = report;
  useSaveGuard(editor);

  async function deleteReport(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: reportText.deleteTitle,
      message: reportText.deleteMessage,
      confirmLabel: commonText.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await editor.deleteReport();
    navigateBack();
  }

  return (
    <Screen
      mode="form"
      title={reportText.title}
      subtitle={snapshot.machine.name}
      isDemoRecord={snapshot.session.demo}
      actions={<IconButton icon={House} label={commonText.goHome} color="onHeader" onPress={navigateHome} />}
      aside={<ReportSummary snapshot={snapshot} />}
      footer={<ReportActions editor={editor} />}
    >
      {isSigned ? (
        <SignedContent report={report} onEdit={() => editor.setSignature(null)} />
      ) : (
        <ReportForm editor={editor} />
      )}
      <JobDetails report={report} />
      <Button variant="danger" icon={Trash} label={reportText.deleteReport} onPress={deleteReport} />
    </Screen>
  );
}

export function ReportScreen({ reportId }: { reportId: string }): ReactElement {
  return (
    <RecordGate title={reportText.title} query={useReportEditor(reportId)}>
      {(editor) => <ReportView editor={editor} />}
    </RecordGate>
  );
}
