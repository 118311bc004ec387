import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Controller, useFormState } from 'react-hook-form';

import { type MachineFormApi, type MachineFormSeed, useMachineForm } from '../../../hooks/useMachineForm';
import { commonText } from '../../../services/i18n/common';
import { machineFormText } from '../../../services/i18n/machines';
import { MACHINE_FORM_KEYS } from '../../../services/machines/machineForm';
import { getNewMachineHref } from '../../../services/machines/newMachineRoute';
import { useStartAlignment } from '../../flow/useStartAlignment';
import { PhotoField } from '../../media/PhotoField';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/FormFields';
import { navigateBack } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { FieldError } from '../../ui/TextField';
import { useDiscardGuard } from '../../ui/useDiscardGuard';
import { useRemovePicker } from '../useRemovePicker';
import { DeleteMachineButton } from './DeleteMachineButton';
import { DistancesSection } from './DistancesSection';
import { IdentityFields } from './IdentityFields';
import { ToleranceSection } from './ToleranceSection';

interface MachineFormProps {
  title: string;
  seed: MachineFormSeed;
  startsAlignment: boolean;
}

/** Names the invalid fields beside Save, because they may be scrolled out of view. */
function ErrorSummary({ control }: Pick<MachineFormApi, 'control'>): ReactElement | null {
  const { errors } = useFormState({ control });
  const labels = MACHINE_FORM_KEYS.filter((key) => errors[key]).map((key) => machineFormText.field[key]);
  return labels.length > 0 ? <FieldError message={machineFormText.formatInvalidFields(labels)} /> : null;
}

export function MachineForm({ title, seed, startsAlignment }: MachineFormProps): ReactElement {
  const { context, restoredValues, prefilledValues } = seed;
  const { machine } = context;
  const { form, hasChanges, hasDraftFailed, saveMachine, resetForm, removeDraft, flushDraft } = useMachineForm(seed);
  const { control } = form;
  const [isRestored, setIsRestored] = useState(Object.keys(restoredValues).length > 0);
  const releaseGuard = useDiscardGuard(hasChanges, removeDraft);
  const removePicker = useRemovePicker();
  const startAlignment = useStartAlignment('replace');
  const returnHref = machine
    ? `/machines/${machine.id}/edit`
    : getNewMachineHref({ qrValue: prefilledValues.qrValue, startsAlignment });

  async function saveMachineAndNavigate(): Promise<void> {
    const savedMachine = await saveMachine();
    if (!savedMachine) return;
    releaseGuard();
    if (machine) return navigateBack();
    if (!startsAlignment) return router.replace(`/machines/${savedMachine.id}`);
    removePicker();
    await startAlignment(savedMachine);
  }

  async function discardRestoredValues(): Promise<void> {
    await resetForm();
    setIsRestored(false);
  }

  return (
    <Screen
      title={title}
      subtitle={machine?.name}
      isDemoRecord={context.isDemo}
      mode="form"
      footer={
        <>
          <ErrorSummary control={control} />
          {hasDraftFailed && <FieldError message={machineFormText.draftFailed} />}
          <Button variant="primary" label={commonText.save} onPress={saveMachineAndNavigate} />
        </>
      }
    >
      {isRestored && (
        <Banner title={machineFormText.restoredTitle}>
          <Button label={machineFormText.discardRestored} onPress={discardRestoredValues} />
        </Banner>
      )}
      <IdentityFields form={form} isNew={!machine} />
      <Controller
        control={control}
        name="photoUri"
        render={({ field }) => (
          <PhotoField
            label={machineFormText.field.photoUri}
            mediaUri={field.value}
            onChange={field.onChange}
            returnHref={returnHref}
            onBeforePick={flushDraft}
          />
        )}
      />
      <FormTextField control={control} name="notes" label={machineFormText.field.notes} multiline />
      <DistancesSection control={control} context={context} />
      <ToleranceSection control={control} />
      {machine && <DeleteMachineButton machine={machine} onDeleted={releaseGuard} />}
    </Screen>
  );
}
