import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { Settings } from '../../services/domain';
import { reportDetailsFormSchema } from '../../services/forms/reportDetailsForm';
import { commonText } from '../../services/i18n/common';
import { reportDetailsText as text } from '../../services/i18n/settings';
import { PhotoField } from '../media/PhotoField';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormFields';
import { navigateBack } from '../ui/navigation';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useDiscardGuard } from '../ui/useDiscardGuard';

export function ReportDetailsScreen(): ReactElement {
  const { storage } = useServices();
  const { company, defaultNotes } = useSettings();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { company, defaultNotes },
    resolver: zodResolver(reportDetailsFormSchema),
    mode: 'onChange',
  });
  const { value: logoUri, onChange: changeLogo } = useController({ control, name: 'company.logoUri' }).field;
  const releaseGuard = useDiscardGuard(formState.isDirty);

  async function saveDetails(details: Partial<Settings>): Promise<void> {
    await storage.settings.updateSettings(details);
    releaseGuard();
    navigateBack();
  }

  return (
    <Screen
      title={text.title}
      mode="form"
      footer={<Button variant="primary" label={commonText.save} onPress={() => handleSubmit(saveDetails)()} />}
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
