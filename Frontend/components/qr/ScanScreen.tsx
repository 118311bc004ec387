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
  const [wasBlankSubmitted, setWasBlankSubmitted] = useState(false);
  const typedValue = normalizeQrValue(text);

  function submitText(): void {
    setWasBlankSubmitted(typedValue === null);
    if (typedValue !== null) lookUpCode(typedValue, 'keyboard');
  }

  return (
    <Screen
      title={qrText.title}
      mode="form"
      footer={<Button variant="primary" label={qrText.find} onPress={submitText} />}
    >
      <QrViewfinder onScan={(qrValue) => lookUpCode(qrValue, 'camera')} />
      <TextField
        label={qrText.code}
        hint={qrText.codeHint}
        value={text}
        error={wasBlankSubmitted && typedValue === null ? qrText.codeRequired : undefined}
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
