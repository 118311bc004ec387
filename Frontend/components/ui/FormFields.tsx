import type { ReactElement } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { NumberField, type NumberFieldProps } from './NumberField';
import { QuantityField, type QuantityFieldProps } from './QuantityField';
import { TextField, type TextFieldProps } from './TextField';

type BoundProps = Pick<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

interface Binding<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

type FormFieldProps<Props, Input extends FieldValues, Output> = Omit<Props, keyof BoundProps> & Binding<Input, Output>;

function useBoundProps<Input extends FieldValues, Output>(binding: Binding<Input, Output>): BoundProps {
  const { field, fieldState } = useController(binding);
  const { value, onChange, onBlur, ref } = field;
  return { value, onChangeText: onChange, onBlur, ref, error: fieldState.error?.message };
}

/** `TextField` bound to a react-hook-form text value. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<TextFieldProps, Input, Output>): ReactElement {
  return <TextField {...props} {...useBoundProps({ control, name })} />;
}

export function FormNumberField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<NumberFieldProps, Input, Output>): ReactElement {
  return <NumberField {...props} {...useBoundProps({ control, name })} />;
}

export function FormQuantityField<Input extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormFieldProps<QuantityFieldProps, Input, Output>): ReactElement {
  return <QuantityField {...props} {...useBoundProps({ control, name })} />;
}
