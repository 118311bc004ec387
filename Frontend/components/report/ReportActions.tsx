import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../hooks/useServices';
import { useShareFile } from '../../hooks/useShareFile';
import { commonText } from '../../services/i18n/common';
import { reportText } from '../../services/i18n/report';
import { isReportSaved, type ReportEditor } from '../../services/report/reportEditor';
import { buildReportFileName, buildReportHtml } from '../../services/report/reportPdf';
import { Button } from '../ui/Button';
import { DoubleTapGuard } from '../ui/DoubleTapGuard';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { navigateHome } from '../ui/navigation';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { useSaveReport } from './useSaveReport';

const styles = StyleSheet.create({ primary: { flexGrow: 3 } });

/** Share PDF, beside Save while there is something to save and Done afterwards. */
export function ReportActions({ editor }: { editor: ReportEditor }): ReactElement {
  const { storage } = useServices();
  const { anchorRef, sharePdf } = useShareFile();
  const saveReport = useSaveReport(editor);
  const isSaved = useStore(editor.state, isReportSaved);
  const hasDraftWriteFailed = useStore(editor.state, (state) => state.hasDraftWriteFailed);

  async function shareReport(): Promise<void> {
    const report = await saveReport();
    if (report) await sharePdf(buildReportFileName(report), await buildReportHtml(report, storage.media));
  }

  return (
    <>
      {hasDraftWriteFailed && <FieldError message={reportText.draftFailed} />}
      {isSaved && (
        <Row role="status" gap="xs" justify="center">
          <Icon glyph={Check} color="textMuted" size={16} />
          <Text variant="caption" color="textMuted">
            {reportText.saved}
          </Text>
        </Row>
      )}
      <Row isWrapping>
        <Button
          isFlexible
          label={isSaved ? commonText.done : commonText.save}
          onPress={isSaved ? navigateHome : saveReport}
        />
        <Button
          ref={anchorRef}
          variant="primary"
          icon={Share}
          label={reportText.sharePdf}
          style={styles.primary}
          onPress={shareReport}
        />
        <DoubleTapGuard key={String(isSaved)} />
      </Row>
    </>
  );
}
