import { type ReactElement, useState } from 'react';

import { qrText } from '../../services/i18n/qr';
import { normalizeQrValue } from '../../services/storage/textKeys';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { QrViewfinder } from './QrViewfinder';
import { useCodeLookup } from './useCodeLookup';

/** With `startsAlignment`, saving a machine for an unknown code continues into a job. */
export function ScanScreen({ startsAlignment }: { startsAlignment: boolean }): ReactElement {
  const lookUpCode = useCodeLookup(startsAlignment);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const typedValue = normalizeQrValue(text);

  function submitText(): void {
    setIsSubmitted(typedValue === null);
    if (typedValue !== null) lookUpCode(typedValue, 'keyboard');
  }

  return (
    <Screen
      title={qrText.title}
      mode="form"
      aside={<QrViewfinder onScan={(qrValue) => lookUpCode(qrValue, 'camera')} />}
      footer={<Button variant="primary" label={qrText.find} onPress={submitText} />}
    >
      <TextField
        label={qrText.code}
        placeholder={qrText.codePlaceholder}
        value={text}
        error={isSubmitted && typedValue === null ? qrText.codeRequired : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
      />
    </Screen>
  );
}
