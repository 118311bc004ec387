import CircleOff from 'lucide-react-native/icons/circle-off';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileCheck from 'lucide-react-native/icons/file-check';
import House from 'lucide-react-native/icons/house';
import { type ReactElement, useState } from 'react';

import { flowText } from '../../services/i18n/flow';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { navigateHome } from '../ui/navigation';
import { PanelList } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { useSessionExit } from './useSessionExit';

function JobActions(): ReactElement {
  const { finishSession, abandonSession } = useSessionExit();
  return (
    <PanelList>
      <ListRow icon={House} title={flowText.leave} subtitle={flowText.leaveHint} onPress={navigateHome} />
      <ListRow icon={FileCheck} title={flowText.finishNow} subtitle={flowText.finishNowHint} onPress={finishSession} />
      <ListRow
        icon={CircleOff}
        title={flowText.abandon}
        subtitle={flowText.abandonHint}
        isDestructive
        onPress={abandonSession}
      />
    </PanelList>
  );
}

export function JobMenu(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={EllipsisVertical} label={flowText.jobMenu} color="onHeader" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={flowText.jobMenu} onClose={() => setIsOpen(false)}>
          <JobActions />
        </Sheet>
      )}
    </>
  );
}
