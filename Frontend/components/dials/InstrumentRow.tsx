import { type ReactElement, useState } from 'react';

import type { Instrument } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { instrumentText } from '../../services/i18n/dials';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { INSTRUMENT_ICONS, InstrumentChoice, type InstrumentChoiceProps } from './InstrumentChoice';

/** A `PanelList` row that names the instrument and opens the choice. */
export function InstrumentRow({ onSelect, ...props }: InstrumentChoiceProps & { value: Instrument }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function selectInstrument(instrument: Instrument): Promise<void> {
    await onSelect?.(instrument);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={INSTRUMENT_ICONS[props.value]}
        title={instrumentText.title}
        subtitle={alignmentText.instrument[props.value]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={instrumentText.title} onClose={() => setIsOpen(false)}>
          <InstrumentChoice {...props} onSelect={selectInstrument} />
        </Sheet>
      )}
    </>
  );
}
