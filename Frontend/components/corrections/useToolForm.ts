import { type Control, useForm, useWatch } from 'react-hook-form';

import { type FormTexts, parseForm, type ToolForm } from '../../services/corrections/toolForm';
import { navigateBack } from '../ui/navigation';
import { useDiscardGuard } from '../ui/useDiscardGuard';

export interface ToolFormState<Value> {
  control: Control<FormTexts>;
  texts: FormTexts;
  /** What the form holds as typed; null while any field is invalid. */
  value: Value | null;
  setText: (name: string, text: string) => void;
  /** Makes `texts` the saved state. */
  resetTexts: (texts: FormTexts) => void;
  /** Shows the errors, or saves and then leaves the screen. */
  submitForm: (saveValue: (value: Value) => Promise<void>, leaveScreen?: () => void) => Promise<void>;
}

/** Binds `form` to its inputs, and asks before unsaved input is left. */
export function useToolForm<Value>(form: ToolForm<Value>): ToolFormState<Value> {
  const { control, handleSubmit, setValue, reset, formState } = useForm<FormTexts>({
    defaultValues: form.initialTexts,
    mode: 'onTouched',
    resolver(values) {
      const errors = Object.entries(parseForm(form, values).errors);
      if (errors.length === 0) return { values, errors: {} };
      return {
        values: {},
        errors: Object.fromEntries(errors.map(([name, message]) => [name, { type: 'validate', message }])),
      };
    },
  });
  const texts = useWatch({ control }) as FormTexts;
  const releaseGuard = useDiscardGuard(formState.isDirty);
  return {
    control,
    texts,
    value: parseForm(form, texts).value,
    setText: (name, text) => setValue(name, text, { shouldDirty: true }),
    resetTexts: (savedTexts) => reset(savedTexts),
    submitForm: (saveValue, leaveScreen = navigateBack) =>
      handleSubmit(async (submittedTexts) => {
        const { value } = parseForm(form, submittedTexts);
        if (value === null) return;
        await saveValue(value);
        releaseGuard();
        leaveScreen();
      })(),
  };
}
