import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useSettings } from '../../hooks/useSettings';
import { reportDetailsFormSchema } from '../../services/forms/reportDetailsForm';
import { commonText } from '../../services/i18n/common';
import { reportDetailsText as text } from '../../services/i18n/settings';
import { PhotoField } from '../media/PhotoField';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormFields';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useSaveSettings } from './useSaveSettings';

export function ReportDetailsScreen(): ReactElement {
  const { company, defaultNotes } = useSettings();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { company, defaultNotes },
    resolver: zodResolver(reportDetailsFormSchema),
    mode: 'onChange',
  });
  const { value: logoUri, onChange: changeLogo } = useController({ control, name: 'company.logoUri' }).field;
  const saveSettings = useSaveSettings(formState.isDirty);

  return (
    <Screen
      title={text.title}
      mode="form"
      footer={<Button variant="primary" label={commonText.save} onPress={() => handleSubmit(saveSettings)()} />}
    >
      <Text color="textMuted">{text.hint}</Text>
      <PhotoField
        kind="logo"
        label={text.logo}
        mediaUri={logoUri}
        onChange={changeLogo}
        returnHref="/settings/reports"
      />
      <FormTextField control={control} name="company.name" label={text.companyName} autoCapitalize="words" />
      <FormTextField control={control} name="defaultNotes" label={text.defaultNotes} multiline />
    </Screen>
  );
}
