import type { ReactElement } from 'react';

import { listReadingRows, tabulateDials } from '../../services/dials/readingTables';
import { dialText } from '../../services/i18n/dials';
import { indicatorText } from '../../services/i18n/indicators';
import type { DialScreenProps } from '../dials/dialScreenProps';
import { ReadingTable } from '../dials/ReadingTable';
import { FlowScreen } from '../flow/FlowScreen';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';

/** A reopened indicator measurement. Its captures are read-only, since an indicator may have been zeroed since. */
export function CapturedReadingsScreen({ entry, aside, onSubmit }: DialScreenProps): ReactElement {
  const { method, setup, unit, captures: readings } = entry;
  return (
    <FlowScreen
      step="measuring"
      aside={aside}
      footer={
        <Button variant="primary" label={dialText.calculate} onPress={() => onSubmit({ method, setup, readings })} />
      }
    >
      <Panel>
        <ReadingTable label={indicatorText.captured} table={tabulateDials(entry, unit, listReadingRows(readings))} />
      </Panel>
    </FlowScreen>
  );
}
