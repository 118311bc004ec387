import CircleGauge from 'lucide-react-native/icons/circle-gauge';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Gauge from 'lucide-react-native/icons/gauge';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { type Instrument, INSTRUMENTS } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { instrumentText } from '../../services/i18n/dials';
import type { IconGlyph } from '../ui/Icon';
import { RadioRow } from '../ui/ListRow';
import { PanelList } from '../ui/Panel';
import { useDialog } from '../ui/useDialog';

export const INSTRUMENT_ICONS: Record<Instrument, IconGlyph> = {
  laser: Crosshair,
  reverseDial: CircleGauge,
  rimFace: Gauge,
  typed: Keyboard,
};

export interface InstrumentChoiceProps {
  /** Defaults to the stored instrument. */
  value?: Instrument;
  /** Asks before a change, because the change clears readings. */
  hasReadings?: boolean;
  /** Called once the choice is stored. */
  onSelect?: (instrument: Instrument) => unknown;
}

/** The four instruments. The choice is remembered for the next job. */
export function InstrumentChoice({ value, hasReadings, onSelect }: InstrumentChoiceProps): ReactElement {
  const { storage } = useServices();
  const settings = useSettings();
  const { askConfirmation } = useDialog();
  const selected = value ?? settings.instrument;

  async function selectInstrument(instrument: Instrument): Promise<void> {
    if (hasReadings && instrument !== selected) {
      const isConfirmed = await askConfirmation({
        title: instrumentText.changeTitle,
        message: instrumentText.changeMessage,
        confirmLabel: instrumentText.changeConfirm,
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    await storage.settings.updateSettings({ instrument });
    await onSelect?.(instrument);
  }

  return (
    <PanelList role="radiogroup" aria-label={instrumentText.title}>
      {INSTRUMENTS.map((instrument) => (
        <RadioRow
          key={instrument}
          icon={INSTRUMENT_ICONS[instrument]}
          title={alignmentText.instrument[instrument]}
          subtitle={instrumentText.description[instrument]}
          isChecked={instrument === selected}
          onPress={() => selectInstrument(instrument)}
        />
      ))}
    </PanelList>
  );
}
