import { router, Stack } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useReportEditor } from '../../hooks/useReportEditor';
import { reportText } from '../../services/i18n/report';
import type { ReportEditor } from '../../services/report/reportEditor';
import { buildSignaturePath, meetsMinimumSignatureSize, type Stroke } from '../../services/report/signature';
import { describeVerdict } from '../../services/report/verdict';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { RecordGate } from '../ui/RecordGate';
import { Screen } from '../ui/Screen';
import { Badge, STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { useDiscardGuard } from '../ui/useDiscardGuard';
import { SignaturePad } from './SignaturePad';

/** The iOS back swipe covers the whole screen, and would take rightward strokes. */
const SCREEN_OPTIONS = { gestureEnabled: false };

const styles = StyleSheet.create({ content: { padding: spacing.md } });

function SignatureView({ editor }: { editor: ReportEditor }): ReactElement {
  const { id, snapshot } = useStore(editor.state, (state) => state.report);
  const [strokes, setStrokes] = useState<readonly Stroke[]>([]);
  const hasSignature = meetsMinimumSignatureSize(strokes);
  const releaseGuard = useDiscardGuard(hasSignature);
  const { tone, label } = describeVerdict(snapshot.outcome);

  async function acceptSignature(): Promise<void> {
    await editor.setSignature(buildSignaturePath(strokes));
    releaseGuard();
    router.dismissTo(`/reports/${id}`);
  }

  return (
    <Screen
      mode="fixed"
      title={reportText.signature}
      subtitle={snapshot.machine.name}
      isDemoRecord={snapshot.session.demo}
      footer={
        <Row isWrapping>
          <Button
            isFlexible
            icon={Eraser}
            label={reportText.clearSignature}
            isDisabled={strokes.length === 0}
            onPress={() => setStrokes([])}
          />
          <Button
            isFlexible
            variant="primary"
            label={reportText.useSignature}
            isDisabled={!hasSignature}
            onPress={acceptSignature}
          />
        </Row>
      }
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <Column isFlexible gap="sm" justify="center" style={styles.content}>
        <Row isWrapping justify="center">
          <Text color="textMuted">{reportText.signingResult}</Text>
          <Badge tone={tone} icon={STATUS_ICONS[tone]} label={label} />
        </Row>
        <SignaturePad strokes={strokes} setStrokes={setStrokes} />
      </Column>
    </Screen>
  );
}

export function SignatureScreen({ reportId }: { reportId: string }): ReactElement {
  return (
    <RecordGate title={reportText.signature} query={useReportEditor(reportId)}>
      {(editor) => <SignatureView editor={editor} />}
    </RecordGate>
  );
}
