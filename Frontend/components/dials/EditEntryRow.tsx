import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import type { ManualEntry } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { hasPartialMeasurement } from '../../services/session/sessionResults';
import { ListRow } from '../ui/ListRow';
import { useClearConfirmation } from './useDialDialogs';

/** Reopens `manualEntry`, the entry of the last measurement, after asking if that discards an unfinished repeat. */
export function EditEntryRow({ manualEntry }: { manualEntry: ManualEntry }): ReactElement {
  const { session, dispatchEvent } = useSession();
  const confirmClear = useClearConfirmation(dialText.discardRepeatMessage);

  async function reopenEntry(): Promise<void> {
    if (hasPartialMeasurement(session) && !(await confirmClear())) return;
    await dispatchEvent({ type: 'manualEntryReopened', manualEntry });
  }

  const inputKind = manualEntry.method === 'typed' ? 'typed' : manualEntry.setup.input;
  return <ListRow icon={Pencil} {...dialText.editEntry[inputKind]} onPress={reopenEntry} />;
}
