import { router } from 'expo-router';
import SignatureIcon from 'lucide-react-native/icons/signature';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { MAX_NOTES_LENGTH } from '../../services/domain';
import { reportText } from '../../services/i18n/report';
import { type ReportEditor, type TextFieldKey, validateTextField } from '../../services/report/reportEditor';
import { PhotoField } from '../media/PhotoField';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { TextField, type TextFieldProps } from '../ui/TextField';
import { SignaturePanel } from './SignaturePanel';

export function ReportForm({ editor }: { editor: ReportEditor }): ReactElement {
  const { report, content } = useStore(editor.state);

  function bindTextField(key: TextFieldKey): TextFieldProps {
    return {
      label: reportText.field[key],
      value: content[key],
      error: validateTextField(content, key),
      onChangeText: (text) => void editor.updateContent({ [key]: text }),
    };
  }

  function openSignaturePad(): void {
    Keyboard.dismiss();
    router.navigate(`/reports/${report.id}/sign`);
  }

  return (
    <>
      <TextField
        multiline
        placeholder={reportText.notesPlaceholder}
        hint={reportText.formatCharacterCount(content.notes.trim().length, MAX_NOTES_LENGTH)}
        {...bindTextField('notes')}
      />
      <PhotoField
        label={reportText.picture}
        mediaUri={content.pictureUri}
        returnHref={`/reports/${report.id}`}
        onBeforePick={editor.flushDraft}
        onChange={(pictureUri) => editor.updateContent({ pictureUri })}
      />
      <TextField
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        {...bindTextField('technicianLabel')}
      />
      <Column gap="xs">
        <Text variant="label">{reportText.signature}</Text>
        {content.signatureSvg ? (
          <SignaturePanel signatureSvg={content.signatureSvg}>
            <Row isWrapping>
              <Button isFlexible label={reportText.signAgain} onPress={openSignaturePad} />
              <Button
                isFlexible
                label={reportText.remove}
                accessibilityLabel={reportText.removeSignature}
                onPress={() => editor.setSignature(null)}
              />
            </Row>
          </SignaturePanel>
        ) : (
          <Button icon={SignatureIcon} label={reportText.addSignature} onPress={openSignaturePad} />
        )}
      </Column>
    </>
  );
}
