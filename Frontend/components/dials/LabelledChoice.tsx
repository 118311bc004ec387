import type { ComponentProps, ReactElement } from 'react';

import { Column } from '../ui/Flex';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

export function listOptions<Value extends string>(labels: Record<Value, string>): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** A `SegmentedControl` whose label is visible. */
export function LabelledChoice<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label">{props.label}</Text>
      <SegmentedControl {...props} />
    </Column>
  );
}
