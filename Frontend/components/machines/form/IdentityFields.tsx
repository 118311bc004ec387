import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { type ReactElement, useState } from 'react';
import { Keyboard, type TextInputProps } from 'react-native';

import type { MachineFormApi } from '../../../hooks/useMachineForm';
import { machineFormText } from '../../../services/i18n/machines';
import type { MachineFormKey } from '../../../services/machines/machineForm';
import { QrViewfinder } from '../../qr/QrViewfinder';
import { FormNumberField, FormTextField } from '../../ui/FormFields';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';

const LABELS = machineFormText.field;

export function IdentityFields({ form, isNew }: { form: MachineFormApi; isNew: boolean }): ReactElement {
  const { control, setFocus, setValue } = form;
  const [isScanning, setIsScanning] = useState(false);

  function getNextFieldProps(
    nextKey: MachineFormKey,
  ): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextKey) };
  }

  function openScanner(): void {
    Keyboard.dismiss();
    setIsScanning(true);
  }

  function acceptScan(qrValue: string): void {
    setValue('qrValue', qrValue, { shouldValidate: true });
    setIsScanning(false);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={LABELS.name}
        hint={isNew ? machineFormText.nameHint : undefined}
        autoComplete="off"
        {...getNextFieldProps('tag')}
      />
      <FormTextField
        control={control}
        name="tag"
        label={LABELS.tag}
        autoCapitalize="characters"
        autoCorrect={false}
        {...getNextFieldProps('location')}
      />
      <FormTextField control={control} name="location" label={LABELS.location} {...getNextFieldProps('rpm')} />
      <FormNumberField
        control={control}
        name="rpm"
        label={LABELS.rpm}
        unitLabel={machineFormText.rpmUnit}
        hint={machineFormText.rpmHint}
        keyboardType="number-pad"
      />
      <FormTextField
        control={control}
        name="qrValue"
        label={LABELS.qrValue}
        autoCapitalize="none"
        autoCorrect={false}
        trailing={
          <IconButton icon={ScanQrCode} color="accent" label={machineFormText.scanQrValue} onPress={openScanner} />
        }
      />
      {isScanning && (
        <Sheet title={machineFormText.scanQrValue} onClose={() => setIsScanning(false)}>
          <QrViewfinder onScan={acceptScan} />
        </Sheet>
      )}
    </>
  );
}
