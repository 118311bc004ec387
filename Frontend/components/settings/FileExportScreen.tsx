import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';

import { useProgressTask } from '../../hooks/useProgressTask';
import { useServices } from '../../hooks/useServices';
import { useShareFile } from '../../hooks/useShareFile';
import { buildFileName } from '../../services/report/fileName';
import { formatFileTimestamp, getUtcOffsetMinutes } from '../../services/report/reportDates';
import type { ProgressListener } from '../../services/storage/progress';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { TaskIntroduction, type TaskIntroductionProps } from './TaskIntroduction';
import { TaskProgressFooter } from './TaskProgressFooter';

interface FileExportScreenProps extends TaskIntroductionProps {
  text: TaskIntroductionProps['text'] & Record<'title' | 'action' | 'progress' | 'fileName', string>;
  extension: string;
  mimeType: string;
  /** Returns the URI of the written file, or null when there is none to share. */
  writeFile: (fileName: string, onProgress: ProgressListener) => Promise<string | null>;
  /** A notice above the introduction. */
  children?: ReactNode;
}

/** Writes a file with progress, then opens the share sheet. */
export function FileExportScreen({
  icon,
  text,
  extension,
  mimeType,
  writeFile,
  children,
}: FileExportScreenProps): ReactElement {
  const { clock } = useServices();
  const { anchorRef, shareStoredFile } = useShareFile();
  const { progress, runTask, cancelTask } = useProgressTask();

  async function exportFile(): Promise<void> {
    const timeMs = clock.getTimeMs();
    const fileName = buildFileName(
      [text.fileName, formatFileTimestamp(timeMs, getUtcOffsetMinutes(timeMs))],
      extension,
    );
    const uri = await runTask(text.progress, (onProgress) => writeFile(fileName, onProgress));
    if (uri !== null) await shareStoredFile({ uri, fileName, mimeType });
  }

  return (
    <Screen
      title={text.title}
      footer={
        <>
          {progress && <TaskProgressFooter progress={progress} onCancel={cancelTask} />}
          <Button ref={anchorRef} variant="primary" icon={Share} label={text.action} onPress={exportFile} />
        </>
      }
    >
      {children}
      <TaskIntroduction icon={icon} text={text} />
    </Screen>
  );
}
