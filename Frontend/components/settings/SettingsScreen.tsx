import Constants from 'expo-constants';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileText from 'lucide-react-native/icons/file-text';
import Layers from 'lucide-react-native/icons/layers';
import Sheet from 'lucide-react-native/icons/sheet';
import Shield from 'lucide-react-native/icons/shield';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { settingsSchema } from '../../services/domain';
import { backupText, historyExportText, restoreText } from '../../services/i18n/backup';
import {
  clearDataText,
  privacyText,
  reportDetailsText,
  settingsText,
  toleranceTableText,
} from '../../services/i18n/settings';
import { DefaultInstrumentRow } from '../dials/DefaultInstrumentRow';
import { HandsFreeSwitch } from '../measure/HandsFreeSwitch';
import { ListRow, ValueRow } from '../ui/ListRow';
import { Panel, PanelList, Section } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ClearDataDialog } from './ClearDataDialog';
import { UnitPicker } from './UnitPicker';

const THEME_OPTIONS = settingsSchema.shape.theme.options.map((value) => ({
  value,
  label: settingsText.themeChoice[value],
}));

function PreferenceSections(): ReactElement {
  const { updateSettings } = useServices().storage.settings;
  const settings = useSettings();
  return (
    <>
      <Section title={settingsText.measuring}>
        <PanelList>
          <UnitPicker />
          <HandsFreeSwitch />
          <ListRow
            icon={Target}
            title={toleranceTableText.title}
            subtitle={settingsText.tolerancesHint}
            onPress={() => router.navigate('/settings/tolerances')}
          />
          <DefaultInstrumentRow />
          <ListRow
            icon={Layers}
            title={settingsText.shims}
            subtitle={settingsText.shimsHint}
            onPress={() => router.navigate('/settings/shims')}
          />
        </PanelList>
      </Section>
      <Section title={settingsText.appearance}>
        <Panel>
          <SegmentedControl
            label={settingsText.theme}
            options={THEME_OPTIONS}
            value={settings.theme}
            onChange={(theme) => updateSettings({ theme })}
          />
        </Panel>
      </Section>
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);
  return (
    <Screen title={settingsText.title} aside={<PreferenceSections />}>
      <Section title={settingsText.reports}>
        <PanelList>
          <ListRow
            icon={FileText}
            title={reportDetailsText.title}
            subtitle={settingsText.reportDetailsHint}
            onPress={() => router.navigate('/settings/reports')}
          />
          <ListRow
            icon={Sheet}
            title={historyExportText.title}
            subtitle={settingsText.historyHint}
            onPress={() => router.navigate('/settings/history')}
          />
        </PanelList>
      </Section>
      <Section title={settingsText.data}>
        <PanelList>
          <ListRow
            icon={Archive}
            title={backupText.title}
            subtitle={settingsText.backupHint}
            onPress={() => router.navigate('/settings/backup')}
          />
          <ListRow
            icon={ArchiveRestore}
            title={restoreText.title}
            subtitle={settingsText.restoreHint}
            onPress={() => router.navigate('/settings/restore')}
          />
          <ListRow isDestructive icon={Trash} title={clearDataText.title} onPress={() => setIsClearDialogOpen(true)} />
        </PanelList>
      </Section>
      <Section title={settingsText.about}>
        <PanelList>
          <ListRow icon={Shield} title={privacyText.title} onPress={() => router.navigate('/settings/privacy')} />
          <ValueRow label={settingsText.version} value={Constants.expoConfig?.version ?? ''} />
        </PanelList>
      </Section>
      {isClearDialogOpen && <ClearDataDialog onClose={() => setIsClearDialogOpen(false)} />}
    </Screen>
  );
}
