import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useEffect, useState } from 'react';

import { useProgressTask } from '../../hooks/useProgressTask';
import { useServices } from '../../hooks/useServices';
import { restoreText } from '../../services/i18n/backup';
import { commonText } from '../../services/i18n/common';
import type { FileSource } from '../../services/storage/backends';
import { BackupError, type BackupFailureReason } from '../../services/storage/backup/backupFormat';
import type { MergeSummary } from '../../services/storage/backup/mergePlan';
import { pickBackupFile } from '../../services/storage/backup/pickBackupFile';
import { previewRestore, restoreBackup, type RestorePreview } from '../../services/storage/backup/restoreBackup';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { CheckboxRow } from '../ui/ListRow';
import { navigateBack } from '../ui/navigation';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { MergeSummaryView } from './MergeSummaryView';
import { TaskIntroduction } from './TaskIntroduction';
import { TaskProgressFooter } from './TaskProgressFooter';

type RestoreState =
  | { step: 'choosing' }
  | { step: 'refused'; reason: BackupFailureReason }
  | { step: 'previewed'; preview: RestorePreview; replacesSettings: boolean }
  | { step: 'restored'; preview: RestorePreview; summary: MergeSummary };

export function RestoreScreen(): ReactElement {
  const services = useServices();
  const { storage } = services;
  const { progress, runTask, cancelTask } = useProgressTask();
  const [state, setState] = useState<RestoreState>({ step: 'choosing' });
  const [source, setSource] = useState<FileSource | null>(null);
  useEffect(() => () => void Promise.allSettled([source?.close()]), [source]);

  async function chooseFile(): Promise<void> {
    setState({ step: 'choosing' });
    setSource(null);
    const pickedSource = await pickBackupFile(storage.files);
    if (!pickedSource) return;
    setSource(pickedSource);
    try {
      const preview = await runTask(restoreText.checking, (onProgress) =>
        previewRestore(storage, pickedSource, onProgress),
      );
      if (!preview) return;
      setState({
        step: 'previewed',
        preview,
        replacesSettings: preview.hasDifferentSettings && preview.isDeviceUnused,
      });
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      setState({ step: 'refused', reason: error.reason });
    }
  }

  async function applyBackup(preview: RestorePreview, replacesSettings: boolean): Promise<void> {
    const summary = await runTask(restoreText.restoring, (onProgress) =>
      restoreBackup(services, preview, { replacesSettings, onProgress }),
    );
    if (summary) setState({ step: 'restored', preview, summary });
  }

  const canRestore =
    state.step === 'previewed' &&
    (state.replacesSettings || Object.values(state.preview.addedCounts).some((count) => count > 0));

  return (
    <Screen
      title={restoreText.title}
      footer={
        <>
          {progress && <TaskProgressFooter progress={progress} onCancel={cancelTask} />}
          {state.step === 'restored' && <Button variant="primary" label={commonText.done} onPress={navigateBack} />}
          {canRestore && (
            <Button
              variant="primary"
              icon={ArchiveRestore}
              label={restoreText.action}
              onPress={() => applyBackup(state.preview, state.replacesSettings)}
            />
          )}
          {state.step !== 'restored' && !canRestore && (
            <Button
              variant="primary"
              icon={FolderOpen}
              label={state.step === 'choosing' ? restoreText.chooseFile : restoreText.chooseOtherFile}
              onPress={chooseFile}
            />
          )}
        </>
      }
    >
      {state.step === 'choosing' && <TaskIntroduction icon={ArchiveRestore} text={restoreText} />}
      {state.step === 'refused' && (
        <Column role="alert" isFlexible>
          <StateMessage
            icon={FileX}
            title={restoreText.refusedTitle}
            message={restoreText.formatRefusal(restoreText.refusal[state.reason])}
          />
        </Column>
      )}
      {state.step === 'previewed' && (
        <>
          {!canRestore && <Banner message={restoreText.nothingToAdd} />}
          <MergeSummaryView
            summary={state.preview}
            backupCreatedAt={state.preview.archive.manifest.createdAt}
            isApplied={false}
          >
            {state.preview.hasDifferentSettings && !progress && (
              <CheckboxRow
                title={restoreText.useSettings}
                subtitle={restoreText.useSettingsHint}
                isChecked={state.replacesSettings}
                onChange={(replacesSettings) => setState({ ...state, replacesSettings })}
              />
            )}
          </MergeSummaryView>
        </>
      )}
      {state.step === 'restored' && (
        <>
          <Banner tone="ok" title={restoreText.restored} />
          <MergeSummaryView
            summary={state.summary}
            backupCreatedAt={state.preview.archive.manifest.createdAt}
            isApplied
          />
        </>
      )}
    </Screen>
  );
}
