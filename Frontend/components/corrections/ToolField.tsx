import { Children, type ReactElement, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FormField, FormTexts } from '../../services/corrections/toolForm';
import { toolsText } from '../../services/i18n/corrections';
import { Row } from '../ui/Flex';
import { FormNumberField, FormQuantityField } from '../ui/FormFields';
import type { TextFieldProps } from '../ui/TextField';

interface ToolFieldProps extends Pick<TextFieldProps, 'hint' | 'placeholder' | 'onFocus'> {
  control: Control<FormTexts>;
  field: FormField;
  /** Tells fields with the same label apart for assistive technology. */
  groupLabel?: string;
}

export function ToolField({
  field: { name, label, unit, isSigned },
  groupLabel,
  ...props
}: ToolFieldProps): ReactElement {
  const accessibleLabel = groupLabel ? toolsText.formatFieldLabel(groupLabel, label) : label;
  const fieldProps = { ...props, name, label, isSigned, 'aria-label': accessibleLabel };
  return 'quantity' in unit ? (
    <FormQuantityField {...fieldProps} {...unit} />
  ) : (
    <FormNumberField {...fieldProps} {...unit} />
  );
}

const MIN_FIELD_WIDTH = 150;

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1 } });

/** Sets short fields side by side where the width and the text size allow. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row isWrapping gap="md" align="flex-start">
      {Children.map(Children.toArray(children), (child) => (
        <View style={[styles.cell, { flexBasis }]}>{child}</View>
      ))}
    </Row>
  );
}
