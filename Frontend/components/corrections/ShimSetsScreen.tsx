import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useLengthUnit, useSettings } from '../../hooks/useSettings';
import { sortShims } from '../../services/alignment';
import { DEFAULT_SHIM_SETS, type LengthUnit, lengthUnitSchema, MAX_SHIM_SET_LENGTH } from '../../services/domain';
import { shimText } from '../../services/i18n/shims';
import { getUnitLabel } from '../../services/units';
import { Button } from '../ui/Button';
import { Section } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { useDialog } from '../ui/useDialog';
import { ShimChips, useShimSizeInput } from './ShimChips';

/** Every change is saved at once. */
function ShimSetEditor({ unit }: { unit: LengthUnit }): ReactElement {
  const { storage } = useServices();
  const { shimSets } = useSettings();
  const { askConfirmation, showMessage } = useDialog();
  const sizesMm = shimSets[unit];

  const saveSizes = (nextSizesMm: number[]): Promise<void> =>
    storage.settings.updateSettings({ shimSets: { ...shimSets, [unit]: sortShims(nextSizesMm).reverse() } });
  const input = useShimSizeInput({ sizesMm, maxLength: MAX_SHIM_SET_LENGTH, allowsRepeats: false, unit }, (sizeMm) =>
    saveSizes([...sizesMm, sizeMm]),
  );

  function removeSize(removedMm: number): Promise<void> {
    if (sizesMm.length === 1) return showMessage(shimText.setsTitle, shimText.keepOneSize);
    return saveSizes(sizesMm.filter((sizeMm) => sizeMm !== removedMm));
  }

  async function restoreSizes(): Promise<void> {
    const request = {
      title: shimText.restoreTitle,
      message: shimText.restoreMessage,
      confirmLabel: shimText.restoreConfirm,
    };
    if (await askConfirmation(request)) await saveSizes(DEFAULT_SHIM_SETS[unit]);
  }

  return (
    <>
      <Section title={shimText.formatSizesTitle(getUnitLabel('length', unit))} hint={shimText.setsHint}>
        <ShimChips sizesMm={sizesMm} unit={unit} action="remove" onPress={removeSize} />
      </Section>
      {input.element}
      <Button icon={RotateCcw} label={shimText.restore} onPress={restoreSizes} />
    </>
  );
}

export function ShimSetsScreen(): ReactElement {
  const [unit, setUnit] = useState(useLengthUnit());
  const options = lengthUnitSchema.options.map((value) => ({ value, label: shimText.set[value] }));
  return (
    <Screen title={shimText.setsTitle} mode="form">
      <SegmentedControl label={shimText.setLabel} options={options} value={unit} onChange={setUnit} />
      <ShimSetEditor key={unit} unit={unit} />
    </Screen>
  );
}
