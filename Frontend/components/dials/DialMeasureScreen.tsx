import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';

import { useManualEntry } from '../../hooks/useManualEntry';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { createMountingDiagram, createViewpointDiagram } from '../../services/dials/dialDiagrams';
import { restoreDialEntry } from '../../services/dials/dialEntry';
import { summarizeDialSetup } from '../../services/dials/dialSetup';
import type { DialDistances } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { isEditingMeasurement } from '../../services/session/sessionResults';
import { Drawing } from '../diagram/Drawing';
import { CapturedReadingsScreen } from '../indicators/CapturedReadingsScreen';
import { IndicatorMeasureScreen } from '../indicators/IndicatorMeasureScreen';
import { Banner } from '../ui/Banner';
import { Column } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Panel, PanelList } from '../ui/Panel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useLayout } from '../ui/useLayout';
import { DialFormScreen } from './DialFormScreen';
import { DialSetupSheet } from './DialSetupSheet';
import { listOptions } from './LabelledChoice';
import { useDialSubmission, useSetupChange } from './useDialDialogs';

/** Holds a dial entry and its setup, and shows the screen for typed or for captured readings. */
export function DialMeasureScreen({ distances }: { distances: DialDistances }): ReactElement {
  const { bluetooth } = useServices();
  const { session } = useSession();
  const unit = useLengthUnit();
  const { isTwoPane } = useLayout();
  const { entry, changeEntry, hasSaveFailed } = useManualEntry(() =>
    restoreDialEntry(session, distances.instrument, unit),
  );
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const submitSource = useDialSubmission(entry, distances, () => setIsSetupOpen(true));

  const changeSetup = useSetupChange({
    entry,
    onChange(changed) {
      // Assignments from an earlier job say nothing about this mounting.
      if (changed.setup.input !== entry.setup.input) bluetooth.indicatorLink.clearAssignments();
      changeEntry(changed);
    },
  });

  const isEditing = isEditingMeasurement(session);
  const IndicatorScreen = isEditing ? CapturedReadingsScreen : IndicatorMeasureScreen;
  const screenProps = {
    entry,
    onChange: changeEntry,
    onSubmit: submitSource,
    aside: (
      <Column gap={isTwoPane ? 'lg' : 'sm'}>
        {hasSaveFailed && <Banner tone="fail" message={dialText.notSaved} />}
        {isEditing && <Banner message={dialText.editingNotice} />}
        {!session.demo && !isEditing && (
          <SegmentedControl
            label={dialText.inputTitle}
            options={listOptions(dialText.input)}
            value={entry.setup.input}
            onChange={(input) => changeSetup({ input })}
          />
        )}
        <PanelList>
          <ListRow
            icon={isTwoPane ? SlidersHorizontal : undefined}
            title={dialText.setup}
            subtitle={summarizeDialSetup(entry.method, entry.setup, entry.unit)}
            onPress={() => setIsSetupOpen(true)}
          />
        </PanelList>
        {isTwoPane && (
          <Panel>
            <Drawing diagram={createMountingDiagram(entry.method, entry.setup)} />
            <Drawing diagram={createViewpointDiagram()} />
          </Panel>
        )}
      </Column>
    ),
  };

  return (
    <>
      {entry.setup.input === 'indicators' ? (
        <IndicatorScreen {...screenProps} />
      ) : (
        <DialFormScreen {...screenProps} distances={distances} />
      )}
      {isSetupOpen && (
        <DialSetupSheet
          entry={entry}
          distances={distances}
          onChange={changeEntry}
          onClose={() => setIsSetupOpen(false)}
        />
      )}
    </>
  );
}
