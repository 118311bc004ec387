import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { measureText } from '../../services/i18n/measure';
import { SwitchRow } from '../ui/ListRow';

export function HandsFreeSwitch(): ReactElement {
  const { settings } = useServices().storage;
  return (
    <SwitchRow
      icon={Volume2}
      title={measureText.handsFree}
      subtitle={measureText.handsFreeHint}
      isChecked={useSettings().isHandsFree}
      onChange={(isHandsFree) => settings.updateSettings({ isHandsFree })}
    />
  );
}
