import { type ReactElement, useState } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { sumShims } from '../../services/alignment';
import { MAX_STACK_LENGTH } from '../../services/domain';
import { commonText } from '../../services/i18n/common';
import { describeShims, shimText } from '../../services/i18n/shims';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Section } from '../ui/Panel';
import { Sheet } from '../ui/Sheet';
import { ShimChips, useShimSizeInput } from './ShimChips';

interface ShimStackSheetProps {
  title: string;
  initialSizesMm: number[];
  /** Receives null when the stack is not known. */
  onSave: (sizesMm: number[] | null) => Promise<void>;
  onClose: () => void;
}

/** Lists the shims that lie under one foot pair. */
export function ShimStackSheet({ title, initialSizesMm, onSave, onClose }: ShimStackSheetProps): ReactElement {
  const { lengthUnit: unit, shimSets } = useSettings();
  const [sizesMm, setSizesMm] = useState(initialSizesMm);
  const addSize = (sizeMm: number): void => setSizesMm([...sizesMm, sizeMm]);
  const input = useShimSizeInput({ sizesMm, maxLength: MAX_STACK_LENGTH, allowsRepeats: true, unit }, addSize);

  async function saveStack(): Promise<void> {
    const typedSizeMm = input.readTypedSize();
    if (typedSizeMm !== null) await onSave(typedSizeMm === undefined ? sizesMm : [...sizesMm, typedSizeMm]);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <Row isWrapping>
          <Button isFlexible label={shimText.forgetStack} onPress={() => onSave(null)} />
          <Button isFlexible variant="primary" label={commonText.save} onPress={saveStack} />
        </Row>
      }
    >
      <Section title={shimText.formatStackTotal(describeShims(sizesMm.length > 0 ? [sumShims(sizesMm)] : [], unit))}>
        <ShimChips
          sizesMm={sizesMm}
          unit={unit}
          action="remove"
          onPress={(_, removedIndex) => setSizesMm(sizesMm.filter((_size, index) => index !== removedIndex))}
        />
      </Section>
      <Section title={shimText.sizesTitle} hint={shimText.stackHint}>
        <ShimChips
          sizesMm={shimSets[unit]}
          unit={unit}
          action="add"
          isDisabled={sizesMm.length >= MAX_STACK_LENGTH}
          onPress={addSize}
        />
      </Section>
      {input.element}
    </Sheet>
  );
}
