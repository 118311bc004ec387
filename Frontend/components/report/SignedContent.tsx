import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import type { Report } from '../../services/domain';
import { reportText } from '../../services/i18n/report';
import { describeSignOff } from '../../services/report/jobDescription';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Panel, Section } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useDialog } from '../ui/useDialog';
import { SignaturePanel } from './SignaturePanel';

interface SignedContentProps {
  report: Report;
  /** Called once the user has agreed to lose the signature. */
  onEdit: () => Promise<void>;
}

/** The read-only notes, picture and signature of a signed report. */
export function SignedContent({ report, onEdit }: SignedContentProps): ReactElement {
  const { askConfirmation } = useDialog();
  const { notes, signatureSvg, technicianLabel } = report;

  async function requestEdit(): Promise<void> {
    const request = {
      title: reportText.editTitle,
      message: reportText.editMessage,
      confirmLabel: reportText.editConfirm,
    };
    if (await askConfirmation(request)) await onEdit();
  }

  return (
    <>
      {notes ? (
        <Section title={reportText.field.notes}>
          <Panel>
            <Text selectable>{notes}</Text>
          </Panel>
        </Section>
      ) : null}
      <Section title={reportText.signature}>
        {signatureSvg ? (
          <SignaturePanel signatureSvg={signatureSvg}>
            <Column gap="none">
              {technicianLabel ? <Text variant="strong">{technicianLabel}</Text> : null}
              <Text variant="caption" color="textMuted">
                {describeSignOff(report)}
              </Text>
            </Column>
          </SignaturePanel>
        ) : null}
        <Button icon={Pencil} label={reportText.edit} onPress={requestEdit} />
      </Section>
    </>
  );
}
