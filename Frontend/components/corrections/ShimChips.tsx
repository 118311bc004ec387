import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { type ShimListRule, validateShimSize } from '../../services/corrections/shimSizeInput';
import type { LengthUnit } from '../../services/domain';
import { describeShims, shimText } from '../../services/i18n/shims';
import { formatLimit, getUnitLabel } from '../../services/units';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { NumberField } from '../ui/NumberField';
import { type Action, useAction } from '../ui/useAction';

interface ShimChipsProps {
  sizesMm: readonly number[];
  unit: LengthUnit;
  action: 'add' | 'remove';
  onPress: Action<[sizeMm: number, index: number]>;
  isDisabled?: boolean;
}

export function ShimChips({ sizesMm, unit, action, onPress, isDisabled }: ShimChipsProps): ReactElement {
  const formatAction = action === 'add' ? shimText.formatAdd : shimText.formatRemove;
  return (
    <Row isWrapping>
      {sizesMm.map((sizeMm, index) => (
        <Button
          key={`${sizeMm}-${index}`}
          icon={action === 'add' ? undefined : Trash}
          label={formatLimit(sizeMm, 'length', unit)}
          accessibilityLabel={formatAction(describeShims([sizeMm], unit))}
          isDisabled={isDisabled}
          onPress={() => onPress(sizeMm, index)}
        />
      ))}
    </Row>
  );
}

interface ShimSizeInput {
  element: ReactElement;
  /** Returns the typed size; null after showing why it is invalid, and undefined when nothing is typed. */
  readTypedSize: () => number | null | undefined;
}

/** An input, with its button, that adds a typed thickness to a list of shims. */
export function useShimSizeInput(rule: ShimListRule, onAdd: Action<[sizeMm: number]>): ShimSizeInput {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function validateText(): number | null {
    const result = validateShimSize(text, rule);
    setError(result.error);
    return result.value ?? null;
  }

  const { runAction: addSize } = useAction(async () => {
    const sizeMm = validateText();
    if (sizeMm === null) return;
    await onAdd(sizeMm);
    setText('');
  });

  const element = (
    <Column gap="sm">
      <NumberField
        label={shimText.newSize}
        unitLabel={getUnitLabel('length', rule.unit)}
        value={text}
        error={error}
        onChangeText={(nextText) => {
          setText(nextText);
          setError(undefined);
        }}
        onSubmitEditing={() => addSize()}
      />
      <Button icon={Plus} label={shimText.add} onPress={addSize} />
    </Column>
  );
  return { element, readTypedSize: () => (text.trim() ? validateText() : undefined) };
}
